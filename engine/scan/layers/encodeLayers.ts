import { clamp, MM_PER_INCH, type Rect, type Size } from '@/domain/geometry';

import { encodeJpeg, type JpegOptions } from '../../jpeg/encodeJpeg';
import { estimateScanBytes } from '../../jpeg/estimateScanBytes';
import type { ScanAnalysis } from '../analysis/analyzeScan';
import type { ColourSource } from './colourSource';
import { shrinkAndInpaint, type WeightedImage } from './inpaint';
import { interpolate, scaleSize, type Range } from './interpolate';
import { encodeMask } from './mask';
import { getMaskDetail, planMask } from './maskSettings';

export interface EncodedLayer extends Size {
  bytes: Uint8Array;
}

export interface EncodedPatch extends EncodedLayer {
  /** In fractions of the whole image. */
  bounds: Rect;
}

/** A scan as mixed raster content. The mask is JBIG2, and the other layers are JPEG. */
export interface ScanLayers {
  paper: EncodedLayer;
  patches: EncodedPatch[];
  ink: EncodedLayer;
  mask: EncodedLayer;
}

const MAX_PATCH_DPI = 250;
/** A patch starts at PATCH_DPI_FACTOR / √(short side in mm): a line of text needs more than a face. */
const PATCH_DPI_FACTOR = 420;
const MIN_PATCH_DPI_RANGE: Range = [72, 150];
/** Patches gain the most from the first bytes above the floor. */
const PATCH_DETAIL_EXPONENT = 0.7;
const PATCH_QUALITY: Range = [40, 85];
const PAPER_QUALITY: Range = [60, 92];
const INK_QUALITY: Range = [50, 85];

/** Typical sizes, for the estimate. */
const JPEG_HEADER_BYTES = 320;
const MASK_DPI_EXPONENT = 1.25;

interface JpegPlan extends JpegOptions {
  image: WeightedImage;
  size: Size;
}

/** Encodes one analysed scan at any `detail`, from 0, the legibility floor, to 1. */
export function createLayerEncoder(scan: ScanAnalysis) {
  const masks = new Map<number, EncodedLayer>();
  return async (detail: number): Promise<ScanLayers> => {
    const settings = planMask(scan, detail);
    const mask = masks.get(getMaskDetail(detail)) ?? {
      ...settings.size,
      bytes: encodeMask(scan, settings),
    };
    masks.set(getMaskDetail(detail), mask);
    const [paper, ink, ...patches] = await Promise.all(planJpegs(scan, detail).map(encodeLayer));
    const { width, height } = scan.coverage;
    const addBounds = (layer: EncodedLayer, index: number): EncodedPatch => {
      const { rect } = scan.patches[index];
      const origin = { x: rect.x / width, y: rect.y / height };
      return {
        ...layer,
        bounds: { ...origin, width: rect.width / width, height: rect.height / height },
      };
    };
    return { paper, ink, mask, patches: patches.map(addBounds) };
  };
}

/** The expected bytes of the layers at `detail`, extrapolated from their sizes at detail 0. */
export function estimateLayerBytes(scan: ScanAnalysis, floor: ScanLayers, detail: number): number {
  const floorJpegs = [floor.paper, floor.ink, ...floor.patches];
  const floorPlans = planJpegs(scan, 0);
  const maskScale = planMask(scan, detail).size.width / floor.mask.width;
  return planJpegs(scan, detail).reduce(
    (sum, plan, index) => {
      const floorPlan = floorPlans[index];
      const scale =
        estimateScanBytes(plan.size, plan.quality) /
        estimateScanBytes(floorPlan.size, floorPlan.quality);
      const dataBytes = Math.max(0, floorJpegs[index].bytes.length - JPEG_HEADER_BYTES);
      return sum + JPEG_HEADER_BYTES + dataBytes * scale;
    },
    floor.mask.bytes.length * maskScale ** MASK_DPI_EXPONENT,
  );
}

/** The paper, the ink, then each patch. */
function planJpegs({ paper, ink, patches, dpi }: ScanAnalysis, detail: number): JpegPlan[] {
  const planColours = ({ pyramid, maxDivisor }: ColourSource, quality: Range) => {
    const divisor = interpolate([maxDivisor, 1], detail);
    return {
      image: pyramid[Math.floor(Math.log2(divisor))],
      size: scaleSize(pyramid[0], 1 / divisor),
      quality: Math.round(interpolate(quality, detail ** 2)),
    };
  };
  const patchDetail = detail ** PATCH_DETAIL_EXPONENT;
  const patchPlans = patches.map(({ image }) => {
    const shortSideMm = (Math.min(image.width, image.height) / dpi) * MM_PER_INCH;
    const minDpi = clamp(PATCH_DPI_FACTOR / Math.sqrt(shortSideMm), ...MIN_PATCH_DPI_RANGE);
    const scale = Math.min(1, interpolate([minDpi, MAX_PATCH_DPI], patchDetail) / dpi);
    const quality = Math.round(interpolate(PATCH_QUALITY, patchDetail));
    return { image, size: scaleSize(image, scale), quality };
  });
  return [
    planColours(paper, PAPER_QUALITY),
    { ...planColours(ink, INK_QUALITY), chroma: '4:4:4' },
    ...patchPlans,
  ];
}

async function encodeLayer({ image, size, ...options }: JpegPlan): Promise<EncodedLayer> {
  return { ...size, bytes: await encodeJpeg(shrinkAndInpaint(image, size), options) };
}
