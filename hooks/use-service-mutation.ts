import { useQueryClient } from '@tanstack/react-query';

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
  // useMutation would re-render the caller twice for state that no screen reads.
  return (...args) => write(services, ...args).finally(() => queryClient.invalidateQueries());
}
