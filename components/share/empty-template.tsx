import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { StyleCategory } from '@/constants/records';
import { useNewStyleRecord } from '@/hooks/use-new-record';
import type { ShareTemplate } from '@/lib/share/templates';

type EmptyTemplateProps = {
  template: ShareTemplate;
  profileId: string;
  styleCategory: StyleCategory | undefined;
};

/** A template without fields leads to a new styling record. MissingFields serves the others. */
export function EmptyTemplate({
  template,
  profileId,
  styleCategory,
}: EmptyTemplateProps): ReactNode {
  const { t } = useTranslation();

  const openNewRecord = useNewStyleRecord(profileId);

  return (
    <EmptyState
      icon={template.icon}
      tone={template.tone}
      title={t('share.checklist.emptyTitle')}
      message={t('share.checklist.empty')}
      action={
        template.fieldKeys.length > 0
          ? undefined
          : {
              label: t('share.checklist.addStyleRecord'),
              icon: 'plus',
              onPress: () => openNewRecord({ category: styleCategory }),
            }
      }
    />
  );
}
