import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { FormCard } from '@/components/form/form-card';
import { FormFieldChecklist } from '@/components/form/form-field-checklist';
import { FormTextField } from '@/components/form/form-text-field';
import { EditorScreen } from '@/components/layout/editor-screen';
import { RecordTypeField } from '@/components/scenario-manager/record-type-field';
import type { ScenarioFormControl } from '@/components/scenario-manager/scenario-form-control';
import { ScenarioIconField } from '@/components/scenario-manager/scenario-icon-field';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useDeleteCustomScenario, useSaveCustomScenario } from '@/hooks/use-custom-scenarios';
import { useEditorForm } from '@/hooks/use-editor-form';
import {
  customScenarioSchema,
  type CustomScenarioFields,
  type CustomScenarioInput,
} from '@/lib/schemas/scenario';
import { useAppData } from '@/providers/app-data-provider';

export function ScenarioEditorScreen({ route }: RouteProps<'ScenarioEditor'>): ReactNode {
  const { t } = useTranslation();
  const customScenarios = useAppData().scenarios.filter((scenario) => !scenario.builtIn);
  // Kept in state: after a deletion, the screen stays mounted until its closing transition ends.
  const [scenario] = useState(customScenarios.find(({ id }) => id === route.params.scenarioId));
  const saveScenario = useSaveCustomScenario(scenario?.id);
  const deleteScenario = useDeleteCustomScenario();
  const form = useEditorForm<CustomScenarioInput, CustomScenarioFields>(customScenarioSchema, {
    defaultValues: {
      title: scenario?.title ?? '',
      icon: scenario?.icon ?? 'star',
      fieldKeys: scenario?.fieldKeys ?? [],
      recordTypes: scenario?.recordTypes ?? [],
    },
  });

  return (
    <EditorScreen
      title={t(scenario ? 'scenarioManager.editScenario' : 'scenarioManager.newScenario')}
      form={form}
      onSave={saveScenario}
      deletion={
        scenario && {
          label: t('scenarioManager.editor.delete'),
          title: t('scenarioManager.editor.deleteTitle', { title: scenario.title }),
          message: t('scenarioManager.editor.deleteMessage'),
          onDelete: () => deleteScenario(scenario.id),
        }
      }
    >
      <FormCard>
        <FormTextField
          control={form.control}
          name="title"
          label={t('scenarioManager.editor.title')}
          placeholder={t('scenarioManager.editor.titlePlaceholder')}
        />
        <ScenarioIconField control={form.control} />
      </FormCard>
      <EmptySelectionNotice control={form.control} />
      <Section title={t('scenarioManager.editor.fields')}>
        <FormFieldChecklist control={form.control} name="fieldKeys" />
      </Section>
      <Section title={t('scenarioManager.editor.records')}>
        <RecordTypeField control={form.control} />
      </Section>
    </EditorScreen>
  );
}

/** The checklist's own error is at its end, a screen further down. */
function EmptySelectionNotice({ control }: { control: ScenarioFormControl }): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: 'fieldKeys' });
  if (!errors.fieldKeys) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="red"
      message={t('scenarioManager.editor.selectionRequired')}
    />
  );
}
