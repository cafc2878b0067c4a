import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExpiryPill } from '@/components/documents/expiry-pill';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { RowGroup } from '@/components/ui/row-group';
import { FIELD_CATEGORY_APPEARANCES } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { listFlaggedDocuments } from '@/lib/document-expiry';
import { formatDate } from '@/lib/format/dates';
import { getFieldLabel } from '@/lib/format/labels';
import { isDueForRemeasuring } from '@/lib/measurements';
import type { ProfileValues } from '@/lib/profile-values';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';

const MAX_DOCUMENT_COUNT = 2;

type HomeAlertsProps = { profile: Profile; values: ProfileValues };

/** Flagged documents and a child's outdated measurements. */
export function HomeAlerts({ profile, values }: HomeAlertsProps): ReactNode {
  const format = useFormat();
  const { t, today } = format;
  const navigation = useNavigation();
  const openEntry = useOpenEntry(profile.id);
  const isLargeText = useLargeText();

  const documents = listFlaggedDocuments(values.documents, today);
  const outdated = Object.values(values.measurements).filter((measurement) =>
    isDueForRemeasuring(measurement, profile, today),
  );
  if (documents.length + outdated.length === 0) return null;

  return (
    <View style={styles.alerts}>
      <RowGroup>
        {documents.slice(0, MAX_DOCUMENT_COUNT).map((document) => (
          <ListRow
            key={document.id}
            appearance={FIELD_CATEGORY_APPEARANCES.documents}
            title={document.label}
            caption={formatDate(document.expiresAt, format)}
            numberOfLines={1}
            trailing={<ExpiryPill document={document} />}
            isStacked={isLargeText}
            onPress={() =>
              navigation.navigate('DocumentEditor', {
                profileId: profile.id,
                recordId: document.id,
              })
            }
          />
        ))}
        {documents.length > MAX_DOCUMENT_COUNT && (
          <ListRow
            title={t('home.moreDocuments', { count: documents.length - MAX_DOCUMENT_COUNT })}
            onPress={() => navigation.navigate('FieldCategory', { category: 'documents' })}
          />
        )}
        {outdated.map(({ id, fieldKey, measuredAt }) => (
          <ListRow
            key={id}
            appearance={{ icon: 'tape-measure', tone: 'amber' }}
            title={getFieldLabel(fieldKey, t)}
            caption={formatDate(measuredAt, format)}
            trailing={<Pill tone="amber" label={t('measurements.measureAgain')} />}
            isStacked={isLargeText}
            onPress={() => openEntry({ kind: 'measurement', fieldKey })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { marginTop: SPACING.xs },
});
