import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormField } from '@/components/form/form-field';
import { AppText } from '@/components/ui/app-text';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { OPTICAL_FIELDS, type OpticalKey } from '@/constants/fields';
import { FONTS, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { PrescriptionForm } from '@/hooks/use-prescriptions';
import { getFieldLabel } from '@/lib/format/labels';
import { getPowerSign, isSignedField, POWER_SIGNS, removePowerSign } from '@/lib/optical';
import { PAIRED_KEYS } from '@/lib/prescription';
import { isBlank } from '@/lib/prescription-form';

const INPUT_WIDTH = 104;

type OpticalInputProps = {
  control: PrescriptionForm['control'];
  fieldKey: OpticalKey;
  title: string;
  caption: string;
};

export function OpticalInput({ control, fieldKey, title, caption }: OpticalInputProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useCompactLayout();
  const { fontScale } = useWindowDimensions();
  const pairedKey = PAIRED_KEYS[fieldKey];
  const {
    field: { ref, value: text = '', onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: `texts.${fieldKey}`,
    rules: { deps: pairedKey && `texts.${pairedKey}` },
  });
  const label = getFieldLabel(fieldKey, t);

  return (
    <FormField errorMessage={error?.message}>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={isStacked ? styles.inlineTitles : styles.fill}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        <View style={styles.row}>
          {isSignedField(OPTICAL_FIELDS[fieldKey]) && (
            <View style={styles.signControl}>
              <SegmentedControl
                accessibilityLabel={t('profileData.prescription.sign', { name: label })}
                isLarge
                values={POWER_SIGNS}
                selectedValue={getPowerSign(text)}
                getLabel={(sign) => sign}
                onSelect={(sign) => onChange(`${sign}${removePowerSign(text)}`)}
              />
            </View>
          )}
          <View style={isStacked ? styles.fill : { width: INPUT_WIDTH * Math.max(fontScale, 1) }}>
            <TextField
              ref={ref}
              accessibilityLabel={label}
              isInvalid={error !== undefined}
              value={text}
              onChangeText={onChange}
              onBlur={isBlank(text) ? undefined : onBlur}
              keyboardType="decimal-pad"
              autoCorrect={false}
              style={styles.input}
            />
          </View>
        </View>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  fill: { flex: 1 },
  inlineTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  signControl: { width: 96 },
  input: { fontFamily: FONTS.extraBold, fontSize: 20, textAlign: 'center' },
});
