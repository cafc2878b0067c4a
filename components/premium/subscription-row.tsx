import type { ReactNode } from 'react';

export function SubscriptionRow(): ReactNode {
  return null;
}
