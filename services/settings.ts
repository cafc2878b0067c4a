import { getKeys } from '@/lib/object-keys';
import { settingsSchema, type Settings } from '@/lib/schemas/settings';
import type { KeyValueStore } from '@/services/app-services';

const SETTING_NAMES = getKeys(settingsSchema.shape);

export async function getSettings(store: KeyValueStore): Promise<Settings> {
  const entries = await Promise.all(
    SETTING_NAMES.map(async (name): Promise<[string, unknown]> => {
      const json = await store.getItem(toSettingKey(name));
      return [name, json === null ? undefined : JSON.parse(json)];
    }),
  );
  return settingsSchema.parse(Object.fromEntries(entries));
}

/** Each setting has its own key, so concurrent updates of different settings do not race. */
export async function updateSettings(
  store: KeyValueStore,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = settingsSchema.parse(changes);
  for (const name of SETTING_NAMES.filter((name) => name in changes)) {
    await store.setItem(toSettingKey(name), JSON.stringify(settings[name]));
  }
}

/** Restores the default of every setting but the lock and the background mask. */
export async function resetNonPrivacySettings(store: KeyValueStore): Promise<void> {
  const names = SETTING_NAMES.filter((name) => name !== 'lockEnabled' && name !== 'maskEnabled');
  for (const name of names) await store.removeItem(toSettingKey(name));
}

function toSettingKey(name: keyof Settings): string {
  return `settings.${name}`;
}
