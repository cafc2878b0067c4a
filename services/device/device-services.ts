import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '@/services/app-services';
import { createAuthenticator } from '@/services/device/authenticator';
import { DatePicker } from '@/services/device/date-picker';
import { fileService } from '@/services/device/file-service';
import { photoPicker } from '@/services/device/photo-picker';
import { photoStore } from '@/services/device/photo-store';
import { createScreenProtection } from '@/services/device/screen-protection';
import { shareSheet } from '@/services/device/share-sheet';
import { openConnection } from '@/services/device/sqlite-connection';
import { unavailableBilling } from '@/services/device/unavailable-billing';
import { widgetStore } from '@/services/device/widget-store';

export function createDeviceServices(): AppServices {
  return {
    openConnection,
    keyValueStore: AsyncStorage,
    billing: unavailableBilling,
    widgetStore,
    authenticator: createAuthenticator(),
    screenProtection: createScreenProtection(),
    photoPicker,
    photoStore,
    files: fileService,
    shareSheet,
    DatePicker,
  };
}
