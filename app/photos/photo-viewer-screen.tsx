import type { ReactNode } from 'react';

export function PhotoViewerScreen(): ReactNode {
  return null;
}
