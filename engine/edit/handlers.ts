import type { JobHandlers } from '../jobContext';
import type { EditJobs } from '../protocol/editJobs';
import { assemblePdf } from './assemble/assemblePdf';
import { extractText } from './extractText';
import { lockPdf, unlockPdf } from './passwords';
import { stampImages, stampPageNumbers } from './stamp/stampPdf';

export const editHandlers: JobHandlers<keyof EditJobs> = {
  assemblePdf,
  stampImages,
  stampPageNumbers,
  lockPdf,
  unlockPdf,
  extractText,
};
