import { getUniqueName } from '@/domain/fileNames';
import { PDF_MIME, type OutputMime, type ResultFile } from '@/domain/files';
import type { FileRecord, Profile, ToolId } from '@/domain/records';
import type { Services } from '@/services';
import { createId } from '@/services/createId';
import { fileRecords } from '@/stores/fileRecords';

import type { OperationContext } from './context';
import { getRecordUri, getThumbnailUri, LIBRARY_DIRECTORY_NAME } from './locations';
import { renderPreview } from './renderPreview';

const DOWNLOADS_DIRECTORY_NAME = 'Form Naap';
const THUMBNAIL_SIDE_PX = 240;

/** The path segments of a profile's directory below Downloads. */
export function getDownloadsDirectory({ directoryName }: Profile): string[] {
  return directoryName ? [DOWNLOADS_DIRECTORY_NAME, directoryName] : [DOWNLOADS_DIRECTORY_NAME];
}

/** Compares case-insensitively, as the Downloads file system does. */
export function isNameInLibrary(name: string, records: FileRecord[]): boolean {
  const lowerCaseName = name.toLowerCase();
  return records.some((record) => !record.deletedAt && record.name.toLowerCase() === lowerCaseName);
}

async function writeThumbnail(result: ResultFile, uri: string, context: OperationContext) {
  const options = { pageIndex: 0, maxSidePx: THUMBNAIL_SIDE_PX };
  const preview = await renderPreview(result, options, context);
  await context.services.files.move(preview.uri, uri);
}

/** Writes the Library copy, then its record. A failure leaves neither. */
export async function saveToLibrary(
  result: ResultFile,
  { profile, sourceTool }: { profile: Profile; sourceTool: ToolId },
  context: OperationContext,
): Promise<FileRecord> {
  const { files } = context.services;
  const { records } = fileRecords.useStore.getState();
  const id = createId();
  const record: FileRecord = {
    id,
    profileId: profile.id,
    name: await getUniqueName(result.name, (name) => isNameInLibrary(name, records)),
    uri: `${LIBRARY_DIRECTORY_NAME}/${id}.${result.mime === PDF_MIME ? 'pdf' : 'jpg'}`,
    mime: result.mime,
    sizeBytes: result.sizeBytes,
    pageCount: result.pageCount,
    width: result.width,
    height: result.height,
    cardType: result.cardType,
    isLocked: result.password ? true : undefined,
    sourceTool,
    createdAt: new Date().toISOString(),
  };
  const recordUri = getRecordUri(files, record);
  const thumbnailUri = getThumbnailUri(files, record);
  try {
    await files.copy(result.uri, recordUri);
    // A row without a thumbnail shows an icon, so a failed render does not fail the save.
    if (!record.isLocked)
      await writeThumbnail(result, thumbnailUri, context).catch(() => undefined);
    await fileRecords.put(record);
  } catch (error) {
    await Promise.allSettled([files.remove(recordUri), files.remove(thumbnailUri)]);
    throw error;
  }
  return record;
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
