import type { FileService, InputFile, OutputFile } from '@/services/app-services';

export type FakeExportFile = OutputFile & {
  fileName: string;
  isClosed: boolean;
  getBytes: () => Uint8Array<ArrayBuffer>;
  getText: () => string;
};

export type FakeFiles = FileService & {
  /** The export files that exist, by URI, oldest first. */
  exportFiles: Map<string, FakeExportFile>;
  /** The content that pickFile returns. Null simulates a cancelled picker. */
  pickedContent: Uint8Array | string | null;
  /** How many picked files have not been discarded. */
  openInputFileCount: number;
};

export function createFakeFiles(): FakeFiles {
  const exportFiles = new Map<string, FakeExportFile>();
  const files: FakeFiles = {
    exportFiles,
    pickedContent: null,
    openInputFileCount: 0,
    createExportFile(fileName) {
      const file = createExportFile(fileName, () => exportFiles.delete(file.uri));
      exportFiles.set(file.uri, file);
      return file;
    },
    async pickFile() {
      if (files.pickedContent === null) return null;
      files.openInputFileCount += 1;
      return createInputFile(files.pickedContent, () => (files.openInputFileCount -= 1));
    },
    async deleteTemporaryFiles() {
      exportFiles.clear();
    },
  };
  return files;
}

function createExportFile(fileName: string, onDiscard: () => void): FakeExportFile {
  const chunks: Uint8Array[] = [];
  const file: FakeExportFile = {
    fileName,
    uri: `file:///exports/${fileName}`,
    isClosed: false,
    getBytes: () => concatenateChunks(chunks),
    getText: () => new TextDecoder().decode(file.getBytes()),
    appendBytes(bytes) {
      if (file.isClosed) throw new Error(`Cannot append to a closed file: fileName=${fileName}`);
      chunks.push(bytes.slice());
    },
    close() {
      file.isClosed = true;
    },
    discard() {
      file.close();
      onDiscard();
    },
  };
  return file;
}

export function createInputFile(content: Uint8Array | string, onDiscard?: () => void): InputFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  let isOpen = true;
  return {
    byteCount: bytes.length,
    readBytes(offset, length) {
      if (!isOpen) throw new Error(`Cannot read a discarded file: offset=${offset}`);
      return bytes.slice(offset, offset + length);
    },
    discard() {
      if (isOpen) onDiscard?.();
      isOpen = false;
    },
  };
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
