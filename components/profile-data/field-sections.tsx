import type { ReactNode } from 'react';

import type { FieldKey } from '@/constants/fields';
import type { ProfileValues } from '@/lib/profile-values';
import type { Profile } from '@/lib/schemas/profile';

type FieldSectionsProps = { profile: Profile; values: ProfileValues; fieldKeys: FieldKey[] };

export function FieldSections(_props: FieldSectionsProps): ReactNode {
  return null;
}
