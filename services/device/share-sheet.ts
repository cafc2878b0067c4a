import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '@/services/app-services';
import { createEmptyExportFile } from '@/services/device/file-service';

export const shareSheet: ShareSheet = { shareText, shareFile, shareViewImage };

/** expo-sharing accepts only files. */
async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

function shareFile(uri: string, mimeType: string): Promise<void> {
  return shareAsync(uri, { mimeType });
}

async function shareViewImage(view: View, fileName: string): Promise<void> {
  const base64 = await captureRef(view, {
    format: 'png',
    // The library writes its own files outside the directories that deleteTemporaryFiles clears.
    result: 'base64',
    // The default iOS renderer returns a blank image for a tall view.
    useRenderInContext: true,
  });
  const file = createEmptyExportFile(fileName);
  file.write(base64, { encoding: 'base64' });
  await shareFile(file.uri, 'image/png');
}
