import { clamp, MM_PER_INCH, type Rect, type Size } from '@/domain/geometry';

import { recycleBuffers } from '../../bufferPool';
import { encodeJpeg, type JpegOptions } from '../../jpeg/encodeJpeg';
import { estimateScanBytes } from '../../jpeg/estimateScanBytes';
import type { ScanAnalysis } from '../analysis/analyzeScan';
import type { ColourSource } from './colourSource';
import { shrinkAndInpaint, type WeightedImage } from './inpaint';
import { interpolate, scaleSize, type Range } from './interpolate';
import { encodeMask } from './mask';
import { estimateMaskBytes, getMaskDetail, planMask } from './maskSettings';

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

/** For the first estimate: a layer's size relative to a whole scan of as many pixels. */
const TYPICAL_COMPLEXITY = { paper: 0.17, ink: 0.5, patch: 0.45 };
const JPEG_HEADER_BYTES = 300;

interface JpegPlan extends JpegOptions {
  image: WeightedImage;
  size: Size;
  kind: keyof typeof TYPICAL_COMPLEXITY;
}

interface Measurement {
  detail: number;
  /** Each layer's size at `detail`, relative to its typical size. */
  ratios: number[];
}

/** Encodes one analysed scan at any `detail`, from 0, the legibility floor, to 1. */
export class LayerEncoder {
  private readonly scan: ScanAnalysis;
  /** By mask detail. The mask is the slow layer, and a range of details shares it. */
  private readonly masks = new Map<number, EncodedLayer>();
  /** In order of detail. */
  private readonly measurements: Measurement[] = [];

  constructor(scan: ScanAnalysis) {
    this.scan = scan;
  }

  /** The expected bytes of the layers' data. Each `encode` makes it more accurate. */
  estimateBytes(detail: number): number {
    const typicalSizes = estimateLayerSizes(this.scan, detail);
    const lower = this.measurements.findLast((measurement) => measurement.detail <= detail);
    const upper = this.measurements.find((measurement) => measurement.detail > detail);
    const fraction = lower && upper ? (detail - lower.detail) / (upper.detail - lower.detail) : 0;
    return typicalSizes.reduce((sum, typicalBytes, index) => {
      const lowerRatio = (lower ?? upper)?.ratios[index] ?? 1;
      const upperRatio = upper?.ratios[index] ?? lowerRatio;
      return sum + typicalBytes * interpolate([lowerRatio, upperRatio], fraction);
    }, 0);
  }

  async encode(detail: number): Promise<ScanLayers> {
    const { scan, masks } = this;
    const settings = planMask(scan, detail);
    const mask = masks.get(getMaskDetail(detail)) ?? {
      ...settings.size,
      bytes: encodeMask(scan, settings),
    };
    masks.set(getMaskDetail(detail), mask);
    const jpegs = await Promise.all(planJpegs(scan, detail).map(encodeLayer));

    const typicalSizes = estimateLayerSizes(scan, detail);
    const ratios = [mask, ...jpegs].map(({ bytes }, index) => bytes.length / typicalSizes[index]);
    this.measurements.push({ detail, ratios });
    this.measurements.sort((first, second) => first.detail - second.detail);

    const [paper, ink, ...patches] = jpegs;
    const addBounds = (layer: EncodedLayer, index: number) => ({
      ...layer,
      bounds: normalizeRect(scan.patches[index].rect, scan.coverage),
    });
    return { paper, ink, mask, patches: patches.map(addBounds) };
  }
}

function normalizeRect({ x, y, width, height }: Rect, size: Size): Rect {
  return {
    x: x / size.width,
    y: y / size.height,
    width: width / size.width,
    height: height / size.height,
  };
}

/** The typical bytes of the mask, then of each JPEG. */
function estimateLayerSizes(scan: ScanAnalysis, detail: number): number[] {
  const jpegSizes = planJpegs(scan, detail).map(
    ({ size, quality, kind }) =>
      JPEG_HEADER_BYTES + TYPICAL_COMPLEXITY[kind] * estimateScanBytes(size, quality),
  );
  return [estimateMaskBytes(scan, detail), ...jpegSizes];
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
    return { image, size: scaleSize(image, scale), quality, kind: 'patch' as const };
  });
  return [
    { ...planColours(paper, PAPER_QUALITY), kind: 'paper' },
    { ...planColours(ink, INK_QUALITY), chroma: '4:4:4', kind: 'ink' },
    ...patchPlans,
  ];
}

async function encodeLayer({ image, size, quality, chroma }: JpegPlan): Promise<EncodedLayer> {
  const pixels = shrinkAndInpaint(image, size);
  const bytes = await encodeJpeg(pixels, { quality, chroma });
  recycleBuffers(pixels.data);
  return { ...size, bytes };
}
