import { useServiceMutation } from '@/hooks/use-service-mutation';
import { buildWidgetContent } from '@/lib/widget-content';
import { useFormat } from '@/providers/format-provider';
import { deleteAllData, type DeletionStep } from '@/services/delete-all';

/** The returned function resolves to the steps that left data behind. */
export function useDeleteAll(): () => Promise<DeletionStep[]> {
  const format = useFormat();
  return useServiceMutation((services) =>
    deleteAllData(services, buildWidgetContent([], {}, format)),
  );
}
