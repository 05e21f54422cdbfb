import { t } from 'i18next';
import { z } from 'zod';

import { getErrorCode, throwIfAborted } from '@/domain/errors';
import { buildDatedStem, buildFileName, splitFileName } from '@/domain/fileNames';
import { JPEG_MIME, PDF_MIME } from '@/domain/files';
import type { FileRecord } from '@/domain/records';
import { joinUri, type DirectoryEntry } from '@/services/files';
import { fileRecords } from '@/stores/fileRecords';

import type { OperationContext } from './context';
import { importSource } from './importSource';
import { getUniqueLibraryName } from './libraryFiles';
import { buildRecordPath, LIBRARY_DIRECTORY_NAME, TRASH_DIRECTORY_NAME } from './locations';
import { recoverProfile } from './profiles';
import { writeThumbnail } from './saveResult';
import { withStorageLock } from './storageLock';

type FileContent = Pick<FileRecord, 'pageCount' | 'width' | 'height' | 'isLocked'>;

interface Orphan extends DirectoryEntry {
  id: string;
  profileId: string;
  isInTrash: boolean;
}

const isId = (text: string) => z.uuid().safeParse(text).success;

/** Also writes the thumbnail. The page count of a file that does not open is unknown, and set to 1. */
async function inspectOrphan(orphan: Orphan, context: OperationContext): Promise<FileContent> {
  try {
    const source = await importSource({ uri: orphan.uri }, context);
    await writeThumbnail(source, orphan, context);
    return source.kind === 'pdf'
      ? { pageCount: source.pageSizes.length }
      : { pageCount: 1, width: source.width, height: source.height };
  } catch (error) {
    throwIfAborted(context.signal);
    return { pageCount: 1, isLocked: getErrorCode(error) === 'passwordRequired' || undefined };
  }
}

async function recoverFile(orphan: Orphan, context: OperationContext): Promise<void> {
  const { id, profileId } = orphan;
  await recoverProfile(profileId, context.services.downloads);
  const mime = orphan.name.endsWith('.pdf') ? PDF_MIME : JPEG_MIME;
  const savedAt = new Date(orphan.modifiedAtMs);
  const name = buildFileName(buildDatedStem(t('library.recoveredName'), savedAt), mime);
  await fileRecords.put({
    id,
    profileId,
    name: await getUniqueLibraryName(name, { id, profileId }),
    uri: buildRecordPath({ id, profileId, mime }),
    mime,
    sizeBytes: await context.services.files.getSize(orphan.uri),
    ...(await inspectOrphan(orphan, context)),
    createdAt: savedAt.toISOString(),
    deletedAt: orphan.isInTrash ? new Date().toISOString() : undefined,
  });
}

async function recoverDirectory(
  directory: DirectoryEntry,
  { knownIds, isInTrash }: { knownIds: Set<string>; isInTrash: boolean },
  context: OperationContext,
): Promise<void> {
  const { files } = context.services;
  const entries = await files.list(directory.uri);
  if (entries.length === 0) return files.remove(directory.uri);
  const candidates = entries
    .map((entry) => ({ ...entry, id: splitFileName(entry.name).stem }))
    .filter(({ id }) => !knownIds.has(id) && isId(id));
  if (candidates.length === 0) return;
  // `knownIds` lacks the files that were saved or moved after it was read.
  const currentIds = new Set((await fileRecords.listIds()).map(({ id }) => id));
  for (const candidate of candidates.filter(({ id }) => !currentIds.has(id))) {
    await recoverFile({ ...candidate, profileId: directory.name, isInTrash }, context);
  }
}

/** Writes a record for each file without one: its save was interrupted, or its record quarantined. */
export async function recoverFiles(context: OperationContext): Promise<void> {
  const { files } = context.services;
  const knownIds = new Set((await fileRecords.listIds()).map(({ id }) => id));
  for (const rootName of [LIBRARY_DIRECTORY_NAME, TRASH_DIRECTORY_NAME]) {
    const isInTrash = rootName === TRASH_DIRECTORY_NAME;
    const directories = await files.list(joinUri(files.documentDirectory, rootName));
    for (const directory of directories.filter(({ name }) => isId(name))) {
      // A listing is synchronous on Android, so touches and rendering need a turn in between.
      await new Promise((resolve) => setTimeout(resolve));
      throwIfAborted(context.signal);
      await withStorageLock(() => recoverDirectory(directory, { knownIds, isInTrash }, context));
    }
  }
}
