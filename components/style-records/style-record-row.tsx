import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StarRating } from '@/components/style-records/star-rating';
import { ListRow } from '@/components/ui/list-row';
import { RECORD_TYPE_APPEARANCES } from '@/constants/appearance';
import { formatDay } from '@/lib/format/dates';
import { joinCaption, joinList } from '@/lib/format/text';
import type { StyleRecord } from '@/lib/schemas/style-record';
import { useFormat } from '@/providers/format-provider';

export function StyleRecordRow({ record }: { record: StyleRecord }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();

  const { id, profileId, category, satisfaction } = record;
  const title = t(`common.recordTypes.${category}`);
  const caption = joinCaption([formatDay(record.date, format), record.shop ?? record.note]);
  const ratingLabels = satisfaction === null ? [] : [t('styling.rating', { satisfaction })];

  return (
    <ListRow
      appearance={RECORD_TYPE_APPEARANCES[category]}
      title={title}
      caption={caption}
      numberOfLines={2}
      trailing={satisfaction === null ? undefined : <StarRating satisfaction={satisfaction} />}
      accessibilityLabel={joinList([title, caption, ...ratingLabels], t)}
      accessibilityHint={t('common.editHint')}
      onPress={() => navigation.navigate('StyleRecordEditor', { profileId, recordId: id })}
    />
  );
}
