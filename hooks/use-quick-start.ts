import { useServiceMutation } from '@/hooks/use-service-mutation';
import type { QuickStartInput } from '@/lib/schemas/quick-start';
import { saveQuickStart } from '@/services/quick-start';

export function useSaveQuickStart(profileId: string): (input: QuickStartInput) => Promise<void> {
  return useServiceMutation(({ db }, input: QuickStartInput) =>
    saveQuickStart(db, profileId, input),
  );
}
