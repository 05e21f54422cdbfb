import { AppError, getErrorCode } from '@/domain/errors';
import { JPEG_MIME, PDF_MIME } from '@/domain/files';
import { getUprightSize, isPlainJpeg, readJpegHeader } from '@/domain/jpegHeader';
import type { FileRecord } from '@/domain/records';
import type { FileFacts } from '@/domain/slotCheck';
import type { Services } from '@/services';
import { useInspectionStore } from '@/stores/inspections';

import { identifyFile } from '../importSource';
import { getRecordUri } from '../locations';

const pendingFileIds = new Set<string>();

async function readPdfProtection(uri: string, { engine }: Services) {
  try {
    const { isSigned } = await engine.run('inspectPdf', { input: { uri } });
    return { needsPassword: false, isSigned };
  } catch (error) {
    if (getErrorCode(error) !== 'passwordRequired') throw error;
    return { needsPassword: true, isSigned: false };
  }
}

/** Reads the facts of a JPEG or a PDF from its bytes, never from its name or its record. */
export async function readFileFacts(uri: string, services: Services): Promise<FileFacts> {
  const { type, sizeBytes } = await identifyFile({ uri }, services.files);
  if (type === 'pdf')
    return { mime: PDF_MIME, sizeBytes, ...(await readPdfProtection(uri, services)) };
  if (type !== 'jpeg') throw new AppError('unsupportedType', `type ${type} is not jpeg or pdf`);
  const header = readJpegHeader(await services.files.readBytes(uri));
  const { dpi } = header;
  return {
    mime: JPEG_MIME,
    sizeBytes,
    ...getUprightSize(header),
    dpi,
    isPlain: isPlainJpeg(header),
  };
}

/** Stores the inspection of a Library file. Reads the file again only after a failure. */
export async function inspectRecord(record: FileRecord, services: Services): Promise<void> {
  const stored = useInspectionStore.getState()[record.id];
  if (pendingFileIds.has(record.id) || (stored && 'facts' in stored)) return;
  pendingFileIds.add(record.id);
  useInspectionStore.setState({ [record.id]: undefined });
  const inspection = await readFileFacts(getRecordUri(services.files, record), services).then(
    (facts) => ({ facts }),
    (error: unknown) => ({ errorCode: getErrorCode(error) }),
  );
  pendingFileIds.delete(record.id);
  useInspectionStore.setState({ [record.id]: inspection });
}
