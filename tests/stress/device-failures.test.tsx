import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createFixtureContext, t, takeSnapshot } from '@/tests/support/backup-helpers';
import { silenceErrorLog } from '@/tests/support/error-log';
import { addPhoto } from '@/tests/support/pick-photos';
import { longPress, openScenario, press, renderApp } from '@/tests/support/render-app';
import type { TestContext } from '@/tests/support/test-context';

type DeviceFailure = {
  call: string;
  getMock: (context: TestContext) => { mockImplementationOnce: (call: () => never) => unknown };
  runAction: () => Promise<void>;
  message: string;
};

async function pressInSettings(name: string | RegExp, role?: 'switch') {
  await press('Settings', 'tab');
  await press(name, role);
}

async function exportText() {
  await pressInSettings(/^Export/);
  await press('Export as text');
}

const FAILURES: DeviceFailure[] = [
  {
    call: 'setStringAsync',
    getMock: () => jest.mocked(setStringAsync),
    async runAction() {
      await openScenario('Ordering drinks');
      await longPress(/: Peanuts$/);
    },
    message: t('errors.copyFailed'),
  },
  {
    call: 'pickPhotos',
    getMock: ({ photoPicker }) => jest.spyOn(photoPicker, 'pickPhotos'),
    async runAction() {
      await openScenario('Last hairstyle');
      await press('Edit Colour');
      await addPhoto();
    },
    message: t('photos.pickFailed'),
  },
  {
    call: 'setItem',
    getMock: ({ keyValueStore }) => jest.spyOn(keyValueStore, 'setItem'),
    runAction: () => pressInSettings(t('settings.lock.title'), 'switch'),
    message: t('errors.saveFailed'),
  },
  {
    call: 'createExportFile',
    getMock: ({ files }) => jest.spyOn(files, 'createExportFile'),
    runAction: exportText,
    message: t('backup.export.failed'),
  },
  {
    call: 'readPhoto',
    getMock: ({ photoStore }) => jest.spyOn(photoStore, 'readPhoto'),
    runAction: exportText,
    message: t('backup.export.failed'),
  },
  {
    call: 'pickFile',
    getMock: ({ files }) => jest.spyOn(files, 'pickFile'),
    async runAction() {
      await pressInSettings(/^Import/);
      await press(t('backup.import.choose'));
    },
    message: t('backup.import.openFailed'),
  },
];

test.each(FAILURES)(
  'a failure of $call is reported and changes nothing',
  async ({ call, getMock, runAction, message }) => {
    silenceErrorLog();
    const context = await renderApp(await createFixtureContext());
    const initialSnapshot = await takeSnapshot(context);
    getMock(context).mockImplementationOnce(() => {
      throw new Error(`Injected failure: call=${call}`);
    });

    await runAction();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await takeSnapshot(context)).toEqual(initialSnapshot);
  },
);
