import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/providers/services-provider';
import { logError } from '@/services/logging';
import { deleteUnreferencedPhotos } from '@/services/photos';

/**
 * Returns a function that tracks photo files. Those that no record refers to are deleted on
 * unmount, except while isDraftStored: the next launch then restores or deletes them.
 */
export function useUnsavedPhotos(isDraftStored: boolean): (photoNames: string[]) => void {
  const services = useServices();
  const trackedNamesRef = useRef<string[]>([]);
  const isMountedRef = useRef(true);

  function deleteTrackedPhotos(): void {
    deleteUnreferencedPhotos(services, trackedNamesRef.current).catch((error: unknown) =>
      logError('deleteUnreferencedPhotos', error),
    );
  }

  const handleUnmount = useEffectEvent(() => {
    isMountedRef.current = false;
    if (!isDraftStored) deleteTrackedPhotos();
  });

  useEffect(() => {
    isMountedRef.current = true;
    return () => handleUnmount();
  }, []);

  return (photoNames) => {
    trackedNamesRef.current.push(...photoNames);
    // The user can leave the editor while its photos are still being encoded.
    if (!isMountedRef.current) deleteTrackedPhotos();
  };
}
