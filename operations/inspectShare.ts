import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { PickedFile, SourceKind } from '@/domain/files';
import type { FileService } from '@/services/files';

import { identifyFile } from './importSource';

export interface AcceptedFile {
  file: PickedFile;
  kind: SourceKind;
  sizeBytes: number;
}

export interface RejectedFile {
  file: PickedFile;
  errorCode: ErrorCode;
}

export interface ShareContents {
  accepted: AcceptedFile[];
  rejected: RejectedFile[];
}

/** Partitions `sharedFiles` by their bytes, in order. A sender's name or MIME type can be wrong. */
export async function inspectShare(
  sharedFiles: PickedFile[],
  files: FileService,
): Promise<ShareContents> {
  const contents: ShareContents = { accepted: [], rejected: [] };
  for (const file of sharedFiles) {
    try {
      const { type, sizeBytes } = await identifyFile(file, files);
      contents.accepted.push({ file, kind: type === 'pdf' ? 'pdf' : 'image', sizeBytes });
    } catch (error) {
      contents.rejected.push({ file, errorCode: getErrorCode(error) });
    }
  }
  return contents;
}
