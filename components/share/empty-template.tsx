import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { FIELDS } from '@/constants/fields';
import type { StyleCategory } from '@/constants/records';
import { useNewStyleRecord } from '@/hooks/use-new-record';
import type { ShareTemplate } from '@/lib/share/templates';

type EmptyTemplateProps = {
  template: ShareTemplate;
  profileId: string;
  styleCategory: StyleCategory | undefined;
};

/** Leads to the template's first field, or to a new styling record when it has no fields. */
export function EmptyTemplate({
  template,
  profileId,
  styleCategory,
}: EmptyTemplateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNewRecord = useNewStyleRecord(profileId);
  const [firstKey] = template.fieldKeys;

  function openEditor(): void {
    if (firstKey) {
      navigation.navigate('FieldCategory', { category: FIELDS[firstKey].category });
    } else {
      openNewRecord({ category: styleCategory });
    }
  }

  return (
    <EmptyState
      icon={template.icon}
      tone={template.tone}
      title={t('share.checklist.emptyTitle')}
      message={t('share.checklist.empty')}
      action={{
        label: t(firstKey ? 'share.checklist.addFields' : 'share.checklist.addStyleRecord'),
        icon: 'plus',
        onPress: openEditor,
      }}
    />
  );
}
