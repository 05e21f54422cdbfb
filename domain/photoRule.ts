import { z } from 'zod';

export const MIN_PHOTO_SIDE_PX = 50;
export const MAX_PHOTO_SIDE_PX = 4000;
export const MIN_DPI = 50;
export const MAX_DPI = 1200;
export const DEFAULT_DPI = 300;

export const PHOTO_SUBJECTS = ['portrait', 'signature', 'thumb', 'declaration', 'other'] as const;

export const photoSideSchema = z.int().min(MIN_PHOTO_SIDE_PX).max(MAX_PHOTO_SIDE_PX);
export const dpiSchema = z.int().min(MIN_DPI).max(MAX_DPI);

/** In pixels. */
const photoSizeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('exact'), width: photoSideSchema, height: photoSideSchema }),
  z.object({
    kind: z.literal('ratio'),
    /** Width divided by height. */
    aspectRatio: z.number().positive(),
    minWidth: photoSideSchema,
    minHeight: photoSideSchema,
  }),
  z.object({ kind: z.literal('any') }),
]);

/** What a form requires of one JPEG. */
export const photoRuleSchema = z.object({
  subject: z.enum(PHOTO_SUBJECTS),
  size: photoSizeSchema,
  limit: z.object({ maxKB: z.number().positive(), minKB: z.number().nonnegative().optional() }),
  /** Defaults to DEFAULT_DPI. */
  dpi: dpiSchema.optional(),
  /** The result's name, with or without its extension. */
  fileName: z.string().optional(),
});

export type PhotoRule = z.infer<typeof photoRuleSchema>;
export type PhotoSize = PhotoRule['size'];
export type PhotoSubject = PhotoRule['subject'];

const INK_SUBJECTS = ['signature', 'thumb', 'declaration'] as const;

/** A subject that is ink on paper, which the clean-up applies to. */
export type InkSubject = (typeof INK_SUBJECTS)[number];

export function isInkSubject(subject: PhotoSubject): subject is InkSubject {
  return INK_SUBJECTS.some((inkSubject) => inkSubject === subject);
}

/** Width divided by height, or undefined when `size` allows any shape. */
export function getAspectRatio(size: PhotoSize): number | undefined {
  if (size.kind === 'exact') return size.width / size.height;
  return size.kind === 'ratio' ? size.aspectRatio : undefined;
}
