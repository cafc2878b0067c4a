import type { ReactNode } from 'react';

export function ScenarioEditorScreen(): ReactNode {
  return null;
}
