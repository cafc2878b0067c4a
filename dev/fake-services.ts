import { createFakeAuthenticator, type FakeAuthenticator } from '@/dev/authenticator.fake';
import { createFakeBilling, type FakeBilling } from '@/dev/billing.fake';
import { FakeDatePicker } from '@/dev/date-picker.fake';
import { createFakeFiles, type FakeFiles } from '@/dev/files.fake';
import { createFakeKeyValueStore, type FakeKeyValueStore } from '@/dev/key-value-store.fake';
import { createFakePhotoPicker, type FakePhotoPicker } from '@/dev/photo-picker.fake';
import { createFakePhotoStore, type FakePhotoStore } from '@/dev/photo-store.fake';
import {
  createFakeScreenProtection,
  type FakeScreenProtection,
} from '@/dev/screen-protection.fake';
import { createFakeShareSheet, type FakeShareSheet } from '@/dev/share-sheet.fake';
import { createFakeWidgetStore, type FakeWidgetStore } from '@/dev/widget-store.fake';
import type { AppServices, SqliteConnection } from '@/services/app-services';

export type FakeServices = AppServices & {
  keyValueStore: FakeKeyValueStore;
  billing: FakeBilling;
  widgetStore: FakeWidgetStore;
  authenticator: FakeAuthenticator;
  screenProtection: FakeScreenProtection;
  photoPicker: FakePhotoPicker;
  photoStore: FakePhotoStore;
  files: FakeFiles;
  shareSheet: FakeShareSheet;
};

export function createFakeServices(connection: SqliteConnection): FakeServices {
  const photoStore = createFakePhotoStore();
  return {
    openConnection: () => Promise.resolve(connection),
    keyValueStore: createFakeKeyValueStore(),
    billing: createFakeBilling(),
    widgetStore: createFakeWidgetStore(),
    authenticator: createFakeAuthenticator(),
    screenProtection: createFakeScreenProtection(),
    photoPicker: createFakePhotoPicker(photoStore),
    photoStore,
    files: createFakeFiles(),
    shareSheet: createFakeShareSheet(),
    DatePicker: FakeDatePicker,
  };
}
