import type { PDFDocument } from 'pdf-lib';

import {
  type CompressGoal,
  getFitStatus,
  getTargetRange,
  type SizeLimit,
} from '@/domain/compressGoal';

import { estimateSavedBytes, savePdf } from '../document/savePdf';
import { type JobControl, scaleControl } from '../jobContext';
import { getPageSizes, type PdfiumDocument } from '../pdfium/document';
import { createImagePlan } from './imagePlan';
import { optimizeLosslessly } from './optimizeLosslessly';
import { canRenderAllFonts, createPagePlan } from './pagePlan';
import { listPdfImages } from './pdfImages';
import type { RasterPlan } from './rasterPlan';
import { buildWithSetting, calibrateEstimate, searchRasterPlan } from './rasterSearch';
import { createSearchSettings, LEVEL_SETTINGS } from './rasterSettings';
import { searchScanPlan } from './scanSearch';

/** The points of the job's progress at which the two lossy steps start. */
const IMAGES_PROGRESS = 0.1;
const PAGES_PROGRESS = 0.85;
/** Pages are not rendered when the estimate of their smallest JPEGs is this many limits or more. */
const MAX_ESTIMATE_RATIO = 2;
/** What a file of scans has besides their data, with a colour profile. Rendering would not save it. */
const SCAN_STRUCTURE_BYTES = { file: 5000, page: 500 };

/** One file, as pdf-lib edits it and as PDFium renders it. */
export interface OpenPdf {
  pdf: PDFDocument;
  document: PdfiumDocument;
}

export interface ShrunkPdf {
  bytes: Uint8Array;
  isRasterized: boolean;
}

function isOver(sizeBytes: number, limit: SizeLimit): boolean {
  return getFitStatus(sizeBytes, limit.maxKB).status === 'over';
}

/** Fits the rasters with the scan encoder, or as JPEGs where that declines. */
async function fitPlan(plan: RasterPlan, limit: SizeLimit, control: JobControl) {
  let scanProgress = 0;
  const outcome = await searchScanPlan(plan, limit, {
    ...control,
    reportProgress(progress) {
      scanProgress = progress.fraction;
      control.reportProgress(progress);
    },
  });
  if ('bytes' in outcome) return outcome.bytes;
  return searchRasterPlan(
    plan,
    limit,
    outcome.jpegSettings,
    scaleControl(control, scanProgress, 1),
  );
}

/** The pages as pictures; null if those are over the limit too. */
async function rasterizePages(
  document: PdfiumDocument,
  limit: SizeLimit,
  control: JobControl,
): Promise<Uint8Array | null> {
  const plan = createPagePlan(document);
  if (isOver(plan.fixedBytes, limit)) return null;
  const settings = createSearchSettings();
  const estimateBytes = await calibrateEstimate(plan, limit, settings, control);
  if (isOver(estimateBytes(settings[0]) / MAX_ESTIMATE_RATIO, limit)) return null;
  const bytes = await fitPlan(plan, limit, control);
  return isOver(bytes.length, limit) ? null : bytes;
}

/** Takes the first step that reaches `goal`: lossless, images in place, pages as pictures. */
export async function shrinkPdf(
  { pdf, document }: OpenPdf,
  goal: CompressGoal,
  control: JobControl,
): Promise<ShrunkPdf> {
  await optimizeLosslessly(pdf, control);
  const losslessByteCount = await estimateSavedBytes(pdf);
  const maxBytes = goal.mode === 'target' ? getTargetRange(goal.limit).maxBytes : 0;
  if (losslessByteCount <= maxBytes) {
    const bytes = await savePdf(pdf);
    if (bytes.length <= maxBytes) return { bytes, isRasterized: false };
  }

  const images = await listPdfImages(pdf, getPageSizes(document), control);
  const plan = createImagePlan(pdf, images, losslessByteCount);
  if (goal.mode === 'level') {
    const levelControl = scaleControl(control, IMAGES_PROGRESS, 1);
    const bytes = await buildWithSetting(plan, LEVEL_SETTINGS[goal.level], levelControl);
    return { bytes, isRasterized: false };
  }

  const { limit } = goal;
  const imagesControl = scaleControl(control, IMAGES_PROGRESS, PAGES_PROGRESS);
  const bytes = await fitPlan(plan, limit, imagesControl);

  // Rendering helps only where the bytes outside the images, such as fonts, cause the excess.
  const canRasterize =
    isOver(bytes.length, limit) &&
    !isOver(bytes.length - plan.fixedBytes, limit) &&
    plan.fixedBytes > SCAN_STRUCTURE_BYTES.file + SCAN_STRUCTURE_BYTES.page * document.pageCount &&
    canRenderAllFonts(pdf);
  const rasterizedBytes = canRasterize
    ? await rasterizePages(document, limit, scaleControl(control, PAGES_PROGRESS, 1))
    : null;
  return { bytes: rasterizedBytes ?? bytes, isRasterized: rasterizedBytes !== null };
}
