import {
  type CompressGoal,
  getGoalLimit,
  getPaddingBytes,
  getTargetRange,
  isWithinLimit,
} from '@/domain/compressGoal';
import type { ResultNotice } from '@/domain/files';
import { isInTargetRange } from '@/domain/sizeSearch';

import { assertContentsDecode } from '../document/assertContentsDecode';
import { loadOpenPdf } from '../document/loadPdf';
import { removeSignatures } from '../document/removeSignatures';
import type { JobControl } from '../jobContext';
import { isDocumentSigned, withDocument } from '../pdfium/document';
import { padPdf } from './padPdf';
import { shrinkPdf } from './shrinkPdf';

export interface CompressPdfInput {
  bytes: Uint8Array;
  password?: string;
  goal: CompressGoal;
}

export interface CompressedPdf {
  bytes: Uint8Array;
  pageCount: number;
  notices: ResultNotice[];
}

function meetsGoal(sizeBytes: number, goal: CompressGoal, isSigned: boolean): boolean {
  if (goal.mode === 'level') return false;
  // The margin for a 1,000-byte KB is worth less than a signature.
  return isSigned ? isWithinLimit(sizeBytes, goal.limit) : isInTargetRange(sizeBytes, goal.limit);
}

/** Returns a PDF that meets `goal`, or else the smallest readable one. Throws as `loadPdf` does. */
export function compressPdf(
  { bytes: inputBytes, password, goal }: CompressPdfInput,
  control: JobControl,
): Promise<CompressedPdf> {
  return withDocument(inputBytes, password, async (document) => {
    const { pageCount, isEncrypted } = document;
    const isSigned = isDocumentSigned(document);
    // A portal cannot open a file that needs a password, so such an input is never the result.
    const canKeepInput = !(isEncrypted && password);
    const keptInput: CompressedPdf = {
      bytes: inputBytes,
      pageCount,
      notices: [isSigned ? 'signatureKept' : 'unchanged'],
    };
    if (canKeepInput && meetsGoal(inputBytes.length, goal, isSigned)) return keptInput;

    const pdf = await loadOpenPdf(inputBytes, document);
    assertContentsDecode(pdf);
    removeSignatures(pdf);
    control.reportProgress({ stage: 'compressing', fraction: 0 });
    const { bytes, isRasterized } = await shrinkPdf({ pdf, document }, goal, control);

    const minBytes = goal.mode === 'target' ? getTargetRange(goal.limit).minBytes : 0;
    const isInputBetter = inputBytes.length <= bytes.length && inputBytes.length >= minBytes;
    if (canKeepInput && isInputBetter) return keptInput;

    const paddingBytes = getPaddingBytes(bytes.length, getGoalLimit(goal));
    const needsPadding = paddingBytes > 0;
    const notices: ResultNotice[] = [];
    if (isRasterized) notices.push('pagesRasterized');
    if (needsPadding) notices.push('padded');
    if (isEncrypted) notices.push('passwordRemoved');
    if (isSigned) notices.push('signatureRemoved');
    return {
      bytes: needsPadding ? await padPdf(bytes, bytes.length + paddingBytes) : bytes,
      pageCount,
      notices,
    };
  });
}
