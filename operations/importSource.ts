import { AppError, throwIfAborted } from '@/domain/errors';
import { buildDatedStem, sanitizeFileStem, splitFileName } from '@/domain/fileNames';
import type { ImageFormat, PickedFile, Source } from '@/domain/files';
import { detectFileType, FILE_TYPE_HEAD_BYTES } from '@/domain/fileType';
import { readImageSize } from '@/domain/imageSize';
import { MAX_INPUT_BYTES, MAX_PIXEL_COUNT } from '@/domain/inputLimits';
import { createId } from '@/services/createId';
import type { FileService } from '@/services/files';

import { createJobUri, type OperationContext } from './context';

/** Reads the size and the type of `file`. Rejects a file that no tool can open. */
export async function identifyFile(file: PickedFile, files: FileService) {
  const sizeBytes = await files.getSize(file.uri);
  if (sizeBytes === 0) throw new AppError('emptyFile', 'sizeBytes is 0');
  if (sizeBytes > MAX_INPUT_BYTES) {
    throw new AppError('inputTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_INPUT_BYTES}`);
  }
  const head = await files.readBytes(file.uri, { offset: 0, length: FILE_TYPE_HEAD_BYTES });
  const type = detectFileType(head);
  if (!type) throw new AppError('unsupportedType', 'file is not a PDF, JPEG, PNG, WebP or HEIC');
  return { type, sizeBytes };
}

/**
 * Validates `file` and copies it into the job directory. A rejection leaves no copy, and `file`
 * is never changed or deleted, so the caller can retry with a `password`.
 */
export async function importSource(
  file: PickedFile,
  context: OperationContext,
  password?: string,
): Promise<Source> {
  const { files } = context.services;
  throwIfAborted(context.signal);
  const { type, sizeBytes } = await identifyFile(file, files);

  const extension = type === 'jpeg' ? 'jpg' : type;
  const uri = createJobUri(context, extension);
  try {
    await files.copy(file.uri, uri);
    const details =
      type === 'pdf'
        ? await inspectPdf(uri, password, context)
        : await inspectImage(uri, type, context);
    throwIfAborted(context.signal);
    const name = getDisplayName(file, type === 'pdf' ? 'Document' : 'Photo', extension);
    return { id: createId(), uri, name, sizeBytes, ...details };
  } catch (error) {
    await files.remove(uri);
    throw error;
  }
}

async function inspectPdf(uri: string, password: string | undefined, context: OperationContext) {
  const { services, signal } = context;
  const info = await services.engine.run('inspectPdf', { input: { uri, password } }, { signal });
  return { kind: 'pdf' as const, ...info, password: info.isEncrypted ? password : undefined };
}

async function inspectImage(uri: string, format: ImageFormat, { services }: OperationContext) {
  const { width, height } = readImageSize(await services.files.readBytes(uri), format);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new AppError('tooManyPixels', `${width} x ${height} exceeds ${MAX_PIXEL_COUNT} pixels`);
  }
  return { kind: 'image' as const, format, width, height };
}

function getDisplayName(file: PickedFile, defaultPrefix: string, defaultExtension: string): string {
  const { stem, extension } = splitFileName(file.name ?? '');
  return `${sanitizeFileStem(stem) || buildDatedStem(defaultPrefix)}.${extension || defaultExtension}`;
}
