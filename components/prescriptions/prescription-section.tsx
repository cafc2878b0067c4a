import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrescriptionGrid } from '@/components/prescriptions/prescription-grid';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { EntrySection } from '@/components/values/entry-section';
import type { LensType } from '@/constants/records';
import { SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { useMask } from '@/hooks/use-mask';
import { formatPrescription, formatPrescriptionDate } from '@/lib/format/prescriptions';
import { joinList } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import { findCurrentPrescription, type Prescription } from '@/lib/prescription';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { useFormat } from '@/providers/format-provider';

type PrescriptionSectionProps = {
  profileId: string;
  lensType: LensType;
  measurements: CurrentMeasurements;
};

export function PrescriptionSection({
  profileId,
  lensType,
  measurements,
}: PrescriptionSectionProps): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const prescription = findCurrentPrescription(measurements, lensType);
  const title = t(`fields.lensTypes.${lensType}`);

  function openEditor(): void {
    navigation.navigate('PrescriptionEditor', { profileId, lensType });
  }

  if (!prescription) {
    return (
      <EntrySection
        title={title}
        entryName={t(`profileData.prescription.names.${lensType}`)}
        example={t(`profileData.prescription.examples.${lensType}`)}
        isEmpty
        onAdd={openEditor}
      />
    );
  }
  return (
    <Section
      title={title}
      trailing={
        <TextButton
          label={t('common.edit')}
          accessibilityLabel={t('common.editNamed', { name: title })}
          onPress={openEditor}
        />
      }
    >
      <PrescriptionCard profileId={profileId} prescription={prescription} onEdit={openEditor} />
    </Section>
  );
}

type PrescriptionCardProps = { profileId: string; prescription: Prescription; onEdit: () => void };

function PrescriptionCard({ profileId, prescription, onEdit }: PrescriptionCardProps): ReactNode {
  const { lensType, sensitive, measurements } = prescription;
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const copyText = useCopy();
  const { isMasked, revealValue } = useMask(
    sensitive ? measurements.map(({ fieldKey }) => fieldKey) : [],
  );
  const title = t(`fields.lensTypes.${lensType}`);
  const text = formatPrescription(prescription, format);

  return (
    <Card style={styles.card}>
      {isMasked ? (
        <ListRow
          appearance={{ icon: 'eye-off-outline', tone: 'teal' }}
          title={t('profileData.prescription.tapToShow')}
          trailing={<AppText variant="value">{MASK}</AppText>}
          accessibilityLabel={joinList([title, t('common.hidden')], t)}
          accessibilityHint={t('common.revealHint')}
          onPress={revealValue}
          onCopy={() => copyText(text, sensitive)}
        />
      ) : (
        <Touchable
          aria-label={text}
          accessibilityHint={t('common.editHint')}
          onPress={onEdit}
          onCopy={() => copyText(text, sensitive)}
        >
          <PrescriptionGrid prescription={prescription} />
        </Touchable>
      )}
      <View style={styles.footer}>
        <AppText variant="caption">{formatPrescriptionDate(prescription, format)}</AppText>
        <TextButton
          icon="arrow-expand"
          label={t('profileData.fullScreen')}
          accessibilityLabel={t('fullScreen.showNamed', { name: title })}
          onPress={() => navigation.navigate('PrescriptionCard', { profileId, lensType })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
