import type { PickedFile } from '@/domain/files';
import type { FileRecord } from '@/domain/records';
import { createId } from '@/services/createId';
import { joinUri, type FileService } from '@/services/files';

export const LIBRARY_DIRECTORY_NAME = 'library';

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

export function getRecordUri(files: FileService, record: Pick<FileRecord, 'uri'>): string {
  return `${files.documentDirectory}/${record.uri}`;
}

export function getThumbnailUri(files: FileService, record: Pick<FileRecord, 'id'>): string {
  return joinUri(files.documentDirectory, 'thumbnails', `${record.id}.jpg`);
}

/** A Library file as the input of a tool. */
export function getRecordFile(files: FileService, record: FileRecord): Required<PickedFile> {
  return { uri: getRecordUri(files, record), name: record.name };
}
