import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/form/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { MAX_SIZE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { stepLabel } from '@/lib/conversion-rows';

type LabelStepperProps = { labels: string[]; text: string; onChange: (text: string) => void };

export function LabelStepper({ labels, text, onChange }: LabelStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField label={t('converter.labelSize')}>
      <View style={styles.row}>
        <IconButton
          icon="minus-circle-outline"
          size={32}
          accessibilityLabel={t('converter.smaller')}
          onPress={() => onChange(stepLabel(labels, text, -1))}
        />
        <TextField
          isLarge
          accessibilityLabel={t('converter.labelSize')}
          value={text}
          onChangeText={onChange}
          maxLength={MAX_SIZE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon="plus-circle-outline"
          size={32}
          accessibilityLabel={t('converter.larger')}
          onPress={() => onChange(stepLabel(labels, text, 1))}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1, minWidth: 0, textAlign: 'center' },
});
