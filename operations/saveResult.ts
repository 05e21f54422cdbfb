import { getUniqueName } from '@/domain/fileNames';
import type { OutputMime, ResultFile, Source } from '@/domain/files';
import type { FileRecord, Profile, ToolId } from '@/domain/records';
import type { Services } from '@/services';
import { createId } from '@/services/createId';
import { fileRecords } from '@/stores/fileRecords';

import { createJobUri, type OperationContext } from './context';
import { getUniqueLibraryName } from './libraryFiles';
import {
  buildRecordPath,
  DOWNLOADS_DIRECTORY_NAME,
  getRecordUri,
  getThumbnailUri,
} from './locations';
import { renderPreview } from './renderPreview';
import { withStorageLock } from './storageLock';

const THUMBNAIL_SIDE_PX = 240;

interface SaveOptions {
  profile: Profile;
  sourceTool: ToolId;
}

/** The path segments of a profile's directory below Downloads. */
export function getDownloadsDirectory({ directoryName }: Profile): string[] {
  return directoryName ? [DOWNLOADS_DIRECTORY_NAME, directoryName] : [DOWNLOADS_DIRECTORY_NAME];
}

/** A row without a thumbnail shows an icon, so a failure here is not an error. */
export async function writeThumbnail(
  file: Source | ResultFile,
  record: Pick<FileRecord, 'id'>,
  context: OperationContext,
): Promise<void> {
  const { files } = context.services;
  await renderPreview(file, { pageIndex: 0, maxSidePx: THUMBNAIL_SIDE_PX }, context)
    .then((preview) => files.move(preview.uri, getThumbnailUri(files, record)))
    .catch(() => undefined);
}

async function createRecord(result: ResultFile, { profile, sourceTool }: SaveOptions) {
  const identity = { id: createId(), profileId: profile.id, mime: result.mime };
  return {
    ...identity,
    name: await getUniqueLibraryName(result.name, identity),
    uri: buildRecordPath(identity),
    sizeBytes: result.sizeBytes,
    pageCount: result.pageCount,
    width: result.width,
    height: result.height,
    cardType: result.cardType,
    isLocked: result.password ? true : undefined,
    sourceTool,
    createdAt: new Date().toISOString(),
  } satisfies FileRecord;
}

/** Writes the Library copy, then its record. A failure leaves neither. */
export function saveToLibrary(
  result: ResultFile,
  options: SaveOptions,
  context: OperationContext,
): Promise<FileRecord> {
  const { files } = context.services;
  return withStorageLock(async () => {
    const record = await createRecord(result, options);
    const recordUri = getRecordUri(files, record);
    // A copy can be interrupted midway and a move cannot, so a Library file is always complete.
    const temporaryUri = createJobUri(context, 'tmp');
    try {
      await files.copy(result.uri, temporaryUri);
      await files.move(temporaryUri, recordUri);
      if (!record.isLocked) await writeThumbnail(result, record, context);
      await fileRecords.put(record);
    } catch (error) {
      const uris = [temporaryUri, recordUri, getThumbnailUri(files, record)];
      await Promise.allSettled(uris.map((uri) => files.remove(uri)));
      throw error;
    }
    return record;
  });
}

/** Copies a file into `directory` below Downloads and returns its name there. Never overwrites. */
export async function saveToDownloads(
  file: { uri: string; name: string; mime: OutputMime },
  directory: string[],
  { downloads }: Services,
): Promise<string> {
  const name = await getUniqueName(file.name, (candidate) =>
    downloads.exists([...directory, candidate]),
  );
  await downloads.save(file.uri, [...directory, name], file.mime);
  return name;
}
