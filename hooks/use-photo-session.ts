import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTOS_PER_RECORD } from '@/constants/limits';
import { useAction } from '@/hooks/use-action';
import { useRestoredDraft } from '@/hooks/use-restored-draft';
import type { EditorDraft } from '@/lib/editor-draft';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import type { PhotoSource } from '@/services/app-services';
import { pickPhotosWithDraft } from '@/services/editor-drafts';
import { logError } from '@/services/logging';
import { deletePhotos, deleteUnreferencedPhotos } from '@/services/photos';

export type PhotoSession = {
  isPicking: boolean;
  /** The source that the last pick had no permission for. */
  deniedSource: PhotoSource | null;
  addPhotos: (source: PhotoSource) => void;
  /** Returns false, and tells the user, while a save would leave out photos being encoded. */
  requirePhotosReady: () => boolean;
};

type EditorParams = EditorDraft['params'] & { shouldRestoreDraft?: boolean };

/**
 * Owns the photos that are picked while a record editor is open: adds them to the form, restores
 * the form after Android killed the app, and on close deletes the files that were not saved.
 */
export function usePhotoSession<Input extends { photoNames?: string[] }, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  routeName: EditorDraft['routeName'],
  { shouldRestoreDraft = false, ...params }: EditorParams,
): PhotoSession {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const sessionRef = useRef({ pickedNames: new Set<string>(), isPicking: false, isOpen: true });

  function mergeValues(values: EditorDraft['values']): void {
    for (const photoName of values.photoNames) sessionRef.current.pickedNames.add(photoName);
    // With the default values kept, the form counts the merged values as unsaved changes.
    form.reset(
      { ...form.getValues(), ...values },
      { keepDefaultValues: true, keepErrors: true, keepTouched: true, keepIsSubmitted: true },
    );
  }

  useRestoredDraft(shouldRestoreDraft, mergeValues);

  useEffect(() => {
    const session = sessionRef.current;
    session.isOpen = true;
    return () => {
      session.isOpen = false;
      // During a pick, the stored draft refers to these photos. The next launch decides on them.
      if (session.isPicking) return;
      deleteUnreferencedPhotos(services, [...session.pickedNames]).catch((error: unknown) =>
        logError('deleteUnreferencedPhotos', error),
      );
    };
  }, [services]);

  function updateIsPicking(value: boolean): void {
    sessionRef.current.isPicking = value;
    setIsPicking(value);
  }

  const addPhotos = useAction(async (source: PhotoSource) => {
    const values = form.getValues();
    const maxCount = MAX_PHOTOS_PER_RECORD - (values.photoNames?.length ?? 0);
    updateIsPicking(true);
    const result = await pickPhotosWithDraft(services, {
      source,
      maxCount,
      draft: { routeName, params, values },
    }).finally(() => updateIsPicking(false));

    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status !== 'picked') return;
    if (!sessionRef.current.isOpen) return deletePhotos(services.photoStore, result.photoNames);

    // Some Android pickers ignore maxCount. The surplus is deleted when the editor closes.
    for (const photoName of result.photoNames) sessionRef.current.pickedNames.add(photoName);
    const photoNames = [...(form.getValues().photoNames ?? []), ...result.photoNames];
    mergeValues({ photoNames: photoNames.slice(0, MAX_PHOTOS_PER_RECORD) });
  }, t('photos.pickFailed'));

  function requirePhotosReady(): boolean {
    if (isPicking) showToast({ kind: 'info', text: t('photos.stillAdding') });
    return !isPicking;
  }

  return { isPicking, deniedSource, addPhotos, requirePhotosReady };
}
