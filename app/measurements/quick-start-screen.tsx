import type { ReactNode } from 'react';

export function QuickStartScreen(): ReactNode {
  return null;
}
