import type { ReactNode } from 'react';

export function ProfilesScreen(): ReactNode {
  return null;
}
