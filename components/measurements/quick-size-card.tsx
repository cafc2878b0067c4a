import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/form/form-field';
import { SizeSuggestions } from '@/components/measurements/size-suggestions';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RECORD_TYPE_APPEARANCES } from '@/constants/appearance';
import type { SizeKey } from '@/constants/fields';
import { SIZES, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { getSizeKeys } from '@/lib/fields';
import { getSystemLabel } from '@/lib/format/labels';
import type {
  QuickStartCategory,
  QuickStartFields,
  QuickStartInput,
} from '@/lib/schemas/quick-start';
import { useSheets } from '@/providers/sheet-provider';

type QuickSizeCardProps = {
  control: Control<QuickStartInput, unknown, QuickStartFields>;
  category: QuickStartCategory;
};

/** The input is beside the heading, so that all three cards fit on a phone without scrolling. */
export function QuickSizeCard({ control, category }: QuickSizeCardProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useCompactLayout();
  const sizingGroup = useWatch({ control, name: 'sizingGroup' }) ?? null;
  const { field: keyField } = useController({ control, name: `sizes.${category}.fieldKey` });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `sizes.${category}.value` });
  const text = value ?? '';

  return (
    <Card style={styles.card}>
      <FormField errorMessage={error?.message}>
        <View style={[styles.controls, !isStacked && styles.row]}>
          <SystemButton category={category} sizeKey={keyField.value} onSelect={keyField.onChange} />
          <TextField
            ref={ref}
            accessibilityLabel={t(`sizes.categories.${category}`)}
            isInvalid={error !== undefined}
            value={text}
            onChangeText={onChange}
            onBlur={onBlur}
            placeholder={t('quickStart.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
            style={!isStacked && styles.input}
          />
        </View>
        <SizeSuggestions
          sizeKey={keyField.value}
          sizingGroup={sizingGroup}
          text={text}
          onSelect={onChange}
        />
      </FormField>
    </Card>
  );
}

type SystemButtonProps = {
  category: QuickStartCategory;
  sizeKey: SizeKey;
  onSelect: (sizeKey: SizeKey) => void;
};

function SystemButton({ category, sizeKey, onSelect }: SystemButtonProps): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const categoryLabel = t(`sizes.categories.${category}`);
  const systemLabel = getSystemLabel(sizeKey, t);

  const chooseSystem = useAction(async () => {
    const selectedKey = await chooseOption({
      title: t('sizes.system'),
      options: getSizeKeys(category).map((key) => ({ value: key, label: getSystemLabel(key, t) })),
      selectedValue: sizeKey,
    });
    if (selectedKey) onSelect(selectedKey);
  });

  return (
    <Touchable
      aria-label={t('quickStart.changeSystem', { category: categoryLabel, system: systemLabel })}
      onPress={chooseSystem}
      style={[styles.row, styles.systemButton]}
    >
      <IconTile {...RECORD_TYPE_APPEARANCES[category]} />
      <View style={styles.labels}>
        <AppText variant="label">{categoryLabel}</AppText>
        <View style={styles.row}>
          <AppText variant="captionLabel" color="accent">
            {systemLabel}
          </AppText>
          <Icon name="chevron-down" color="accent" size={18} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  systemButton: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, gap: SPACING.md },
  labels: { flexShrink: 1 },
  input: { width: 124 },
});
