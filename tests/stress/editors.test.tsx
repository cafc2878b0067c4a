import { act, screen } from '@testing-library/react-native';

import { EDITORS, fillEditor, listRows } from '@/tests/stress/support/editors';
import { deferWrites, WRITE_PATTERN } from '@/tests/stress/support/inject-failure';
import { createUnusualText } from '@/tests/stress/support/unusual-text';
import { exportFile, importContent, t } from '@/tests/support/backup-helpers';
import { silenceErrorLog } from '@/tests/support/error-log';
import { addPhoto } from '@/tests/support/pick-photos';
import {
  enterText,
  openScenario,
  press,
  pressTwice,
  renderApp,
  saveEditor,
} from '@/tests/support/render-app';
import { createTestContext, failStatements } from '@/tests/support/test-context';

beforeEach(() => {
  silenceErrorLog();
});

describe.each(Object.entries(EDITORS))('the %s editor', (_name, editor) => {
  async function openSavedEntry() {
    const context = await fillEditor(editor);
    await saveEditor();
    await editor.reopen();
    return context;
  }

  test('reports a failed save and keeps the draft', async () => {
    const context = await fillEditor(editor);
    failStatements(context, WRITE_PATTERN);

    await press('Save');

    expect(await screen.findByText(t('errors.saveFailed'))).toBeOnTheScreen();
    expect(screen.getByLabelText(editor.label)).toHaveDisplayValue(editor.text);
  });

  test('stores one entry on a double tap of Save', async () => {
    const context = await fillEditor(editor);

    await pressTwice('Save');

    await screen.findByText('Saved');
    expect(await listRows(context, editor)).toHaveLength(1);
  });

  test('reports a failed deletion and stays open', async () => {
    const context = await openSavedEntry();
    failStatements(context, WRITE_PATTERN);

    await press(editor.deleteLabel);
    await press('Delete');

    expect(await screen.findByText(t('errors.deleteFailed'))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('closes only itself on double taps of Delete', async () => {
    const context = await openSavedEntry();

    await pressTwice(editor.deleteLabel);
    await pressTwice('Delete');

    await screen.findByText('Deleted');
    expect(await listRows(context, editor)).toEqual([]);
    expect(screen.getAllByRole('button', { name: 'Back' })).not.toHaveLength(0);
  });
});

const TEXT_EDITORS = Object.entries(EDITORS).flatMap(([name, editor]) =>
  editor.maxLength === undefined
    ? []
    : { name, editor: { ...editor, text: createUnusualText(editor.maxLength) } },
);

test.each(TEXT_EDITORS)(
  'the longest emoji and right-to-left text of a $name survives save, export and import',
  async ({ editor }) => {
    const context = await fillEditor(editor);
    const newPhone = await createTestContext();

    await saveEditor();
    screen.unmount();
    await importContent(newPhone, (await exportFile(context)).getBytes());

    expect((await listRows(newPhone, editor)).flatMap(Object.values)).toContain(editor.text);
  },
);

describe('while a save is being written', () => {
  async function startSlowSave() {
    const context = await renderApp();
    await openScenario('Last hairstyle');
    await press(t('styling.addFirstRecord'));
    await addPhoto();
    await screen.findByRole('button', { name: t('photos.position', { position: 1, total: 1 }) });
    const resumeWrites = deferWrites(context);
    await press('Save');
    return async () => {
      await act(async () => resumeWrites());
      await screen.findByText('Saved');
    };
  }

  test.each(['Back', 'Cancel', t('photos.position', { position: 1, total: 1 })])(
    'a tap on "%s" still ends on the saved record',
    async (name) => {
      const finishSave = await startSlowSave();

      await press(name);
      await finishSave();

      expect(await screen.findByRole('button', { name: 'Edit Haircut' })).toBeOnTheScreen();
    },
  );
});

test('Save works again after a failure', async () => {
  const context = await renderApp();
  await openScenario('Buying shoes');
  await press('Add Foot length');
  await enterText('Foot length', '245');
  const restoreStatements = failStatements(context, WRITE_PATTERN);
  await press('Save');
  await screen.findByText(t('errors.saveFailed'));
  restoreStatements();

  await saveEditor();

  expect(screen.getByRole('button', { name: 'Foot length, 245 mm' })).toBeOnTheScreen();
});
