import { shareAsync } from 'expo-sharing';
import { Share, View } from 'react-native';

import { shareSheet } from '@/services/device/share-sheet';

import { storedFiles } from './support/fake-file-system';

jest.mock('expo-file-system', (): unknown => jest.requireActual('./support/fake-file-system'));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() }, View: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: () => Promise.resolve('AQID') }));

test("shares text through React Native's Share", async () => {
  const share = jest.spyOn(Share, 'share');

  await shareSheet.shareText('Shoes: EU 38');

  expect(share).toHaveBeenCalledWith({ message: 'Shoes: EU 38' });
});

test('shares a captured view as a PNG in the exports directory', async () => {
  const expectedUri = 'file:///cache/exports/card.png';

  await shareSheet.shareViewImage(new View({}), 'card.png');

  expect(storedFiles.get(expectedUri)).toEqual(Uint8Array.of(1, 2, 3));
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'image/png' });
});
