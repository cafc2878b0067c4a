import type { ReactNode } from 'react';

export function ProfileDataScreen(): ReactNode {
  return null;
}
