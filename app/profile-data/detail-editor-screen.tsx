import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { FormCard } from '@/components/form/form-card';
import { FormSensitiveSwitch } from '@/components/form/form-sensitive-switch';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { DetailInputs } from '@/components/profile-data/detail-inputs';
import { Notice } from '@/components/ui/notice';
import { DETAIL_FIELDS } from '@/constants/fields';
import type { DetailKey } from '@/constants/records';
import { useEditorForm } from '@/hooks/use-editor-form';
import {
  useDeleteEntry,
  useProfileValuesSnapshot,
  useSaveDetail,
} from '@/hooks/use-profile-entries';
import { getDetailLabel } from '@/lib/format/details';
import { getFieldLabel } from '@/lib/format/labels';
import {
  detailSchema,
  type Detail,
  type DetailFields,
  type DetailInput,
} from '@/lib/schemas/detail';

export function DetailEditorScreen({ route }: RouteProps<'DetailEditor'>): ReactNode {
  const { profileId, recordId, detailKey } = route.params;
  const { t } = useTranslation();
  const valuesQuery = useProfileValuesSnapshot(profileId);
  const { isRepeatable } = DETAIL_FIELDS[detailKey];
  const title = isRepeatable ? t('profileData.details.other') : getFieldLabel(detailKey, t);

  return (
    <ScreenLoader title={title} query={valuesQuery}>
      {({ details }) => (
        <DetailEditor
          title={title}
          profileId={profileId}
          detailKey={detailKey}
          stored={details.find(({ id, key }) =>
            isRepeatable ? id === recordId : key === detailKey,
          )}
        />
      )}
    </ScreenLoader>
  );
}

type DetailEditorProps = {
  title: string;
  profileId: string;
  detailKey: DetailKey;
  stored: Detail | undefined;
};

function DetailEditor({ title, profileId, detailKey, stored }: DetailEditorProps): ReactNode {
  const { t } = useTranslation();
  const saveDetail = useSaveDetail({ profileId, recordId: stored?.id });
  const deleteDetail = useDeleteEntry('details');
  const form = useEditorForm<DetailInput, DetailFields>(detailSchema, {
    defaultValues: {
      key: detailKey,
      label: stored?.label ?? '',
      value: stored?.value ?? '',
      sensitive: stored?.sensitive ?? false,
    },
  });

  return (
    <EditorScreen
      title={title}
      profileId={profileId}
      form={form}
      isSensitive={stored?.sensitive}
      onSave={saveDetail}
      deletion={
        stored && {
          label: t('common.delete'),
          title: t('profileData.details.deleteTitle'),
          message: t('profileData.deleteMessage', { name: getDetailLabel(stored, t) }),
          onDelete: () => deleteDetail(stored.id),
        }
      }
    >
      <FormCard>
        <DetailInputs control={form.control} detailKey={detailKey} storedValue={stored?.value} />
      </FormCard>
      {DETAIL_FIELDS[detailKey].isSensitive ? (
        <Notice icon="lock-outline" tone="green" message={t('profileData.details.alwaysPrivate')} />
      ) : (
        <FormSensitiveSwitch control={form.control} name="sensitive" />
      )}
    </EditorScreen>
  );
}
