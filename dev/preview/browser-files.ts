import type { FakeFiles } from '@/dev/files.fake';
import type { FileService } from '@/services/app-services';

/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserFiles(files: FakeFiles): FileService {
  return {
    createExportFile: files.createExportFile,
    deleteTemporaryFiles: files.deleteTemporaryFiles,
    async pickFile() {
      const [file] = await chooseFiles();
      files.pickedContent = file ? new Uint8Array(await file.arrayBuffer()) : null;
      return files.pickFile();
    },
  };
}
