import type { ReactNode } from 'react';

export function DetailEditorScreen(): ReactNode {
  return null;
}
