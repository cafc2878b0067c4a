import AsyncStorage from '@react-native-async-storage/async-storage';
import { clear, get, set } from 'idb-keyval';

import { AUTHENTICATION_BEHAVIOURS } from '@/dev/authenticator.fake';
import { BILLING_BEHAVIOURS, type FakeBilling } from '@/dev/billing.fake';
import { createFakeServices, type FakeServices } from '@/dev/fake-services';
import { openBrowserConnection } from '@/dev/preview/browser-database';
import { BrowserDatePicker } from '@/dev/preview/browser-date-picker';
import { createBrowserFiles } from '@/dev/preview/browser-files';
import { createBrowserPhotoPicker, openBrowserPhotoStore } from '@/dev/preview/browser-photos';
import { createBrowserShareSheet } from '@/dev/preview/browser-share-sheet';
import { getUrlParameter, parseOption, setUrlParameter } from '@/dev/preview/url-parameters';
import { SAMPLE_DATA_SETS } from '@/dev/sample-data';
import type { AppServices, Entitlement } from '@/services/app-services';

/** The fakes that the control panel and Playwright specs operate. */
export type PreviewControls = Pick<
  FakeServices,
  'billing' | 'authenticator' | 'widgetStore' | 'screenProtection'
>;

export type PreviewServices = AppServices & PreviewControls;

export const DATA_SET_NAMES = [...new Set(['empty', ...Object.keys(SAMPLE_DATA_SETS)])];

const ENTITLEMENT_KEY = 'entitlement';

export async function createPreviewServices(): Promise<PreviewServices> {
  const dataSetName = getUrlParameter('data');
  const services = await (dataSetName === null
    ? openBrowserServices()
    : resetBrowserServices(dataSetName));
  applyUrlParameters(services);
  return services;
}

async function resetBrowserServices(dataSetName: string): Promise<PreviewServices> {
  const seedData = SAMPLE_DATA_SETS[parseOption(dataSetName, DATA_SET_NAMES)];
  await Promise.all([clear(), AsyncStorage.clear()]);
  const services = await openBrowserServices();
  await seedData?.(services);
  // Without the parameter, a reload behaves as a restart and keeps the data.
  setUrlParameter('data', null);
  return services;
}

async function openBrowserServices(): Promise<PreviewServices> {
  const fakes = createFakeServices(await openBrowserConnection());
  const photoStore = await openBrowserPhotoStore();
  await persistEntitlement(fakes.billing);
  return {
    ...fakes,
    keyValueStore: AsyncStorage,
    photoStore,
    photoPicker: createBrowserPhotoPicker(photoStore),
    files: createBrowserFiles(fakes.files),
    shareSheet: createBrowserShareSheet(fakes.files),
    DatePicker: BrowserDatePicker,
  };
}

/** A real store remembers a subscription across restarts. */
async function persistEntitlement(billing: FakeBilling): Promise<void> {
  billing.entitlement = (await get<Entitlement>(ENTITLEMENT_KEY)) ?? billing.entitlement;
  billing.onEntitlementChange = (entitlement) => {
    set(ENTITLEMENT_KEY, entitlement).catch(console.error);
  };
}

function applyUrlParameters(services: PreviewServices): void {
  const { billing, authenticator } = services;
  billing.setBehaviour(parseOption(getUrlParameter('billing') ?? 'succeed', BILLING_BEHAVIOURS));
  authenticator.setResult(
    parseOption(getUrlParameter('auth') ?? 'success', AUTHENTICATION_BEHAVIOURS),
  );
  if (getUrlParameter('premium') === '1') {
    billing.subscribe();
    setUrlParameter('premium', null);
  }
  if (getUrlParameter('database') === 'broken') {
    services.openConnection = () => Promise.reject(new Error('Simulated failure: database=broken'));
  }
}
