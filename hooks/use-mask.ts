import { useAction } from '@/hooks/use-action';
import { useAuthorization } from '@/providers/authorization-provider';
import { useFormat } from '@/providers/format-provider';

type Mask = { isMasked: boolean; revealValue: () => void };

/** sensitiveIds are the field keys or record ids of the sensitive values that a view depends on. */
export function useMask(sensitiveIds: string[]): Mask {
  const { t } = useFormat();
  const { revealedIds, revealValues } = useAuthorization();
  return {
    isMasked: sensitiveIds.some((id) => !revealedIds.includes(id)),
    revealValue: useAction(() => revealValues(sensitiveIds), t('authentication.failed')),
  };
}
