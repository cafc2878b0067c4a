import type { ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { FormCard } from '@/components/form/form-card';
import { FormChoiceField } from '@/components/form/form-choice-field';
import { EditorScreen } from '@/components/layout/editor-screen';
import { QuickSizeCard } from '@/components/measurements/quick-size-card';
import { SIZING_GROUPS } from '@/constants/sizes';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useProfile } from '@/hooks/use-profiles';
import { useSaveQuickStart } from '@/hooks/use-quick-start';
import { getSizeKeys } from '@/lib/fields';
import { QUICK_START_CATEGORIES, quickStartSchema } from '@/lib/schemas/quick-start';
import { selectDefaultSizeKey } from '@/lib/size-keys';
import { useFormat } from '@/providers/format-provider';

export function QuickStartScreen({ route }: RouteProps<'QuickStart'>): ReactNode {
  const { profileId } = route.params;
  const { t, sizeSystem } = useFormat();
  const { sizingGroup } = useProfile(profileId);
  const saveQuickStart = useSaveQuickStart(profileId);

  const emptySizes = QUICK_START_CATEGORIES.map(
    (category) =>
      [
        category,
        { fieldKey: selectDefaultSizeKey(getSizeKeys(category), sizeSystem), value: '' },
      ] as const,
  );
  const form = useEditorForm(quickStartSchema, {
    defaultValues: { sizingGroup, sizes: Object.fromEntries(emptySizes) },
  });

  return (
    <EditorScreen
      title={t('quickStart.title')}
      profileId={profileId}
      form={form}
      onSave={saveQuickStart}
    >
      <FormCard>
        <FormChoiceField
          control={form.control}
          name="sizingGroup"
          label={t('estimates.sizingGroupQuestion')}
          hint={t('quickStart.intro')}
          values={SIZING_GROUPS}
          getLabel={(group) => t(`sizes.groups.${group}`)}
          isOptional
        />
      </FormCard>
      {QUICK_START_CATEGORIES.map((category) => (
        <QuickSizeCard key={category} control={form.control} category={category} />
      ))}
    </EditorScreen>
  );
}
