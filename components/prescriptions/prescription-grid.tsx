import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { OpticalKey } from '@/constants/fields';
import { SPACING } from '@/constants/theme';
import { getFieldLabel } from '@/lib/format/labels';
import { formatMeasurement } from '@/lib/format/measurements';
import { EMPTY_VALUE, joinList } from '@/lib/format/text';
import {
  DISTANCE_PARAMETER,
  EYES,
  findPrescriptionValue,
  LENS_PARAMETERS,
  type LensParameter,
  type Prescription,
} from '@/lib/prescription';
import { useFormat } from '@/providers/format-provider';
import { useTheme } from '@/providers/theme-provider';

/** A value's font size as a fraction of the window width, at which −10.25 still fits its column. */
const FONT_SIZE_RATIOS = { regular: 0.07, large: 0.098 };
const MAX_LAYOUT_WIDTH = 520;
const MAX_HEADING_FONT_SCALE = 1.2;

type PrescriptionGridProps = { prescription: Prescription; size?: keyof typeof FONT_SIZE_RATIOS };

/** Each eye is a column: on a phone, two columns allow far larger figures than four. */
export function PrescriptionGrid({
  prescription,
  size = 'regular',
}: PrescriptionGridProps): ReactNode {
  const { t } = useFormat();
  const { width } = useWindowDimensions();
  const fontSize = Math.round(Math.min(width, MAX_LAYOUT_WIDTH) * FONT_SIZE_RATIOS[size]);

  const eyeRows = LENS_PARAMETERS[prescription.lensType].map((parameter) => ({
    name: parameter.name,
    fieldKeys: EYES.map((eye) => parameter[eye]),
  }));
  const distanceKeySets: OpticalKey[][] = [
    ['pupillaryDistance'],
    EYES.map((eye) => DISTANCE_PARAMETER[eye]),
  ];
  const distanceRows = distanceKeySets
    .filter((fieldKeys) => fieldKeys.some((key) => findPrescriptionValue(prescription, key)))
    .map((fieldKeys) => ({ name: DISTANCE_PARAMETER.name, fieldKeys }));

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.code} />
        {EYES.map((eye) => (
          <View key={eye} style={styles.cell}>
            <AppText
              variant={size === 'large' ? 'display' : 'heading'}
              color="teal"
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            >
              {t(`profileData.prescription.eyeCodes.${eye}`)}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}>
              {t(`profileData.prescription.eyes.${eye}`)}
            </AppText>
          </View>
        ))}
      </View>
      {[...eyeRows, ...distanceRows].map((row) => (
        <GridRow
          key={row.fieldKeys.join()}
          {...row}
          prescription={prescription}
          fontSize={fontSize}
        />
      ))}
    </View>
  );
}

type GridRowProps = {
  name: LensParameter['name'];
  /** One key for each eye, or one that spans both. */
  fieldKeys: OpticalKey[];
  prescription: Prescription;
  fontSize: number;
};

function GridRow({ name, fieldKeys, prescription, fontSize }: GridRowProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { colors } = useTheme();

  return (
    <View style={[styles.row, styles.ruledRow, { borderColor: colors.border }]}>
      <AppText
        aria-hidden
        variant="title"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.code}
      >
        {t(`profileData.prescription.codes.${name}`)}
      </AppText>
      {fieldKeys.map((key) => {
        const measurement = findPrescriptionValue(prescription, key);
        const cell = measurement && formatMeasurement(measurement, format);
        return (
          <View key={key} style={styles.cell}>
            <AppText
              aria-hidden={!cell}
              aria-label={cell && joinList([getFieldLabel(key, t), cell.text], t)}
              variant={cell ? 'display' : 'body'}
              color={cell ? 'text' : 'secondaryText'}
              allowFontScaling={false}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={{ fontSize, lineHeight: fontSize * 1.3 }}
            >
              {cell?.value ?? EMPTY_VALUE}
              {cell?.unit ? (
                <AppText variant="caption" allowFontScaling={false}>{` ${cell.unit}`}</AppText>
              ) : null}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  ruledRow: { borderTopWidth: 1 },
  code: { width: 50 },
  cell: { flex: 1, alignItems: 'center' },
});
