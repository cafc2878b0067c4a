import type { ReactNode } from 'react';

export function SizeConverterScreen(): ReactNode {
  return null;
}
