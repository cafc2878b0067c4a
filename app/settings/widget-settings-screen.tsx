import type { ReactNode } from 'react';

export function WidgetSettingsScreen(): ReactNode {
  return null;
}
