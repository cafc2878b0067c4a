import { createContext, type PropsWithChildren, type ReactNode } from 'react';

import type { PhotoSession } from '@/hooks/use-photo-session';
import { useRequiredContext } from '@/providers/required-context';

const PhotoSessionContext = createContext<PhotoSession | null>(null);

type PhotoSessionProviderProps = PropsWithChildren<{ session: PhotoSession }>;

/** The editor owns the session, because its photo field unmounts when its section collapses. */
export function PhotoSessionProvider({ session, children }: PhotoSessionProviderProps): ReactNode {
  return <PhotoSessionContext value={session}>{children}</PhotoSessionContext>;
}

export function useEditorPhotoSession(): PhotoSession {
  return useRequiredContext(PhotoSessionContext, 'PhotoSessionProvider');
}
