import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps, StackParamList } from '@/app/routes';
import { OptionalBrandFields } from '@/components/brand-records/optional-brand-fields';
import { RequiredBrandFields } from '@/components/brand-records/required-brand-fields';
import { RecordUsageCaption } from '@/components/form/record-usage-caption';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { ExpandableCard } from '@/components/ui/expandable-card';
import {
  useBrandRecordSnapshot,
  useDeleteBrandRecord,
  useSaveBrandRecord,
} from '@/hooks/use-brand-records';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLastFreeRecord } from '@/hooks/use-last-free-record';
import { usePhotoSession } from '@/hooks/use-photo-session';
import { useProfile } from '@/hooks/use-profiles';
import { getBlankBrandForm, getRepeatBrandForm, getStoredBrandForm } from '@/lib/brand-record-form';
import { formatBrandSize } from '@/lib/format/sizes';
import {
  brandRecordSchema,
  type BrandRecord,
  type BrandRecordFields,
  type BrandRecordInput,
} from '@/lib/schemas/brand-record';
import { useFormat } from '@/providers/format-provider';
import { PhotoSessionProvider } from '@/providers/photo-session-provider';

const REQUIRED_FIELD_NAMES = ['brand', 'itemType', 'size', 'fit'];

export function BrandRecordEditorScreen({
  route: { params },
}: RouteProps<'BrandRecordEditor'>): ReactNode {
  const { t } = useTranslation();
  const recordQuery = useBrandRecordSnapshot(params.recordId ?? params.sourceRecordId);
  const title = t(params.recordId === undefined ? 'brands.newRecord' : 'brands.editRecord');

  return (
    <ScreenLoader title={title} query={recordQuery}>
      {(record) => <BrandRecordEditor title={title} params={params} record={record} />}
    </ScreenLoader>
  );
}

type BrandRecordEditorProps = {
  title: string;
  params: StackParamList['BrandRecordEditor'];
  /** The record to edit or to start from. */
  record: BrandRecord | null;
};

function BrandRecordEditor({ title, params, record }: BrandRecordEditorProps): ReactNode {
  const { profileId, recordId, itemType, shouldRestoreDraft = false } = params;
  const format = useFormat();
  const { t } = format;
  const { sizingGroup } = useProfile(profileId);
  const saveRecord = useSaveBrandRecord();
  const deleteRecord = useDeleteBrandRecord();
  const showLimitAfterSave = useLastFreeRecord('brandRecords', recordId === undefined);
  const [isExpanded, setIsExpanded] = useState(recordId !== undefined || shouldRestoreDraft);

  const getRecordForm = recordId === undefined ? getRepeatBrandForm : getStoredBrandForm;
  const form = useEditorForm<BrandRecordInput, BrandRecordFields>(brandRecordSchema, {
    defaultValues: record
      ? getRecordForm(record, format)
      : getBlankBrandForm(itemType, sizingGroup, format),
  });
  const photoSession = usePhotoSession(form, 'BrandRecordEditor', params);

  return (
    <EditorScreen
      title={title}
      profileId={profileId}
      form={form}
      onSave={async (fields) =>
        photoSession.requirePhotosReady() && saveRecord({ profileId, recordId }, fields)
      }
      onSaved={showLimitAfterSave}
      onInvalid={(names) => {
        if (names.some((name) => !REQUIRED_FIELD_NAMES.includes(name))) setIsExpanded(true);
      }}
      deletion={
        record && recordId !== undefined
          ? {
              label: t('editor.deleteRecord'),
              title: t('brands.editor.deleteTitle'),
              message: t('brands.editor.deleteMessage', {
                brand: record.brand,
                size: formatBrandSize(record, t),
              }),
              onDelete: () => deleteRecord(recordId),
            }
          : undefined
      }
    >
      <RequiredBrandFields control={form.control} profileId={profileId} />
      <ExpandableCard
        title={t('brands.editor.moreDetails')}
        caption={t('brands.editor.moreDetailsCaption')}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      >
        <PhotoSessionProvider session={photoSession}>
          <OptionalBrandFields control={form.control} />
        </PhotoSessionProvider>
      </ExpandableCard>
      {recordId === undefined && <RecordUsageCaption table="brandRecords" />}
    </EditorScreen>
  );
}
