import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveDetail, savePreference } from '@/services/profile-entries';
import { getSettings } from '@/services/settings';
import { createFixtureContext, readFixture, t } from '@/tests/support/backup-helpers';
import { SELF } from '@/tests/support/builders';
import {
  enterText,
  openScenario,
  openSettings,
  press,
  pressTwice,
  renderApp,
  renderScenario,
} from '@/tests/support/render-app';
import { getStoredPhotoNames } from '@/tests/support/seed';
import { createTestContext } from '@/tests/support/test-context';

describe('a double tap', () => {
  test.each([
    { name: 'New brand record', closeName: 'Cancel' },
    { name: 'Add Foot length', closeName: 'Back' },
    { name: 'Share', closeName: 'Back' },
    { name: t('converter.title'), closeName: 'Back' },
  ])('on "$name" opens one screen, and on "$closeName" closes one', async ({ name, closeName }) => {
    await renderApp();
    await openScenario('Buying shoes');

    await pressTwice(name);
    await pressTwice(closeName);

    expect(await screen.findByRole('heading', { name: 'Buying shoes' })).toBeOnTheScreen();
  });

  test('on Discard closes only the editor', async () => {
    await renderApp();
    await openScenario('Buying shoes');
    await press('Add Foot length');
    await enterText('Foot length', '245');

    await pressTwice('Cancel');
    await pressTwice('Discard');

    expect(await screen.findByRole('heading', { name: 'Buying shoes' })).toBeOnTheScreen();
  });

  test('on Add photo and its source takes one photo', async () => {
    const context = await renderApp();
    await openScenario('Last hairstyle');
    await press(t('styling.addFirstRecord'));

    await pressTwice('Add photo');
    await pressTwice(/Take a photo/);

    await screen.findByRole('button', { name: t('photos.remove', { position: 1 }) });
    expect(getStoredPhotoNames(context)).toHaveLength(1);
  });

  test('on Export shares one file', async () => {
    const context = await createFixtureContext();
    await openSettings(context);
    await press(/^Export/);

    await pressTwice('Export as text');

    await screen.findByText(/is ready/);
    expect(context.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('on each step of Import restores the photos once', async () => {
    const context = await createTestContext();
    context.files.pickedContent = readFixture('zip');
    await openSettings(context);
    await press(/^Import/);

    await pressTwice(t('backup.import.choose'));
    await pressTwice(t('backup.import.start'));

    await screen.findByText(t('backup.import.restoredTitle'));
    expect(getStoredPhotoNames(context)).toHaveLength(3);
  });

  test('on Delete all deletes once', async () => {
    const context = await createFixtureContext();
    await openSettings(context);
    await press(new RegExp(`^${t('settings.deleteAll.title')}`));
    const word = t('settings.deleteAll.confirmWord');
    await enterText(t('settings.deleteAll.confirmLabel', { word }), word);
    const clearStore = jest.spyOn(context.keyValueStore, 'clear');

    await pressTwice(t('settings.deleteAll.action'));

    await screen.findByText(t('settings.deleteAll.done'));
    expect(clearStore).toHaveBeenCalledTimes(1);
  });

  test('on the lock switch prompts once', async () => {
    const context = await createTestContext();
    await openSettings(context);

    await pressTwice(t('settings.lock.title'), 'switch');

    await waitFor(async () =>
      expect((await getSettings(context.keyValueStore)).lockEnabled).toBe(true),
    );
    expect(context.authenticator.prompts).toHaveLength(1);
  });
});

describe('a tap on a second row that arrives after the first row’s editor has opened', () => {
  async function pressBothRows(firstName: string | RegExp, secondName: string | RegExp) {
    const secondRow = await screen.findByRole('button', { name: secondName });
    await press(firstName);
    await screen.findByRole('button', { name: 'Save' });
    await act(async () => fireEvent.press(secondRow));
  }

  test('edits the text of the second row', async () => {
    const context = await createTestContext();
    await savePreference(context.db, SELF, { category: 'allergy', text: 'Peanuts' });
    await savePreference(context.db, SELF, { category: 'allergy', text: 'Sesame' });
    await renderScenario(context, 'Ordering drinks');

    await pressBothRows(/: Peanuts$/, /: Sesame$/);

    expect(
      screen.getByLabelText(t('profileData.preferences.questions.allergy')),
    ).toHaveDisplayValue('Sesame');
  });

  test('asks for the biometric check when only the second row is sensitive', async () => {
    const context = await createTestContext();
    await saveDetail(context.db, SELF, { key: 'other', label: 'Gym locker', value: '12' });
    await saveDetail(context.db, SELF, {
      key: 'other',
      label: 'Gym code',
      value: '7',
      sensitive: true,
    });
    context.authenticator.setResult('cancelled');
    await renderApp(context);
    await press('Search', 'tab');
    await enterText(t('search.placeholder'), 'gym');

    await pressBothRows(/^Gym locker/, /^Gym code/);

    expect(await screen.findByText(t('authentication.gateTitle'))).toBeOnTheScreen();
  });
});
