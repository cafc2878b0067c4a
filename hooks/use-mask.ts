import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useAuthorization } from '@/providers/authorization-provider';

type Mask = { isMasked: boolean; reveal: () => void };

/** sensitiveIds are the field keys or record ids of the sensitive values that a view depends on. */
export function useMask(sensitiveIds: string[]): Mask {
  const { t } = useTranslation();
  const { revealedIds, revealValues } = useAuthorization();
  return {
    isMasked: sensitiveIds.some((id) => !revealedIds.includes(id)),
    reveal: useAction(() => revealValues(sensitiveIds), t('authentication.failed')),
  };
}
