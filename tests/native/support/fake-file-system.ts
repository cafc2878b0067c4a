/** An in-memory expo-file-system that throws in the cases where the native module throws. */

export const storedFiles = new Map<string, Uint8Array>();
export const Paths = { cache: 'file:///cache', document: 'file:///documents' };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

abstract class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return this.findFileUris().length > 0;
  }

  delete(): void {
    if (!this.exists) {
      throw new Error(`Path does not exist: uri=${this.uri}`);
    }
    this.findFileUris().forEach((uri) => storedFiles.delete(uri));
  }

  protected findFileUris(): string[] {
    return [...storedFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  /** Only files are stored, so an empty directory leaves no trace. */
  create(options: { idempotent?: boolean } = {}): void {
    if (this.exists && !options.idempotent) {
      throw new Error(`Directory already exists: uri=${this.uri}`);
    }
  }

  list(): File[] {
    if (!this.exists) {
      throw new Error(`Directory does not exist: uri=${this.uri}`);
    }
    return this.findFileUris().map((uri) => new File(uri));
  }
}

export class File extends Entry {
  get size(): number {
    return this.bytesSync().length;
  }

  create(options: { overwrite?: boolean } = {}): void {
    if (this.exists && !options.overwrite) {
      throw new Error(`File already exists: uri=${this.uri}`);
    }
    storedFiles.set(this.uri, new Uint8Array());
  }

  write(content: Uint8Array | string, options: { encoding?: 'base64' } = {}): void {
    const bytes = typeof content === 'string' ? Buffer.from(content, options.encoding) : content;
    storedFiles.set(this.uri, Uint8Array.from(bytes));
  }

  bytesSync(): Uint8Array {
    const bytes = storedFiles.get(this.uri);
    if (!bytes) {
      throw new Error(`File does not exist: uri=${this.uri}`);
    }
    return bytes;
  }

  bytes(): Promise<Uint8Array> {
    return Promise.resolve().then(() => this.bytesSync());
  }

  async move(destination: File): Promise<void> {
    const bytes = await this.bytes();
    destination.create();
    destination.write(bytes);
    this.delete();
    this.uri = destination.uri;
  }

  open(): FileHandle {
    return new FileHandle(this);
  }
}

class FileHandle {
  offset = 0;
  private isOpen = true;

  constructor(private readonly file: File) {}

  readBytes(length: number): Uint8Array {
    this.assertOpen();
    const bytes = this.file.bytesSync().slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    this.assertOpen();
    this.file.write(Uint8Array.from([...this.file.bytesSync(), ...bytes]));
  }

  close(): void {
    this.assertOpen();
    this.isOpen = false;
  }

  private assertOpen(): void {
    if (!this.isOpen) {
      throw new Error(`File handle is closed: uri=${this.file.uri}`);
    }
  }
}

export function listStoredUris(): string[] {
  return [...storedFiles.keys()];
}
