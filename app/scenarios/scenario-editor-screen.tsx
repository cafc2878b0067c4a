import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { FormCard } from '@/components/form/form-card';
import { FormErrorNotice } from '@/components/form/form-error-notice';
import { FormFieldChecklist } from '@/components/form/form-field-checklist';
import { FormTextField } from '@/components/form/form-text-field';
import { EditorScreen } from '@/components/layout/editor-screen';
import { RecordTypeField } from '@/components/scenario-manager/record-type-field';
import { ScenarioIconField } from '@/components/scenario-manager/scenario-icon-field';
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
          autoFocus={!scenario}
        />
        <ScenarioIconField control={form.control} />
      </FormCard>
      <FormErrorNotice
        control={form.control}
        name="fieldKeys"
        message={t('scenarioManager.editor.selectionRequired')}
      />
      <Section title={t('scenarioManager.editor.fields')}>
        <FormFieldChecklist control={form.control} name="fieldKeys" />
      </Section>
      <Section title={t('scenarioManager.editor.records')}>
        <RecordTypeField control={form.control} />
      </Section>
    </EditorScreen>
  );
}
