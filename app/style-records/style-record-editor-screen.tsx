import type { ReactNode } from 'react';

export function StyleRecordEditorScreen(): ReactNode {
  return null;
}
