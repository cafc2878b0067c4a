import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/form/form-text-field';
import { SizeSuggestions } from '@/components/measurements/size-suggestions';
import { Card } from '@/components/ui/card';
import { RowLayout } from '@/components/ui/row-layout';
import { TextButton } from '@/components/ui/text-button';
import { RECORD_TYPE_APPEARANCES } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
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

export function QuickSizeCard({ control, category }: QuickSizeCardProps): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const sizingGroup = useWatch({ control, name: 'sizingGroup' }) ?? null;
  const { field: keyField } = useController({ control, name: `sizes.${category}.fieldKey` });
  const label = t(`sizes.categories.${category}`);

  const chooseSystem = useAction(async () => {
    const sizeKey = await chooseOption({
      title: t('sizes.system'),
      options: getSizeKeys(category).map((key) => ({ value: key, label: getSystemLabel(key, t) })),
      selectedValue: keyField.value,
    });
    if (sizeKey) keyField.onChange(sizeKey);
  });

  return (
    <Card style={styles.card}>
      <RowLayout
        appearance={RECORD_TYPE_APPEARANCES[category]}
        title={label}
        trailing={
          <TextButton
            icon="swap-horizontal"
            label={getSystemLabel(keyField.value, t)}
            accessibilityLabel={t('quickStart.changeSystem', {
              category: label,
              system: getSystemLabel(keyField.value, t),
            })}
            onPress={chooseSystem}
          />
        }
      />
      <FormTextField
        control={control}
        name={`sizes.${category}.value`}
        label={label}
        isLabelHidden
        placeholder={t('quickStart.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        renderSuggestions={(text, setText) => (
          <SizeSuggestions
            sizeKey={keyField.value}
            sizingGroup={sizingGroup}
            text={text}
            onSelect={setText}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md, gap: 0 },
});
