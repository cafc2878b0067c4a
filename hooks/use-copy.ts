import { useAction } from '@/hooks/use-action';
import { useAuthorization } from '@/providers/authorization-provider';
import { useFormat } from '@/providers/format-provider';
import { useToast } from '@/providers/toast-provider';
import { copyToClipboard } from '@/services/device/clipboard';
import { playCopyHaptic } from '@/services/device/haptics';

/** Copies text with a toast and a haptic. Sensitive text needs the biometric check first. */
export function useCopy(): (text: string, isSensitive?: boolean) => void {
  const { t } = useFormat();
  const { authorize } = useAuthorization();
  const showToast = useToast();

  return useAction(async (text: string, isSensitive?: boolean) => {
    if (isSensitive && !(await authorize())) return;
    await copyToClipboard(text);
    playCopyHaptic();
    showToast({ kind: 'success', text: t('common.copied') });
  }, t('errors.copyFailed'));
}
