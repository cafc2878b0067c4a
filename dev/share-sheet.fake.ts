import type { ShareSheet } from '@/services/app-services';

export type FakeShareSheet = ShareSheet & {
  sharedTexts: string[];
  sharedFiles: { uri: string; mimeType: string }[];
  sharedImageNames: string[];
};

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    sharedImageNames: [],
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
    },
    async shareFile(uri, mimeType) {
      shareSheet.sharedFiles.push({ uri, mimeType });
    },
    async shareViewImage(_view, fileName) {
      shareSheet.sharedImageNames.push(fileName);
    },
  };
  return shareSheet;
}
