import type { CompressGoal } from '@/domain/compressGoal';
import type { ResultNotice } from '@/domain/files';
import type { Size } from '@/domain/geometry';

export interface PdfInput {
  uri: string;
  password?: string;
}

export interface PdfInfo {
  /** In points, as displayed: CropBox and /Rotate applied. */
  pageSizes: Size[];
  isSigned: boolean;
  isEncrypted: boolean;
}

export interface RenderedPage extends Size {
  sizeBytes: number;
}

export interface DocumentJobs {
  /** Fails with passwordRequired, invalidPassword, corruptFile or tooManyPages. */
  inspectPdf: { params: { input: PdfInput }; result: PdfInfo };

  /** Fails with corruptFile if one of the pages is damaged, which `renderPages` would draw blank. */
  verifyPages: { params: { input: PdfInput; pageIndexes: number[] }; result: null };

  /** Writes each page as a baseline JPEG on white, with annotations and form values drawn. */
  renderPages: {
    params: {
      input: PdfInput;
      pages: { pageIndex: number; outputUri: string }[];
      /** The render uses `dpi`, reduced where needed so that no side exceeds `maxSidePx`. */
      dpi: number;
      maxSidePx: number;
      /** 1 to 100. */
      quality: number;
    };
    result: RenderedPage[];
  };

  /** Always writes `outputUri`: a result that fits, or the smallest readable one. */
  compressPdf: {
    params: { input: PdfInput; goal: CompressGoal; outputUri: string };
    result: { sizeBytes: number; pageCount: number; notices: ResultNotice[] };
  };
}
