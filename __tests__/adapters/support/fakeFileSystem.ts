// An in-memory expo-file-system that follows the Android sources: FileSystemFile.kt,
// FileSystemDirectory.kt, FileSystemFileHandle.kt and fsops/CopyMoveStrategy.kt.
import { posix } from 'node:path';

export const CACHE_PATH = '/data/user/0/com.formnaap.app/cache';
export const DOCUMENT_PATH = '/data/user/0/com.formnaap.app/files';

interface Content {
  bytes: Buffer;
  displayName?: string;
  /** The SIZE column of a content provider, where it differs from `bytes.length`. */
  reportedSize?: number;
}

export const device = {
  /** Keyed by decoded path, or by content:// URI. */
  files: new Map<string, Content>(),
  modifiedAtMsByDirectory: new Map<string, number>(),
  freeBytes: 0,
  writeError: undefined as Error | undefined,
  openHandleCount: 0,
};

export function resetDevice(): void {
  device.files.clear();
  device.modifiedAtMsByDirectory.clear();
  device.freeBytes = 2 ** 30;
  device.writeError = undefined;
  device.openHandleCount = 0;
}

function createDirectories(path: string): void {
  if (device.modifiedAtMsByDirectory.has(path)) return;
  device.modifiedAtMsByDirectory.set(path, Date.now());
  createDirectories(posix.dirname(path));
}

/** Returns the file:// URI. */
export function addFile(path: string, text: string): string {
  createDirectories(posix.dirname(path));
  device.files.set(path, { bytes: Buffer.from(text) });
  return convertPathToUri(path);
}

/** Returns the content:// URI. */
export function addContent(displayName: string, text: string, reportedSize?: number): string {
  const uri = `content://com.example.documents/document/msf%3A${device.files.size}`;
  device.files.set(uri, { bytes: Buffer.from(text), displayName, reportedSize });
  return uri;
}

export function readText(uriOrPath: string): string | undefined {
  const key = uriOrPath.startsWith('/') ? uriOrPath : convertUriToKey(uriOrPath);
  return device.files.get(key)?.bytes.toString();
}

export function listCachePaths(): string[] {
  return [...device.files.keys()].filter((key) => key.startsWith(CACHE_PATH));
}

function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function convertUriToKey(uri: string): string {
  if (uri.startsWith('content://')) return uri;
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
}

abstract class Entry {
  readonly key: string;

  constructor(uri: string) {
    this.key = convertUriToKey(uri);
  }

  abstract get exists(): boolean;

  get name() {
    return posix.basename(this.key);
  }

  info() {
    return { modificationTime: device.modifiedAtMsByDirectory.get(this.key) ?? Date.now() };
  }

  delete() {
    if (!this.exists) throw new Error(`uri '${this.key}' does not exist`);
    for (const entries of [device.files, device.modifiedAtMsByDirectory]) {
      for (const key of entries.keys()) {
        if (key === this.key || key.startsWith(`${this.key}/`)) entries.delete(key);
      }
    }
  }
}

export class Directory extends Entry {
  get uri() {
    return `${convertPathToUri(this.key)}/`;
  }

  get exists() {
    return device.modifiedAtMsByDirectory.has(this.key);
  }

  create({ idempotent = false }) {
    if (this.exists && !idempotent) throw new Error('it already exists');
    createDirectories(this.key);
  }

  list() {
    if (!this.exists) throw new Error('directory does not exist');
    const listChildUris = (keys: Iterable<string>) =>
      [...keys].filter((key) => posix.dirname(key) === this.key).map(convertPathToUri);
    return [
      ...listChildUris(device.files.keys()).map((uri) => new File(uri)),
      ...listChildUris(device.modifiedAtMsByDirectory.keys()).map((uri) => new Directory(uri)),
    ];
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();

  get uri() {
    return this.key.startsWith('content://') ? this.key : convertPathToUri(this.key);
  }

  get exists() {
    return device.files.has(this.key);
  }

  get size() {
    const content = device.files.get(this.key);
    return content?.reportedSize ?? content?.bytes.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(convertPathToUri(posix.dirname(this.key)));
  }

  async bytes() {
    const content = device.files.get(this.key);
    if (!content) throw new Error('open failed: ENOENT (No such file or directory)');
    return new Uint8Array(content.bytes);
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }

  async write(content: string | Uint8Array, options: { encoding?: 'base64'; append?: boolean }) {
    if (device.writeError) throw device.writeError;
    if (!this.parentDirectory.exists) throw new Error('No such file or directory');
    const previous = options.append && this.exists ? await this.bytes() : Buffer.alloc(0);
    const added = typeof content === 'string' ? Buffer.from(content, options.encoding) : content;
    device.files.set(this.key, { bytes: Buffer.concat([previous, added]) });
  }

  open() {
    device.openHandleCount += 1;
    const handle = {
      offset: 0,
      readBytes: async (length: number) =>
        (await this.bytes()).slice(handle.offset, handle.offset + length),
      close: () => (device.openHandleCount -= 1),
    };
    return handle;
  }

  async copy(destination: File | Directory, { overwrite = false } = {}) {
    const target = destination instanceof File ? destination : this.getChildOf(destination);
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    // The native code deletes the destination before it opens the source.
    device.files.delete(target.key);
    await target.write(await this.bytes(), {});
  }

  async move(destination: File, options: { overwrite?: boolean }) {
    await this.copy(destination, options);
    this.delete();
  }

  private getChildOf(directory: Directory) {
    const name = device.files.get(this.key)?.displayName ?? this.name;
    if (name.includes('/')) throw new Error('Source file name is not a single path segment');
    return new File(convertPathToUri(`${directory.key}/${name}`));
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  cache: new Directory(convertPathToUri(CACHE_PATH)),
  document: new Directory(convertPathToUri(DOCUMENT_PATH)),
  get availableDiskSpace() {
    return device.freeBytes;
  },
};
