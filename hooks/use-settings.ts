import { useServiceMutation } from '@/hooks/use-service-mutation';
import type { Settings } from '@/lib/schemas/settings';
import { updateSettings } from '@/services/settings';

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  return useServiceMutation(({ keyValueStore }, changes: Partial<Settings>) =>
    updateSettings(keyValueStore, changes),
  );
}
