import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { FormCard } from '@/components/form/form-card';
import { FormErrorNotice } from '@/components/form/form-error-notice';
import { FormFieldChecklist } from '@/components/form/form-field-checklist';
import { FormTextField } from '@/components/form/form-text-field';
import { EditorScreen, type Deletion } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useEditorForm } from '@/hooks/use-editor-form';
import {
  useCustomTemplateSnapshot,
  useDeleteCustomTemplate,
  useSaveCustomTemplate,
} from '@/hooks/use-share-data';
import { customTemplateSchema, type CustomTemplate } from '@/lib/schemas/share-template';

type TemplateEditorProps = { title: string; template: CustomTemplate | null };

export function TemplateEditorScreen({ route }: RouteProps<'TemplateEditor'>): ReactNode {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const templateQuery = useCustomTemplateSnapshot(templateId);
  const title = t(templateId === undefined ? 'share.templates.create' : 'share.editor.editTitle');

  return (
    <ScreenLoader title={title} query={templateQuery}>
      {(template) => <TemplateEditor title={title} template={template} />}
    </ScreenLoader>
  );
}

function TemplateEditor({ title, template }: TemplateEditorProps): ReactNode {
  const { t } = useTranslation();
  const saveTemplate = useSaveCustomTemplate(template?.id);
  const deleteTemplate = useDeleteCustomTemplate();
  const form = useEditorForm(customTemplateSchema, {
    defaultValues: { name: template?.name ?? '', fieldKeys: template?.fieldKeys ?? [] },
  });

  const deletion: Deletion | undefined = template
    ? {
        label: t('share.editor.delete'),
        title: t('share.editor.deleteTitle'),
        message: t('share.editor.deleteMessage', { name: template.name }),
        onDelete: () => deleteTemplate(template.id),
      }
    : undefined;

  return (
    <EditorScreen title={title} form={form} onSave={saveTemplate} deletion={deletion}>
      <FormCard>
        <FormTextField
          control={form.control}
          name="name"
          label={t('share.editor.name')}
          placeholder={t('share.editor.namePlaceholder')}
          autoFocus={!template}
        />
      </FormCard>
      <FormErrorNotice control={form.control} name="fieldKeys" />
      <Section title={t('share.editor.fields')}>
        <FormFieldChecklist control={form.control} name="fieldKeys" />
      </Section>
      <Notice
        icon="shield-check-outline"
        tone="green"
        message={t('share.editor.sensitiveNotice')}
      />
    </EditorScreen>
  );
}
