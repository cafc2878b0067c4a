import type { ReactNode } from 'react';

export function TimelineScreen(): ReactNode {
  return null;
}
