import type { ReactNode } from 'react';

export function ScenarioManagerScreen(): ReactNode {
  return null;
}
