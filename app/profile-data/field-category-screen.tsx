import type { ReactNode } from 'react';

export function FieldCategoryScreen(): ReactNode {
  return null;
}
