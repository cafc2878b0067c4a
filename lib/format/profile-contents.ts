import type { TFunction } from 'i18next';

import { addBullet } from '@/lib/format/text';
import { PROFILE_CONTENT_KINDS, type ProfileContentCounts } from '@/lib/profiles';

export function describeProfileDeletion(counts: ProfileContentCounts, t: TFunction): string {
  const lines = PROFILE_CONTENT_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
    addBullet(t(`profiles.contents.${kind}`, { count: counts[kind] })),
  );
  return lines.length === 0
    ? t('profiles.deleteEmptyMessage')
    : t('profiles.deleteMessage', { contents: lines.join('\n') });
}
