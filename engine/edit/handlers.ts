import { savePdf } from '../document/savePdf';
import { encryptPdf } from '../encryption/encryptPdf';
import type { JobHandlers } from '../jobContext';
import type { EditJobs } from '../protocol/editJobs';
import { assemblePdf } from './assemble/assemblePdf';
import { extractText } from './extractText';
import { rewritePdf } from './rewritePdf';
import { stampImages, stampPageNumbers } from './stamp/stampPdf';

export const editHandlers: JobHandlers<keyof EditJobs> = {
  assemblePdf,
  stampImages,
  stampPageNumbers,
  lockPdf: (params, context) =>
    rewritePdf(params, context, (pdf) => encryptPdf(pdf, params.password)),
  unlockPdf: (params, context) => rewritePdf(params, context, savePdf),
  extractText,
};
