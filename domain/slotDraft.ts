import type { SizeLimit } from './compressGoal';
import { INITIAL_CUSTOM_SIZE, parseCustomPixels, type CustomSizeErrors } from './customSize';
import { parseNumber } from './digits';
import { isSameName } from './fileNames';
import { JPEG_MIME, PDF_MIME, type OutputMime } from './files';
import { portalStemSchema, type Slot, type SlotRule } from './kit';
import { buildPortalStem } from './kitStatus';
import {
  MAX_PHOTO_SIDE_PX,
  MIN_PHOTO_SIDE_PX,
  type PhotoSize,
  type PhotoSubject,
} from './photoRule';

const FALLBACK_STEM = 'upload';
const TYPED_EXTENSION = /\.(jpe?g|pdf)$/i;
const RATIO_DECIMAL_COUNT = 4;

/** A slot as the user is typing it, without its size limit. */
export interface SlotDraft {
  label: string;
  mime: OutputMime;
  subject: PhotoSubject;
  sizeKind: PhotoSize['kind'];
  /** The exact pixels, or the minimum for a ratio. */
  width: string;
  height: string;
  ratioWidth: string;
  ratioHeight: string;
  /** Blank means that the form does not check it. */
  dpi: string;
  /** Blank means a name made from `label`. */
  fileName: string;
}

export interface SlotErrors extends Pick<CustomSizeErrors, 'width' | 'height' | 'dpi'> {
  label?: 'empty';
  ratio?: 'invalid';
  fileName?: 'invalid' | 'taken';
}

type ParsedSlot =
  | { ok: true; label: string; createRule(limit: SizeLimit): SlotRule }
  | { ok: false; errors: SlotErrors };

const EMPTY_DRAFT: SlotDraft = {
  label: '',
  mime: JPEG_MIME,
  subject: 'portrait',
  sizeKind: 'any',
  width: '',
  height: '',
  ratioWidth: '',
  ratioHeight: '',
  dpi: '',
  fileName: '',
};

function createSizeFields(size: PhotoSize): Partial<SlotDraft> {
  switch (size.kind) {
    case 'exact':
      return { width: String(size.width), height: String(size.height) };
    case 'ratio':
      return {
        width: String(size.minWidth),
        height: String(size.minHeight),
        ratioWidth: String(Number(size.aspectRatio.toFixed(RATIO_DECIMAL_COUNT))),
        ratioHeight: '1',
      };
    case 'any':
      return {};
  }
}

export function createSlotDraft(slot?: Slot): SlotDraft {
  if (!slot) return EMPTY_DRAFT;
  const { label, rule } = slot;
  const draft = { ...EMPTY_DRAFT, label, mime: rule.mime, fileName: rule.fileName };
  if (rule.mime === PDF_MIME) return draft;
  const { subject, size, dpi = '' } = rule;
  return { ...draft, subject, sizeKind: size.kind, dpi: String(dpi), ...createSizeFields(size) };
}

/** The file name of a draft whose `fileName` is blank. */
export function suggestFileName({ label }: SlotDraft): string {
  return buildPortalStem(label).toLowerCase() || FALLBACK_STEM;
}

/** Undefined also when a picture of that shape and minimum size would have too long a side. */
function parseAspectRatio(draft: SlotDraft, minWidth: number, minHeight: number) {
  const width = parseNumber(draft.ratioWidth);
  const height = parseNumber(draft.ratioHeight);
  if (!width.ok || !height.ok) return undefined;
  const aspectRatio = width.value / height.value;
  const longSidePx = Math.max(minHeight * aspectRatio, minWidth / aspectRatio);
  return longSidePx <= MAX_PHOTO_SIDE_PX ? aspectRatio : undefined;
}

function parsePixels(draft: SlotDraft): { size?: PhotoSize; dpi?: number; errors?: SlotErrors } {
  const { sizeKind } = draft;
  const hasDpi = draft.dpi.trim() !== '';
  const getSideText = (text: string) => (sizeKind === 'any' ? String(MIN_PHOTO_SIDE_PX) : text);
  const parsed = parseCustomPixels({
    ...INITIAL_CUSTOM_SIZE,
    width: getSideText(draft.width),
    height: getSideText(draft.height),
    dpi: hasDpi ? draft.dpi : INITIAL_CUSTOM_SIZE.dpi,
  });
  if (!parsed.ok) return { errors: parsed.errors };

  const { widthPx, heightPx } = parsed.pixels;
  const dpi = hasDpi ? parsed.pixels.dpi : undefined;
  if (sizeKind === 'any') return { size: { kind: 'any' }, dpi };
  if (sizeKind === 'exact')
    return { size: { kind: 'exact', width: widthPx, height: heightPx }, dpi };
  const aspectRatio = parseAspectRatio(draft, widthPx, heightPx);
  if (!aspectRatio) return { errors: { ratio: 'invalid' } };
  return { size: { kind: 'ratio', aspectRatio, minWidth: widthPx, minHeight: heightPx }, dpi };
}

function findFileNameError(fileName: string, mime: OutputMime, otherSlots: Slot[]) {
  if (!portalStemSchema.safeParse(fileName).success) return 'invalid';
  const isTaken = otherSlots.some(
    ({ rule }) => rule.mime === mime && isSameName(rule.fileName, fileName),
  );
  return isTaken ? 'taken' : undefined;
}

export function parseSlotDraft(draft: SlotDraft, otherSlots: Slot[]): ParsedSlot {
  const { mime, subject } = draft;
  const label = draft.label.trim();
  const typedName = draft.fileName.trim().replace(TYPED_EXTENSION, '');
  const fileName = typedName || suggestFileName(draft);
  const { size, dpi, errors: pixelErrors } = mime === JPEG_MIME ? parsePixels(draft) : {};
  const errors: SlotErrors = {
    ...pixelErrors,
    label: label ? undefined : 'empty',
    // A suggested name that repeats is numbered at export.
    fileName: typedName ? findFileNameError(typedName, mime, otherSlots) : undefined,
  };
  if (Object.values(errors).some(Boolean)) return { ok: false, errors };
  const createRule = (limit: SizeLimit): SlotRule =>
    size
      ? { mime: JPEG_MIME, subject, size, dpi, limit, fileName }
      : { mime: PDF_MIME, limit, fileName };
  return { ok: true, label, createRule };
}
