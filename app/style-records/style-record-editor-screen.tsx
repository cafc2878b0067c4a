import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps, StackParamList } from '@/app/routes';
import { RecordUsageCaption } from '@/components/form/record-usage-caption';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { NextTimePanel } from '@/components/style-records/next-time-panel';
import { StyleFields } from '@/components/style-records/style-fields';
import { STYLE_CATEGORIES } from '@/constants/records';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLastFreeRecord } from '@/hooks/use-last-free-record';
import { usePhotoSession } from '@/hooks/use-photo-session';
import { useProfile } from '@/hooks/use-profiles';
import {
  useDeleteStyleRecord,
  useSaveStyleRecord,
  useStyleRecordSnapshot,
} from '@/hooks/use-style-records';
import { formatDate } from '@/lib/format/dates';
import { filterRecordTypes } from '@/lib/record-types';
import {
  styleRecordSchema,
  type StyleRecord,
  type StyleRecordFields,
  type StyleRecordInput,
} from '@/lib/schemas/style-record';
import { getBlankStyleForm, getRepeatStyleForm, getStoredStyleForm } from '@/lib/style-record-form';
import { useFormat } from '@/providers/format-provider';
import { PhotoSessionProvider } from '@/providers/photo-session-provider';

export function StyleRecordEditorScreen({
  route: { params },
}: RouteProps<'StyleRecordEditor'>): ReactNode {
  const { t } = useTranslation();
  const recordQuery = useStyleRecordSnapshot(params.recordId ?? params.sourceRecordId);
  const title = t(
    params.recordId === undefined ? 'styling.editor.newTitle' : 'styling.editor.editTitle',
  );

  return (
    <ScreenLoader title={title} query={recordQuery}>
      {(record) => <StyleRecordEditor title={title} params={params} record={record} />}
    </ScreenLoader>
  );
}

type StyleRecordEditorProps = {
  title: string;
  params: StackParamList['StyleRecordEditor'];
  /** The record to edit or to start from. */
  record: StyleRecord | null;
};

function StyleRecordEditor({ title, params, record }: StyleRecordEditorProps): ReactNode {
  const { profileId, recordId, category } = params;
  const isNewRecord = recordId === undefined;
  const format = useFormat();
  const { t, today } = format;
  const { kind } = useProfile(profileId);
  const saveRecord = useSaveStyleRecord();
  const deleteRecord = useDeleteStyleRecord();
  const showLimitAfterSave = useLastFreeRecord('styleRecords', isNewRecord);

  const getRecordForm = isNewRecord ? getRepeatStyleForm : getStoredStyleForm;
  const defaultValues = record ? getRecordForm(record, today) : getBlankStyleForm(category, today);
  const form = useEditorForm<StyleRecordInput, StyleRecordFields>(styleRecordSchema, {
    defaultValues,
  });
  const photoSession = usePhotoSession(form, 'StyleRecordEditor', params);

  return (
    <EditorScreen
      title={title}
      profileId={profileId}
      form={form}
      onSave={async (fields) =>
        photoSession.requirePhotosReady() && saveRecord({ profileId, recordId }, fields)
      }
      onSaved={showLimitAfterSave}
      deletion={
        record && !isNewRecord
          ? {
              label: t('editor.deleteRecord'),
              title: t('styling.editor.deleteTitle'),
              message: t('styling.editor.deleteMessage', {
                category: t(`common.recordTypes.${record.category}`),
                date: formatDate(record.date, format),
              }),
              onDelete: () => deleteRecord(recordId),
            }
          : undefined
      }
    >
      {isNewRecord && record?.nextTimeChange && (
        <NextTimePanel
          profileId={profileId}
          label={t('styling.editor.previousNote', { date: formatDate(record.date, format) })}
          text={record.nextTimeChange}
        />
      )}
      <PhotoSessionProvider session={photoSession}>
        <StyleFields
          control={form.control}
          profileId={profileId}
          categories={filterRecordTypes(STYLE_CATEGORIES, kind, defaultValues.category)}
        />
      </PhotoSessionProvider>
      {isNewRecord && <RecordUsageCaption table="styleRecords" />}
    </EditorScreen>
  );
}
