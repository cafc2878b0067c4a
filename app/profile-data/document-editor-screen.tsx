import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { DocumentInputs } from '@/components/documents/document-inputs';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { Notice } from '@/components/ui/notice';
import { useEditorForm } from '@/hooks/use-editor-form';
import {
  useDeleteEntry,
  useProfileValuesSnapshot,
  useSaveDocument,
} from '@/hooks/use-profile-entries';
import { useProfile } from '@/hooks/use-profiles';
import {
  documentSchema,
  type DocumentFields,
  type DocumentInput,
  type DocumentRecord,
} from '@/lib/schemas/document';

export function DocumentEditorScreen({ route }: RouteProps<'DocumentEditor'>): ReactNode {
  const { profileId, recordId } = route.params;
  const { t } = useTranslation();
  const valuesQuery = useProfileValuesSnapshot(profileId);
  const title = t(`profileData.documents.${recordId === undefined ? 'newTitle' : 'name'}`);

  return (
    <ScreenLoader title={title} query={valuesQuery}>
      {({ documents }) => (
        <DocumentEditor
          title={title}
          profileId={profileId}
          stored={documents.find(({ id }) => id === recordId)}
        />
      )}
    </ScreenLoader>
  );
}

type DocumentEditorProps = { title: string; profileId: string; stored: DocumentRecord | undefined };

function DocumentEditor({ title, profileId, stored }: DocumentEditorProps): ReactNode {
  const { t } = useTranslation();
  const { kind } = useProfile(profileId);
  const saveDocument = useSaveDocument({ profileId, recordId: stored?.id });
  const deleteDocument = useDeleteEntry('documents');
  const form = useEditorForm<DocumentInput, DocumentFields>(documentSchema, {
    defaultValues: {
      label: stored?.label ?? '',
      last4: stored?.last4 ?? '',
      expiresAt: stored?.expiresAt ?? '',
      noticePeriod: stored?.noticePeriod ?? '60days',
    },
  });

  return (
    <EditorScreen
      title={title}
      profileId={profileId}
      form={form}
      isSensitive={stored !== undefined}
      onSave={saveDocument}
      deletion={
        stored && {
          label: t('common.delete'),
          title: t('profileData.documents.deleteTitle'),
          message: t('profileData.deleteMessage', { name: stored.label }),
          onDelete: () => deleteDocument(stored.id),
        }
      }
    >
      <DocumentInputs control={form.control} profileKind={kind} />
      <Notice icon="lock-outline" tone="green" message={t('profileData.documents.privacy')} />
    </EditorScreen>
  );
}
