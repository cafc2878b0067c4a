import { editorDraftSchema, type EditorDraft, type EditorDraftInput } from '@/lib/editor-draft';
import type {
  AppServices,
  KeyValueStore,
  PhotoPickResult,
  PhotoSource,
} from '@/services/app-services';
import { logError } from '@/services/logging';

const DRAFT_KEY = 'editorDraft';

export function saveEditorDraft(store: KeyValueStore, draft: EditorDraftInput): Promise<void> {
  return store.setItem(DRAFT_KEY, JSON.stringify(draft));
}

export function deleteEditorDraft(store: KeyValueStore): Promise<void> {
  return store.removeItem(DRAFT_KEY);
}

/** A malformed draft is deleted before the rejection, so that it fails one launch only. */
export async function findEditorDraft(store: KeyValueStore): Promise<EditorDraft | null> {
  const json = await store.getItem(DRAFT_KEY);
  if (json === null) return null;
  try {
    return editorDraftSchema.parse(JSON.parse(json));
  } catch (error) {
    await deleteEditorDraft(store);
    throw error;
  }
}

/** Reads the draft and deletes it, so that it is restored once. */
export async function takeEditorDraft(store: KeyValueStore): Promise<EditorDraft | null> {
  const draft = await findEditorDraft(store);
  await deleteEditorDraft(store).catch((error: unknown) => logError('deleteEditorDraft', error));
  return draft;
}

type PhotoRequest = { source: PhotoSource; maxCount: number; draft: EditorDraftInput };

/**
 * Android can kill the app while the picker is in front, so draft is stored for that time.
 * It is only a precaution: a failure to store or delete it does not fail the pick.
 */
export async function pickPhotosWithDraft(
  { keyValueStore, photoPicker }: Pick<AppServices, 'keyValueStore' | 'photoPicker'>,
  { source, maxCount, draft }: PhotoRequest,
): Promise<PhotoPickResult> {
  await saveEditorDraft(keyValueStore, draft).catch((error: unknown) =>
    logError('saveEditorDraft', error),
  );
  try {
    return await photoPicker.pickPhotos(source, maxCount);
  } finally {
    await deleteEditorDraft(keyValueStore).catch((error: unknown) =>
      logError('deleteEditorDraft', error),
    );
  }
}
