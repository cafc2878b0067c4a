import { openSettings } from 'expo-linking';

/** Opens this app's page in the system Settings. */
export function openAppSettings(): Promise<void> {
  return openSettings();
}
