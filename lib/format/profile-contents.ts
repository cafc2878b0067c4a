import type { FormatContext } from '@/lib/format/format-context';
import { joinList } from '@/lib/format/text';
import { PROFILE_CONTENT_KINDS, type ProfileContentCounts } from '@/lib/profiles';

export function describeProfileDeletion(
  counts: ProfileContentCounts,
  format: FormatContext,
): string {
  const { t } = format;
  const parts = PROFILE_CONTENT_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
    t(`profiles.contents.${kind}`, { count: counts[kind] }),
  );
  return parts.length === 0
    ? t('profiles.deleteEmptyMessage')
    : t('profiles.deleteMessage', { contents: joinList(parts, format) });
}
