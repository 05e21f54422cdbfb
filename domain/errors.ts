export const ERROR_CODES = [
  'passwordRequired',
  'invalidPassword',
  'emptyFile',
  'corruptFile',
  'missingFile',
  'unsupportedType',
  'imageRequired',
  'pdfRequired',
  'heicUnsupported',
  'inputTooLarge',
  'inputsTooLarge',
  'tooManyPages',
  'tooManyPixels',
  'tooManyFiles',
  'storageFull',
  'cameraPermissionDenied',
  'storagePermissionDenied',
  'cameraUnavailable',
  'restartRequired',
  'scannerUnavailable',
  'barcodeScannerUnavailable',
  'ocrFailed',
  'noAppForLink',
  'engineTimeout',
  'engineCrashed',
  'webViewOutdated',
  'cancelled',
  'unexpected',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. The UI translates `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: { readonly aborted: boolean }): void {
  if (signal.aborted) throw new AppError('cancelled', 'signal is aborted');
}
