import type { ReactNode } from 'react';

export function UnitSettingsScreen(): ReactNode {
  return null;
}
