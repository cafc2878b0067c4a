import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileService, InputFile, OutputFile } from '@/services/app-services';
import { deleteIfExists } from '@/services/device/file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
const IMPORT_DIRECTORY_NAME = 'DocumentPicker';

// The last three are where Expo's libraries leave their copies.
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  IMPORT_DIRECTORY_NAME,
  'ImageManipulator',
  'ImagePicker',
];

export const fileService: FileService = { createExportFile, pickFile, deleteTemporaryFiles };

export function createEmptyExportFile(fileName: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function createExportFile(fileName: string): OutputFile {
  const file = createEmptyExportFile(fileName);
  const { handle, close, discard } = openFile(file, FileMode.WriteOnly);
  return { uri: file.uri, appendBytes: (bytes) => handle.writeBytes(bytes), close, discard };
}

async function pickFile(): Promise<InputFile | null> {
  const result = await getDocumentAsync({
    // Android providers report .json and .zip under several MIME types.
    type: '*/*',
    // iOS already returns a copy, and a second one would leave the first behind.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  if (Platform.OS === 'ios') await moveToImportDirectory(file);
  return openInputFile(file);
}

/** iOS makes its copy outside the cache, where deleteTemporaryFiles would not find it. */
async function moveToImportDirectory(file: File): Promise<void> {
  const directory = new Directory(Paths.cache, IMPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  await file.move(new File(directory, randomUUID()));
}

function openInputFile(file: File): InputFile {
  const { handle, discard } = openFile(file, FileMode.ReadOnly);

  function readBytes(offset: number, length: number): Uint8Array {
    handle.offset = offset;
    return handle.readBytes(length);
  }

  return { byteCount: file.size, readBytes, discard };
}

type OpenFile = { handle: FileHandle; close: () => void; discard: () => void };

function openFile(file: File, mode: FileMode): OpenFile {
  const handle = file.open(mode);
  let isOpen = true;

  function close(): void {
    if (isOpen) {
      isOpen = false;
      handle.close();
    }
  }

  function discard(): void {
    close();
    deleteIfExists(file);
  }

  return { handle, close, discard };
}

async function deleteTemporaryFiles(): Promise<void> {
  // One promise per directory, so that a failure does not skip the others.
  await Promise.all(
    TEMPORARY_DIRECTORY_NAMES.map(async (name) => deleteIfExists(new Directory(Paths.cache, name))),
  );
}
