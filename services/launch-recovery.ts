import type { EditorDraft } from '@/lib/editor-draft';
import type { Database } from '@/services/database/tables';
import { deleteEditorDraft, findEditorDraft, saveEditorDraft } from '@/services/editor-drafts';
import { logError } from '@/services/logging';
import { deleteUnreferencedPhotos } from '@/services/photos';
import type { ServiceContext } from '@/services/service-context';

export type RecoveredDraft = { draft: EditorDraft; hasPickFailed: boolean };

/**
 * Reports the draft of an editor that was open when Android killed the app, and then deletes
 * the files that earlier runs left behind. A failed read rejects before the deletion it guards.
 */
export async function runLaunchRecovery(
  context: ServiceContext,
  onDraftRecovered: (recovered: RecoveredDraft) => void,
): Promise<void> {
  // The list is taken first, so it holds no photo that is picked or imported during this run.
  const [launchPhotoNames, draftPhotoNames] = await Promise.all([
    context.photoStore.listPhotoNames(),
    recoverDraft(context).then((recovered) => {
      if (recovered) onDraftRecovered(recovered);
      return recovered?.draft.values.photoNames ?? [];
    }),
  ]);

  // The picker's pending result is a temporary file, so this follows its recovery.
  await context.files
    .deleteTemporaryFiles()
    .catch((error: unknown) => logError('deleteTemporaryFiles', error));
  await deleteUnreferencedPhotos(
    context,
    launchPhotoNames.filter((photoName) => !draftPhotoNames.includes(photoName)),
  );
}

async function recoverDraft(context: ServiceContext): Promise<RecoveredDraft | null> {
  const draft = await findEditorDraft(context.keyValueStore);
  if (draft === null) return null;
  if (await isRecordMissing(context.db, draft)) {
    await deleteEditorDraft(context.keyValueStore);
    return null;
  }

  try {
    return { draft: await addPendingPhotos(context, draft), hasPickFailed: false };
  } catch (error) {
    logError('addPendingPhotos', error);
    return { draft, hasPickFailed: true };
  }
}

async function isRecordMissing(db: Database, { routeName, params }: EditorDraft): Promise<boolean> {
  const recordId = params.recordId ?? params.sourceRecordId;
  if (recordId === undefined) return false;
  const row = await db
    .selectFrom(routeName === 'BrandRecordEditor' ? 'brandRecords' : 'styleRecords')
    .select('id')
    .where('id', '=', recordId)
    .executeTakeFirst();
  return row === undefined;
}

async function addPendingPhotos(
  { photoPicker, keyValueStore }: ServiceContext,
  draft: EditorDraft,
): Promise<EditorDraft> {
  const pendingNames = await photoPicker.recoverPendingPhotos();
  const photoNames = [...draft.values.photoNames, ...pendingNames];
  const updatedDraft = { ...draft, values: { ...draft.values, photoNames } };
  await saveEditorDraft(keyValueStore, updatedDraft);
  return updatedDraft;
}
