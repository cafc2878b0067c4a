import { strToU8, unzipSync, zipSync } from 'fflate';

import { createInputFile } from '@/dev/files.fake';
import {
  MAX_ARCHIVE_BYTES,
  MAX_DOCUMENT_BYTES,
  MAX_PHOTO_BYTES,
  MAX_RECORD_COUNT,
} from '@/lib/backup/limits';
import { inspectBackup } from '@/services/backup/inspect-backup';
import { BACKUP_V1_DATA } from '@/tests/fixtures/backup-v1-data';
import {
  editFixture,
  getFailure,
  inspectContent,
  readFixture,
  readFixtureText,
  t,
} from '@/tests/support/backup-helpers';

const DOCUMENT_NAME = 'fitfolio-2026-12-24.txt';
const DIRECTORY_HEADER_BYTES = 46;

function rezipFixture(
  renamePath: (path: string) => string,
  extraFiles: Record<string, Uint8Array> = {},
) {
  const entries = Object.entries(unzipSync(readFixture('zip')));
  return zipSync({
    ...extraFiles,
    ...Object.fromEntries(entries.map(([path, bytes]) => [renamePath(path), bytes])),
  });
}

/** Overwrites a 32-bit field of the central directory header of entryPath. */
function patchDirectory(
  archive: Uint8Array,
  entryPath: string,
  fieldOffset: number,
  value: number,
) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.lastIndexOf(entryPath) - DIRECTORY_HEADER_BYTES + fieldOffset);
  return new Uint8Array(bytes);
}

function damageByte(archive: Uint8Array, content: string | Uint8Array) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt8(0, bytes.indexOf(content));
  return new Uint8Array(bytes);
}

describe.each(['txt', 'json'] as const)('a %s file', (extension) => {
  const text = readFixtureText(extension);

  test.each([
    ['a byte-order mark', `\ufeff${text}`],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['no final line end', text.trimEnd()],
  ])('saved again with %s gives the same data', async (_name, content) => {
    expect((await inspectContent(content)).content).toEqual(BACKUP_V1_DATA);
  });

  test('cut off after any line is reported as truncated', async () => {
    const lines = text.trimEnd().split('\n');
    const prefixes = lines.slice(2).map((_, index) => lines.slice(0, index + 2).join('\n'));

    const failures = await Promise.all(prefixes.map(getFailure));

    expect(new Set(failures.map((failure) => failure?.cause))).toEqual(new Set(['truncated']));
  });
});

test.each([
  ['empty', 'an empty file', ''],
  ['foreign', 'another app’s JSON', '{"version": 1, "items": []}'],
  ['foreign', 'a CSV export', 'Profile,Date\r\nMe,2027-01-10\r\n'],
  ['foreign', 'a ZIP of something else', zipSync({ 'cat.jpg': Uint8Array.of(1) })],
  ['encoding', 'a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['encoding', 'UTF-16', new Uint8Array(Buffer.from(`\ufeff${readFixtureText()}`, 'utf16le'))],
  ['newerVersion', 'version 2', 'format: fitfolio-backup\nversion: 2\npeople: []\n'],
  ['unknownVersion', 'a file without a version', editFixture('version: 1\n', '')],
  ['alias', 'a YAML alias', editFixture('settings:\n', 'a: &a [x, x]\nb: [*a, *a]\nsettings:\n')],
  ['nesting', 'deep nesting', editFixture('settings:\n', `a: ${'['.repeat(100_000)}\nsettings:\n`)],
  [
    'tooManyRecords',
    'too many records',
    `{format: fitfolio-backup, version: 1, endOfBackup: true, profiles: [{details: [${'x,'.repeat(MAX_RECORD_COUNT)}]}]}`,
  ],
  ['truncated', 'a ZIP without its last byte', readFixture('zip').slice(0, -1)],
  ['truncated', 'half of a ZIP', readFixture('zip').slice(0, readFixture('zip').length / 2)],
  ['damagedArchive', 'a ZIP whose document is corrupt', damageByte(readFixture('zip'), 'Peanuts')],
  [
    'damagedArchive',
    'a document that inflates past its declared size',
    patchDirectory(rezipFixture(String), DOCUMENT_NAME, 24, 100),
  ],
  [
    'unsupportedArchive',
    'an encrypted ZIP',
    patchDirectory(readFixture('zip'), DOCUMENT_NAME, 8, 1),
  ],
  [
    'severalDocuments',
    'a ZIP of two backups',
    rezipFixture(String, { 'fitfolio-2025-01-01.txt': readFixture('txt') }),
  ],
  [
    'tooLarge',
    'a document that unpacks past the limit',
    patchDirectory(readFixture('zip'), DOCUMENT_NAME, 24, MAX_DOCUMENT_BYTES + 1),
  ],
  [
    'tooLarge',
    'a photo that unpacks past the limit',
    patchDirectory(readFixture('zip'), 'photos/shoe.jpg', 24, MAX_PHOTO_BYTES + 1),
  ],
])('reports %s for %s', async (cause, _name, content) => {
  expect(await getFailure(content)).toMatchObject({ cause });
});

test.each([
  ['txt', MAX_DOCUMENT_BYTES],
  ['zip', MAX_ARCHIVE_BYTES],
] as const)(
  'refuses an oversized %s file after reading only its signature',
  async (extension, maxByteCount) => {
    const file = { ...createInputFile(readFixture(extension)), byteCount: maxByteCount + 1 };
    const readBytes = jest.spyOn(file, 'readBytes');

    await expect(inspectBackup(file, t)).rejects.toMatchObject({ failure: { cause: 'tooLarge' } });
    expect(readBytes.mock.calls).toEqual([[0, 2]]);
  },
);

describe('an archive', () => {
  const metadata = Uint8Array.of(0, 5, 22, 7);

  test.each([
    [
      'macOS',
      rezipFixture((path) => `My backup/${path}`, {
        'My backup/': new Uint8Array(),
        'My backup/.DS_Store': metadata,
        [`__MACOSX/My backup/._${DOCUMENT_NAME}`]: metadata,
        '__MACOSX/My backup/photos/._shoe.jpg': metadata,
      }),
    ],
    [
      'Windows',
      rezipFixture((path) => `備份/${path}`.replaceAll('/', '\\'), {
        '備份\\photos\\Thumbs.db': metadata,
      }),
    ],
    [
      'a user who renamed the document',
      rezipFixture((path) => path.replace(DOCUMENT_NAME, 'Sizes.TXT')),
    ],
    ['a user who added a note', rezipFixture(String, { 'note.txt': strToU8('From my old phone') })],
  ])('zipped again by %s gives the same data and photos', async (_name, archive) => {
    expect(await inspectContent(archive)).toMatchObject({
      content: BACKUP_V1_DATA,
      counts: { photos: 3 },
      missingPhotoCount: 0,
    });
  });

  test.each([
    ['absent', rezipFixture((path) => path.replace('shoe.jpg', 'other.jpg'))],
    ['corrupt', damageByte(readFixture('zip'), Uint8Array.of(0xff, 0xd8, 1))],
  ])('with a photo that is %s keeps the record and reports the photo', async (_name, archive) => {
    expect(await inspectContent(archive)).toMatchObject({
      counts: { brandRecords: 2, photos: 2 },
      missingPhotoCount: 1,
    });
  });
});
