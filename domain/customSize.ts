import { parseNumber } from './digits';
import { MM_PER_INCH } from './geometry';
import { createLimitDraft, parseLimitDraft, type LimitErrors } from './limitDraft';
import { DEFAULT_DPI, dpiSchema, photoSideSchema, type PhotoSubject } from './photoRule';
import type { PresetValues } from './sizePreset';

export const LENGTH_UNITS = ['px', 'cm', 'mm'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

const UNITS_PER_INCH = { cm: MM_PER_INCH / 10, mm: MM_PER_INCH };

/** A custom size as the user is typing it. A blank `minimum` means none. */
export interface CustomSizeDraft {
  subject: PhotoSubject;
  unit: LengthUnit;
  width: string;
  height: string;
  dpi: string;
  minimum: string;
  maximum: string;
}

export type SideError = 'notANumber' | 'notWhole' | 'outOfRange';

export interface CustomSizeErrors extends LimitErrors {
  width?: SideError;
  height?: SideError;
  dpi?: 'invalid';
}

export const INITIAL_CUSTOM_SIZE: CustomSizeDraft = {
  subject: 'portrait',
  unit: 'px',
  width: '',
  height: '',
  dpi: String(DEFAULT_DPI),
  minimum: '',
  maximum: '',
};

function parseDpi(text: string): number | undefined {
  const parsed = parseNumber(text);
  return parsed.ok ? dpiSchema.safeParse(parsed.value).data : undefined;
}

/** Returns pixels. A printed length is checked at DEFAULT_DPI while the typed DPI is invalid. */
function parseSide(text: string, unit: LengthUnit, dpi = DEFAULT_DPI): number | SideError {
  const parsed = parseNumber(text);
  if (!parsed.ok) return 'notANumber';
  const sidePx =
    unit === 'px' ? parsed.value : Math.round((parsed.value / UNITS_PER_INCH[unit]) * dpi);
  if (!Number.isInteger(sidePx)) return 'notWhole';
  return photoSideSchema.safeParse(sidePx).data ?? 'outOfRange';
}

/** The draft's pixels and DPI, or the error of each of those fields. */
export function parseCustomPixels(draft: CustomSizeDraft) {
  const dpi = parseDpi(draft.dpi);
  const widthPx = parseSide(draft.width, draft.unit, dpi);
  const heightPx = parseSide(draft.height, draft.unit, dpi);
  if (dpi && typeof widthPx === 'number' && typeof heightPx === 'number') {
    return { ok: true, pixels: { widthPx, heightPx, dpi } } as const;
  }
  const errors: CustomSizeErrors = {
    width: typeof widthPx === 'number' ? undefined : widthPx,
    height: typeof heightPx === 'number' ? undefined : heightPx,
    dpi: dpi ? undefined : 'invalid',
  };
  return { ok: false, errors } as const;
}

export function parseCustomSize(
  draft: CustomSizeDraft,
): { ok: true; values: PresetValues } | { ok: false; errors: CustomSizeErrors } {
  const size = parseCustomPixels(draft);
  const minimum = parseNumber(draft.minimum);
  const range = parseLimitDraft({
    ...createLimitDraft(undefined),
    presetKB: undefined,
    maximumText: draft.maximum,
    hasMinimum: minimum.ok ? minimum.value > 0 : minimum.error !== 'empty',
    minimumText: draft.minimum,
  });
  if (size.ok && range.ok) {
    return { ok: true, values: { subject: draft.subject, ...size.pixels, ...range.limit } };
  }
  return { ok: false, errors: { ...size.errors, ...(range.ok ? {} : range.errors) } };
}
