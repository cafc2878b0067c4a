import type { ReactNode } from 'react';

export function PrescriptionCardScreen(): ReactNode {
  return null;
}
