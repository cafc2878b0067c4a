import type { EditorDraftInput } from '@/lib/editor-draft';
import { findEditorDraft, saveEditorDraft } from '@/services/editor-drafts';
import { runLaunchRecovery } from '@/services/launch-recovery';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  getStoredPhotoNames,
  seedBrandRecord,
  seedPhoto,
  seedStyleRecord,
} from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

const onDraftRecovered = jest.fn();
let context: TestContext;

function seedDraft(overrides: Partial<EditorDraftInput> = {}) {
  return saveEditorDraft(context.keyValueStore, {
    routeName: 'StyleRecordEditor',
    params: SELF,
    values: { shop: 'Studio Nine' },
    ...overrides,
  });
}

beforeEach(async () => {
  context = await createTestContext();
  silenceErrorLog();
});

describe('file deletion', () => {
  test('deletes only the photos that no record or draft refers to', async () => {
    const brandPhotoName = await seedPhoto(context);
    const stylePhotoName = await seedPhoto(context);
    const draftPhotoName = await seedPhoto(context);
    await seedPhoto(context);
    await seedBrandRecord(context, { photoNames: [brandPhotoName] });
    await seedStyleRecord(context, { photoNames: [stylePhotoName] });
    await seedDraft({ values: { photoNames: [draftPhotoName] } });

    await runLaunchRecovery(context, onDraftRecovered);

    expect(getStoredPhotoNames(context)).toEqual([brandPhotoName, stylePhotoName, draftPhotoName]);
  });

  test('keeps a photo that is written while it runs', async () => {
    const recovery = runLaunchRecovery(context, onDraftRecovered);
    const photoName = await seedPhoto(context);

    await recovery;

    expect(getStoredPhotoNames(context)).toEqual([photoName]);
  });

  test('deletes temporary files', async () => {
    context.files.createExportFile('backup.txt');

    await runLaunchRecovery(context, onDraftRecovered);

    expect(context.files.exportFiles.size).toBe(0);
  });

  test('recovers the pending pick before it deletes temporary files', async () => {
    await seedDraft();
    context.photoPicker.pendingPhotoCount = 1;
    let photoCountAtDeletion = 0;
    jest.spyOn(context.files, 'deleteTemporaryFiles').mockImplementation(async () => {
      photoCountAtDeletion = context.photoStore.photos.size;
    });

    await runLaunchRecovery(context, onDraftRecovered);

    expect(photoCountAtDeletion).toBe(1);
  });

  test.each([
    ['the records', () => failStatements(context, /json_each/)],
    [
      'the draft',
      () => jest.spyOn(context.keyValueStore, 'getItem').mockRejectedValue(new Error()),
    ],
  ])('deletes no photo when reading %s fails', async (_description, injectFailure) => {
    const photoName = await seedPhoto(context);
    injectFailure();

    await expect(runLaunchRecovery(context, onDraftRecovered)).rejects.toThrow();

    expect(getStoredPhotoNames(context)).toEqual([photoName]);
  });
});

describe('draft recovery', () => {
  test('reports nothing without a draft', async () => {
    await runLaunchRecovery(context, onDraftRecovered);

    expect(onDraftRecovered).not.toHaveBeenCalled();
  });

  test('appends the pending photos to the stored draft', async () => {
    await seedDraft({ values: { shop: ' ', photoNames: [await seedPhoto(context)] } });
    context.photoPicker.pendingPhotoCount = 2;

    await runLaunchRecovery(context, onDraftRecovered);

    const draft = await findEditorDraft(context.keyValueStore);
    expect(draft?.values).toEqual({ shop: ' ', photoNames: getStoredPhotoNames(context) });
    expect(draft?.values.photoNames).toHaveLength(3);
  });

  test('reports the draft when the pending pick failed', async () => {
    await seedDraft();
    jest.spyOn(context.photoPicker, 'recoverPendingPhotos').mockRejectedValue(new Error());

    await runLaunchRecovery(context, onDraftRecovered);

    expect(onDraftRecovered).toHaveBeenCalledWith(expect.objectContaining({ hasPickFailed: true }));
  });

  test('deletes the draft of a record that no longer exists', async () => {
    await seedDraft({ params: { ...SELF, recordId: 'deleted-id' } });

    await runLaunchRecovery(context, onDraftRecovered);

    expect(onDraftRecovered).not.toHaveBeenCalled();
    expect(await findEditorDraft(context.keyValueStore)).toBeNull();
  });

  test('fails only one launch on a malformed draft', async () => {
    await context.keyValueStore.setItem('editorDraft', '{"routeName":');

    await expect(runLaunchRecovery(context, onDraftRecovered)).rejects.toThrow();

    await expect(runLaunchRecovery(context, onDraftRecovered)).resolves.toBeUndefined();
  });
});
