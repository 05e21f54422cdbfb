import { getErrorCode } from '@/domain/errors';
import type { PickedFile, Source } from '@/domain/files';
import { createScanDraft, type ScanDraft, type ScanDraftKey } from '@/domain/scanDraft';
import { listPageSources, type SourcePage } from '@/domain/sourcePages';
import { joinUri, type FileService } from '@/services/files';
import { scanDrafts } from '@/stores/scanDrafts';

import { startItem, type OperationContext } from './context';
import { importSource } from './importSource';
import { withStorageLock } from './storageLock';

const DRAFTS_DIRECTORY_NAME = 'scanDrafts';
const PARTIAL_FILE_NAME = 'partial';

/** The URI of the drafts directory, of one draft's directory, or of one source in a draft. */
export function getScanDraftUri(files: FileService, ...ids: string[]): string {
  return joinUri(files.documentDirectory, DRAFTS_DIRECTORY_NAME, ...ids);
}

export function removeScanDraft(key: ScanDraftKey, files: FileService): Promise<void> {
  return withStorageLock(async () => {
    await scanDrafts.remove(key);
    await files.remove(getScanDraftUri(files, key.id));
  });
}

/**
 * Copies new sources, writes the record, then removes unused sources, so that an interruption
 * leaves a complete draft. Without `pages` it removes the draft.
 */
export function saveScanDraft(key: ScanDraftKey, pages: SourcePage[], files: FileService) {
  if (pages.length === 0) return removeScanDraft(key, files);
  return withStorageLock(async () => {
    const sources = listPageSources(pages);
    const entries = await files.list(getScanDraftUri(files, key.id));
    const partialUri = getScanDraftUri(files, key.id, PARTIAL_FILE_NAME);
    for (const source of sources) {
      if (entries.some(({ name }) => name === source.id)) continue;
      await files.copy(source.uri, partialUri);
      await files.move(partialUri, getScanDraftUri(files, key.id, source.id));
    }
    await scanDrafts.put(createScanDraft(key, pages));
    for (const { name, uri } of entries) {
      if (!sources.some(({ id }) => id === name)) await files.remove(uri);
    }
  });
}

/**
 * Imports the sources of `draft` under their stored ids. It leaves out a missing file, and a
 * protected PDF for which `openProtected` resolves to undefined. Any other failure rejects.
 */
export async function openScanDraft(
  draft: ScanDraft,
  openProtected: (file: PickedFile, context: OperationContext) => Promise<Source | undefined>,
  context: OperationContext,
): Promise<Source[]> {
  const sources: Source[] = [];
  for (const [index, { id, name }] of draft.sources.entries()) {
    startItem(context, { unit: 'file', number: index + 1, count: draft.sources.length });
    const file = { uri: getScanDraftUri(context.services.files, draft.id, id), name };
    const source = await importSource(file, context).catch((error: unknown) => {
      if (getErrorCode(error) === 'passwordRequired') return openProtected(file, context);
      if (getErrorCode(error) === 'missingFile') return undefined;
      throw error;
    });
    if (source) sources.push({ ...source, id });
  }
  return sources;
}

/** Removes each draft directory that has no record. Requires the storage lock. */
export async function removeOrphanScanDrafts(files: FileService): Promise<void> {
  const keys = await scanDrafts.listIds();
  for (const { name, uri } of await files.list(getScanDraftUri(files))) {
    if (!keys.some(({ id }) => id === name)) await files.remove(uri);
  }
}
