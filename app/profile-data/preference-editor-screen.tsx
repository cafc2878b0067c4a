import type { ReactNode } from 'react';

export function PreferenceEditorScreen(): ReactNode {
  return null;
}
