import type { CompressLevel } from '@/domain/compressGoal';
import { clamp } from '@/domain/geometry';

export interface RasterSetting {
  dpi: number;
  /** JPEG quality, 1 to 100. */
  quality: number;
  isFlat?: boolean;
}

export const LEVEL_SETTINGS: Record<CompressLevel, RasterSetting> = {
  low: { dpi: 200, quality: 75 },
  medium: { dpi: 150, quality: 60 },
  high: { dpi: 100, quality: 45 },
};

/** Body text is readable in a JPEG of this resolution. */
const BODY_TEXT_DPI = 150;
const TOP_SETTING: RasterSetting = { dpi: 300, quality: 95 };

/**
 * The path of the search, from the smallest readable result to top quality. Print stays readable
 * longer at a low quality than at a low resolution, so the resolution rises first, to `textDpi`.
 */
function createSearchPath(textDpi: number): RasterSetting[] {
  return [
    { dpi: 72, quality: 30 },
    { dpi: 110, quality: 32 },
    { dpi: textDpi, quality: 40 },
    { dpi: textDpi, quality: 70 },
    { dpi: Math.max(textDpi, 200), quality: 75 },
    { dpi: TOP_SETTING.dpi, quality: 85 },
    TOP_SETTING,
  ];
}

/** Keeps neighbouring settings closer in size than the width of the search's target range. */
const STEPS_PER_SEGMENT = 20;

function interpolateSegment(start: RasterSetting, end: RasterSetting): RasterSetting[] {
  const stepCount = start.dpi === end.dpi ? end.quality - start.quality : STEPS_PER_SEGMENT;
  return Array.from({ length: stepCount }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    return {
      ...end,
      dpi: start.dpi + (end.dpi - start.dpi) * fraction,
      quality: Math.round(start.quality + (end.quality - start.quality) * fraction),
    };
  });
}

function interpolatePath(path: RasterSetting[]): RasterSetting[] {
  return path.flatMap((setting, index) =>
    index === 0 ? [setting] : interpolateSegment(path[index - 1], setting),
  );
}

/** `smallPrintDpi` is the resolution that the file's smallest print needs, where that is known. */
export function createSearchSettings(smallPrintDpi = 0): RasterSetting[] {
  return interpolatePath(createSearchPath(clamp(smallPrintDpi, BODY_TEXT_DPI, TOP_SETTING.dpi)));
}

/** For print whose strokes are about one pixel wide, which needs every pixel and frequency. */
export const FINE_PRINT_SETTINGS = interpolatePath(
  [
    { dpi: 110, quality: 12 },
    { dpi: 200, quality: 14 },
    { dpi: TOP_SETTING.dpi, quality: 18 },
    { dpi: TOP_SETTING.dpi, quality: 90 },
  ].map((setting) => ({ ...setting, isFlat: true })),
);

export const SETTINGS_FOR_MINIMUM = interpolateSegment(TOP_SETTING, {
  ...TOP_SETTING,
  quality: 100,
});
