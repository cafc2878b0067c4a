import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoCarousel } from '@/components/photos/photo-carousel';
import { NextTimePanel } from '@/components/style-records/next-time-panel';
import { StarRating } from '@/components/style-records/star-rating';
import { StyleDetailsPanel } from '@/components/style-records/style-details-panel';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { TextButton } from '@/components/ui/text-button';
import { RECORD_TYPE_APPEARANCES } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { usePhotoSourceSheet } from '@/hooks/use-photo-source-sheet';
import { formatDate } from '@/lib/format/dates';
import { formatElapsedTime } from '@/lib/format/elapsed-time';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';
import { joinCaption } from '@/lib/format/text';
import type { StyleRecord } from '@/lib/schemas/style-record';
import { useFormat } from '@/providers/format-provider';

export function LatestStyleCard({ record }: { record: StyleRecord }): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { id, profileId, photoNames, nextTimeChange, note } = record;
  const openEditor = (): void =>
    navigation.navigate('StyleRecordEditor', { profileId, recordId: id });
  const choosePhotoSource = usePhotoSourceSheet((photoSource) =>
    navigation.navigate('StyleRecordEditor', { profileId, recordId: id, photoSource }),
  );

  return (
    <Card style={styles.card}>
      {photoNames.length > 0 && (
        // The key returns the carousel to its first page when an edit changes the photos.
        <PhotoCarousel key={photoNames.join()} photoNames={photoNames} />
      )}
      <View style={styles.content}>
        <StyleHeading record={record} onEdit={openEditor} />
        <StyleDetailsPanel record={record} />
        {nextTimeChange !== null && (
          <NextTimePanel
            profileId={profileId}
            label={t('styling.nextTime')}
            text={nextTimeChange}
          />
        )}
        {note !== null && (
          <AppText color="secondaryText" numberOfLines={6}>
            {note}
          </AppText>
        )}
        {photoNames.length === 0 && (
          <TextButton
            icon="camera-plus-outline"
            label={t('styling.photoPrompt')}
            onPress={choosePhotoSource}
          />
        )}
      </View>
    </Card>
  );
}

function StyleHeading({ record, onEdit }: { record: StyleRecord; onEdit: () => void }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { category, date } = record;
  const title = t(`common.recordTypes.${category}`);
  const caption = joinCaption([formatDate(date, format), formatElapsedTime(date, format)]);

  return (
    <View style={styles.heading}>
      {record.photoNames.length === 0 && <IconTile {...RECORD_TYPE_APPEARANCES[category]} />}
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <StarRating satisfaction={record.satisfaction} size={18} />
        </View>
        <AppText variant="caption">{insertNoBreakSpaces(caption)}</AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        size={22}
        accessibilityLabel={t('common.editNamed', { name: title })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  content: { padding: SPACING.lg, gap: SPACING.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: -SPACING.sm,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
