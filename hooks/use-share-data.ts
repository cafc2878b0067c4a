import type { UseQueryResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useServiceQuery, useSnapshotQuery } from '@/hooks/use-service-query';
import type { CustomTemplate, CustomTemplateInput } from '@/lib/schemas/share-template';
import type { ShareSources } from '@/lib/share/checklist';
import { getShareSources } from '@/services/share-sources';
import {
  deleteCustomTemplate,
  getCustomTemplate,
  listCustomTemplates,
  saveCustomTemplate,
} from '@/services/share-templates';
import type { StyleRecordFilter } from '@/services/style-records';

export type ShareData = { customTemplates: CustomTemplate[]; sources: ShareSources };

export function useShareData(filter: StyleRecordFilter): UseQueryResult<ShareData> {
  return useServiceQuery(['shareData', filter], async ({ db }) => {
    const [customTemplates, sources] = await Promise.all([
      listCustomTemplates(db),
      getShareSources(db, filter),
    ]);
    return { customTemplates, sources };
  });
}

/** The data is null without a templateId. */
export function useCustomTemplateSnapshot(
  templateId: string | undefined,
): UseQueryResult<CustomTemplate | null> {
  return useSnapshotQuery(['customTemplate', templateId], async ({ db }) =>
    templateId === undefined ? null : getCustomTemplate(db, templateId),
  );
}

export function useSaveCustomTemplate(
  templateId: string | undefined,
): (input: CustomTemplateInput) => Promise<void> {
  return useServiceMutation(({ db }, input: CustomTemplateInput) =>
    saveCustomTemplate(db, templateId, input),
  );
}

export function useDeleteCustomTemplate(): (templateId: string) => Promise<void> {
  return useServiceMutation(({ db }, templateId: string) => deleteCustomTemplate(db, templateId));
}
