import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RouteProps } from '@/app/routes';
import {
  FullScreenFrame,
  MAX_FULL_SCREEN_FONT_SCALE,
} from '@/components/full-screen/full-screen-frame';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { PrescriptionGrid } from '@/components/prescriptions/prescription-grid';
import { AppText } from '@/components/ui/app-text';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { formatPrescription, formatPrescriptionDate } from '@/lib/format/prescriptions';
import { findCurrentPrescription } from '@/lib/prescription';
import { useFormat } from '@/providers/format-provider';

export function PrescriptionCardScreen({ route }: RouteProps<'PrescriptionCard'>): ReactNode {
  const { profileId, lensType } = route.params;
  const format = useFormat();
  const valuesQuery = useProfileValues(profileId);
  const title = format.t(`fields.lensTypes.${lensType}`);

  return (
    <ScreenLoader title={title} query={valuesQuery}>
      {({ measurements }) => {
        const prescription = findCurrentPrescription(measurements, lensType);
        return (
          prescription && (
            <FullScreenFrame
              title={title}
              profileId={profileId}
              clipboardText={formatPrescription(prescription, format)}
              isSensitive={prescription.sensitive}
            >
              <PrescriptionGrid prescription={prescription} size="large" />
              <AppText
                variant="title"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_FULL_SCREEN_FONT_SCALE}
                style={styles.date}
              >
                {formatPrescriptionDate(prescription, format)}
              </AppText>
            </FullScreenFrame>
          )
        );
      }}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  date: { textAlign: 'center' },
});
