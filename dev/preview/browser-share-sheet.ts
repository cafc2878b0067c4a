import { captureRef } from 'react-native-view-shot';

import type { FakeFiles } from '@/dev/files.fake';
import type { ShareSheet } from '@/services/app-services';

/** Shows shared text and images in a dialog, and downloads shared files. */
export function createBrowserShareSheet(files: FakeFiles): ShareSheet {
  return {
    async shareText(text) {
      showShareDialog(text);
    },
    async shareFile(uri, mimeType) {
      const file = files.exportFiles.get(uri);
      if (!file) throw new Error(`Export file does not exist: uri=${uri}`);
      const href = URL.createObjectURL(new Blob([file.getBytes()], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: file.fileName }).click();
    },
    async shareViewImage(view, fileName) {
      const src = await captureRef(view, { result: 'data-uri' });
      showShareDialog(Object.assign(new Image(), { src, alt: fileName }));
    },
  };
}

function showShareDialog(content: string | HTMLElement): void {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'share-dialog',
    ariaLabel: 'System share sheet',
    innerHTML: '<form method="dialog"><p><button>Close</button></p></form>',
  });
  dialog.prepend(content);
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}
