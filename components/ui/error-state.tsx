import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

type ErrorStateProps = { title?: string; message?: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={title ?? t('errors.loadFailedTitle')}
      message={message ?? t('errors.loadFailed')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
