import type { ReactNode } from 'react';

import type { StyleCategory } from '@/constants/records';

export function RecentStyleSection(_props: {
  profileId: string;
  categories: StyleCategory[];
}): ReactNode {
  return null;
}
