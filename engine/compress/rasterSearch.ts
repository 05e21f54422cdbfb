import { getTargetRange, type SizeLimit } from '@/domain/compressGoal';
import { searchSize } from '@/domain/sizeSearch';

import { type JobControl, scaleControl } from '../jobContext';
import { estimateScanBytes } from '../jpeg/estimateScanBytes';
import {
  type EncodedRaster,
  encodeRaster,
  type Raster,
  type RasterPlan,
  sampleRasterBytes,
  sumBy,
} from './rasterPlan';
import { type RasterSetting, SETTINGS_FOR_MINIMUM } from './rasterSettings';

/** A sample of the rasters calibrates the estimate, so that the first full pass usually fits. */
const MIN_SAMPLE_COUNT = 3;
const RASTERS_PER_SAMPLE = 10;
const CALIBRATION_ROUND_COUNT = 2;
/** The pass count is not known in advance, so each pass takes this part of the progress left. */
const PROGRESS_PER_PASS = 0.7;

type SizeEstimate = (setting: RasterSetting) => number;

function estimateRasterBytes(raster: Raster, { dpi, quality }: RasterSetting): number {
  return estimateScanBytes(raster.getSizePx(dpi), quality);
}

function createEstimate({ rasters, fixedBytes }: RasterPlan, calibration: number): SizeEstimate {
  return (setting) =>
    fixedBytes +
    sumBy(rasters, (raster) =>
      Math.min(raster.currentBytes, calibration * estimateRasterBytes(raster, setting)),
    );
}

/** Spread evenly over the range of current sizes, which follow the amount of detail. */
function selectSample(rasters: Raster[]): Raster[] {
  if (rasters.length <= MIN_SAMPLE_COUNT) return rasters;
  const sampleCount = Math.max(MIN_SAMPLE_COUNT, Math.ceil(rasters.length / RASTERS_PER_SAMPLE));
  const sorted = [...rasters].sort(
    (first, second) => first.currentBytes - second.currentBytes || 0,
  );
  return Array.from(
    { length: sampleCount },
    (_, index) => sorted[Math.floor(((index + 0.5) * sorted.length) / sampleCount)],
  );
}

/** Estimates the file's size at each setting, most accurately near the limit. */
export async function calibrateEstimate(
  plan: RasterPlan,
  limit: SizeLimit,
  settings: RasterSetting[],
  control: JobControl,
): Promise<SizeEstimate> {
  let estimateBytes = createEstimate(plan, 1);
  if (plan.rasters.length === 0) return estimateBytes;

  const sample = selectSample(plan.rasters);
  const { maxBytes } = getTargetRange(limit);
  let previousSetting: RasterSetting | undefined;
  for (let round = 0; round < CALIBRATION_ROUND_COUNT; round++) {
    const setting =
      settings.findLast((candidate) => estimateBytes(candidate) <= maxBytes) ?? settings[0];
    if (setting === previousSetting) break;
    previousSetting = setting;

    let measuredBytes = 0;
    for (const raster of sample) {
      await control.yieldControl();
      measuredBytes += await sampleRasterBytes(raster, setting);
    }
    const expectedBytes = sumBy(sample, (raster) => estimateRasterBytes(raster, setting));
    estimateBytes = createEstimate(plan, measuredBytes / expectedBytes);
  }
  return estimateBytes;
}

/** Encodes every raster with one setting, so pages share the bytes by their content. */
export async function buildWithSetting(
  { rasters, buildPdf }: RasterPlan,
  setting: RasterSetting,
  control: JobControl,
): Promise<Uint8Array> {
  const encodedRasters: (EncodedRaster | null)[] = [];
  for (const [index, raster] of rasters.entries()) {
    control.reportProgress({ stage: 'compressing', fraction: index / rasters.length });
    await control.yieldControl();
    const encoded = await encodeRaster(raster, setting);
    encodedRasters.push(encoded && encoded.jpeg.length < raster.currentBytes ? encoded : null);
  }
  return buildPdf(encodedRasters);
}

/** The best PDF within `limit`, before any padding; if there is none, the smallest readable one. */
export async function searchRasterPlan(
  plan: RasterPlan,
  limit: SizeLimit,
  settings: RasterSetting[],
  control: JobControl,
): Promise<Uint8Array> {
  const estimateBytes = await calibrateEstimate(plan, limit, settings, control);
  let progressStart = 0;
  const { output } = await searchSize({
    limit,
    settings,
    settingsForMinimum: SETTINGS_FOR_MINIMUM,
    estimateBytes,
    async encode(setting) {
      const progressEnd = progressStart + (1 - progressStart) * PROGRESS_PER_PASS;
      const passControl = scaleControl(control, progressStart, progressEnd);
      progressStart = progressEnd;
      const bytes = await buildWithSetting(plan, setting, passControl);
      return { bytes, sizeBytes: bytes.length };
    },
  });
  return output.bytes;
}
