import type { ReactNode } from 'react';

export function DeleteAllScreen(): ReactNode {
  return null;
}
