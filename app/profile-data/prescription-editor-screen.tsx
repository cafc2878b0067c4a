import type { ReactNode } from 'react';

export function PrescriptionEditorScreen(): ReactNode {
  return null;
}
