import type { OutputMime } from '@/domain/files';

export interface DirectoryEntry {
  uri: string;
  name: string;
  modifiedAtMs: number;
}

/**
 * The app's private storage. Every write creates its parent directories and replaces an existing
 * file. Failures reject with `storageFull` or `missingFile` where that is the cause.
 */
export interface FileService {
  /** Directory URIs have no trailing slash. */
  readonly cacheDirectory: string;
  readonly documentDirectory: string;
  exists(uri: string): Promise<boolean>;
  getSize(uri: string): Promise<number>;
  /** A range that passes the end of the file returns the bytes that exist. */
  readBytes(uri: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array, options?: { append: boolean }): Promise<void>;
  writeBase64(uri: string, base64: string, options?: { append: boolean }): Promise<void>;
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file or a directory tree. A missing URI is not an error. */
  remove(uri: string): Promise<void>;
  /** Direct children. A missing directory has none. */
  list(directoryUri: string): Promise<DirectoryEntry[]>;
}

/** The public Downloads directory. `path` is its sanitized segments below Downloads, name last. */
export interface DownloadsService {
  /** `path` names a file or a directory. */
  exists(path: string[]): Promise<boolean>;
  /** Rejects with `storagePermissionDenied` or `storageFull`. */
  save(sourceUri: string, path: string[], mime: OutputMime): Promise<void>;
}

/** Appends percent-encoded path segments to `directoryUri`. */
export function joinUri(directoryUri: string, ...segments: string[]): string {
  return [directoryUri, ...segments.map(encodeURIComponent)].join('/');
}
