import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { BackupError } from '@/lib/backup/backup-error';
import type { InputFile } from '@/services/app-services';

// Entries are located through the central directory. fflate's Unzip stream instead scans the data
// for signatures, and so cuts short any photo that happens to contain those four bytes.
// The offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16.

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32_000_000;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const INFLATE_CHUNK_BYTES = 16_384;

export type ZipEntry = {
  path: string;
  flags: number;
  method: number;
  crc: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
};

export function isZipFile(file: InputFile): boolean {
  return strFromU8(file.readBytes(0, 2), true) === 'PK';
}

export function listZipEntries(file: InputFile): ZipEntry[] {
  const directory = readDirectory(file);
  const view = toDataView(directory);
  const entries: ZipEntry[] = [];

  for (let offset = 0; offset < directory.length;) {
    const pathOffset = offset + DIRECTORY_HEADER.byteCount;
    if (
      pathOffset > directory.length ||
      view.getUint32(offset, true) !== DIRECTORY_HEADER.signature
    ) {
      throw new BackupError({ cause: 'damagedArchive' });
    }
    const pathEnd = pathOffset + view.getUint16(offset + 28, true);
    entries.push({
      // Windows PowerShell separates directories with backslashes.
      path: strFromU8(directory.subarray(pathOffset, pathEnd), true).replaceAll('\\', '/'),
      flags: view.getUint16(offset + 8, true),
      method: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = pathEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Returns null when the entry is damaged. The caller limits the entry's byte counts first. */
export function readZipEntry(file: InputFile, entry: ZipEntry): Uint8Array | null {
  const { flags, method, headerOffset, compressedByteCount, byteCount } = entry;
  if (flags & ENCRYPTED_FLAG || (method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw new BackupError({ cause: 'unsupportedArchive' });
  }
  const header = toDataView(file.readBytes(headerOffset, LOCAL_HEADER.byteCount));
  if (header.byteLength < LOCAL_HEADER.byteCount) return null;
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) return null;

  const dataOffset =
    headerOffset + LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
  const data = file.readBytes(dataOffset, compressedByteCount);
  return method === STORED_METHOD ? data : inflateData(data, byteCount);
}

/** readZipEntry that also returns null when the checksum differs. */
export function readVerifiedZipEntry(file: InputFile, entry: ZipEntry): Uint8Array | null {
  const bytes = readZipEntry(file, entry);
  return bytes && computeCrc(bytes) === entry.crc ? bytes : null;
}

function readDirectory(file: InputFile): Uint8Array {
  const tailByteCount = Math.min(file.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTES);
  const tail = toDataView(file.readBytes(file.byteCount - tailByteCount, tailByteCount));
  let offset = tail.byteLength - END_RECORD.byteCount;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD.signature) offset -= 1;
  if (offset < 0) throw new BackupError({ cause: 'truncated' });

  const byteCount = tail.getUint32(offset + 12, true);
  const directoryOffset = tail.getUint32(offset + 16, true);
  if (directoryOffset === ZIP64_PLACEHOLDER) throw new BackupError({ cause: 'unsupportedArchive' });
  if (byteCount > MAX_DIRECTORY_BYTES || directoryOffset + byteCount > file.byteCount) {
    throw new BackupError({ cause: 'damagedArchive' });
  }
  return file.readBytes(directoryOffset, byteCount);
}

/** Stops at the first chunk that exceeds byteCount, so a false size cannot exhaust memory. */
function inflateData(data: Uint8Array, byteCount: number): Uint8Array | null {
  const bytes = new Uint8Array(byteCount);
  let writtenCount = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, writtenCount);
    writtenCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < data.length; offset += INFLATE_CHUNK_BYTES) {
      const end = offset + INFLATE_CHUNK_BYTES;
      inflater.push(data.subarray(offset, end), end >= data.length);
    }
  } catch {
    return null;
  }
  return bytes;
}

/** fflate exposes its CRC-32 only as a property of a stream. */
function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc | 0;
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
