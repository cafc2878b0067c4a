import type { ReactNode } from 'react';

export function ProfileEditorScreen(): ReactNode {
  return null;
}
