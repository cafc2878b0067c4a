import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTOS_PER_RECORD } from '@/constants/limits';
import { useAction } from '@/hooks/use-action';
import { useRestoredDraft } from '@/hooks/use-restored-draft';
import { useUnsavedPhotos } from '@/hooks/use-unsaved-photos';
import type { EditorDraft } from '@/lib/editor-draft';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import type { PhotoSource } from '@/services/app-services';
import { pickPhotosWithDraft } from '@/services/editor-drafts';

export type PhotoSession = {
  isPicking: boolean;
  isCameraDenied: boolean;
  addPhotos: (source: PhotoSource) => void;
  /** Returns false, and tells the user, while a save would leave out photos being encoded. */
  requirePhotosReady: () => boolean;
};

type EditorParams = EditorDraft['params'] & {
  shouldRestoreDraft?: boolean;
  photoSource?: PhotoSource;
};

/**
 * Owns the photos that are picked while a record editor is open: adds them to the form, restores
 * the form after Android killed the app, and on close deletes the files that were not saved.
 */
export function usePhotoSession<Input extends { photoNames?: string[] }, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  routeName: EditorDraft['routeName'],
  { shouldRestoreDraft = false, photoSource, ...params }: EditorParams,
): PhotoSession {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const trackPhotos = useUnsavedPhotos(isPicking);

  function mergeValues(changes: EditorDraft['values']): void {
    form.setValues((values) => ({ ...values, ...changes }), { shouldDirty: true });
  }

  function getPhotoNames(): string[] {
    return form.getValues().photoNames ?? [];
  }

  useRestoredDraft(shouldRestoreDraft, (values) => {
    trackPhotos(values.photoNames);
    mergeValues(values);
  });

  const addPhotos = useAction(async (source: PhotoSource) => {
    setIsPicking(true);
    const result = await pickPhotosWithDraft(services, {
      source,
      maxCount: MAX_PHOTOS_PER_RECORD - getPhotoNames().length,
      draft: { routeName, params, values: form.getValues() },
    }).finally(() => setIsPicking(false));

    setIsCameraDenied(result.status === 'denied');
    if (result.status !== 'picked') return;
    trackPhotos(result.photoNames);
    mergeValues({ photoNames: [...getPhotoNames(), ...result.photoNames] });
  }, t('photos.pickFailed'));

  const addInitialPhotos = useEffectEvent(addPhotos);
  useEffect(() => {
    if (photoSource) addInitialPhotos(photoSource);
  }, [photoSource]);

  function requirePhotosReady(): boolean {
    if (isPicking) showToast({ kind: 'info', text: t('photos.stillAdding') });
    return !isPicking;
  }

  return { isPicking, isCameraDenied, addPhotos, requirePhotosReady };
}
