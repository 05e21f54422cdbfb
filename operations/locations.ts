import { buildFileName } from '@/domain/fileNames';
import type { PickedFile } from '@/domain/files';
import type { FileRecord } from '@/domain/records';
import { createId } from '@/services/createId';
import { joinUri, type FileService } from '@/services/files';

export const LIBRARY_DIRECTORY_NAME = 'library';
export const TRASH_DIRECTORY_NAME = 'trash';
export const DOWNLOADS_DIRECTORY_NAME = 'Form Naap';

export function getJobsDirectory(files: FileService): string {
  return joinUri(files.cacheDirectory, 'jobs');
}

/** Returns an unused directory URI. The first write creates the directory. */
export function createJobDirectoryUri(files: FileService): string {
  return joinUri(getJobsDirectory(files), createId());
}

export function getOutgoingDirectory(files: FileService): string {
  return joinUri(files.cacheDirectory, 'outgoing');
}

/** The `uri` of a new record. The profile id in it tells recovery whose file it is. */
export function buildRecordPath(record: Pick<FileRecord, 'id' | 'profileId' | 'mime'>): string {
  return `${LIBRARY_DIRECTORY_NAME}/${record.profileId}/${buildFileName(record.id, record.mime)}`;
}

export function getRecordUri(files: FileService, record: Pick<FileRecord, 'uri'>): string {
  return `${files.documentDirectory}/${record.uri}`;
}

export function getTrashUri(files: FileService, record: Pick<FileRecord, 'uri'>): string {
  const uri = record.uri.replace(LIBRARY_DIRECTORY_NAME, TRASH_DIRECTORY_NAME);
  return getRecordUri(files, { uri });
}

export function getThumbnailUri(files: FileService, record: Pick<FileRecord, 'id'>): string {
  return joinUri(files.documentDirectory, 'thumbnails', `${record.id}.jpg`);
}

/** A Library file as the input of a tool. */
export function getRecordFile(files: FileService, record: FileRecord): Required<PickedFile> {
  return { uri: getRecordUri(files, record), name: record.name };
}
