import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import type { ServiceContext } from '@/services/service-context';

/**
 * Wraps a write. The returned function settles once the mounted queries have been read again,
 * so that the screen underneath an editor is current when the editor closes.
 */
export function useServiceMutation<Args extends unknown[], Result>(
  write: (services: ServiceContext, ...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Args) => write(services, ...args),
    onSettled: () => queryClient.invalidateQueries(),
  });
  return (...args) => mutateAsync(args);
}
