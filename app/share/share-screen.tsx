import type { ReactNode } from 'react';

export function ShareScreen(): ReactNode {
  return null;
}
