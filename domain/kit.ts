import { z } from 'zod';

import { JPEG_MIME, PDF_MIME } from './files';
import { photoRuleSchema } from './photoRule';

export const MAX_KIT_TITLE_LENGTH = 60;
export const MAX_KIT_NOTE_LENGTH = 1000;
export const MAX_SLOT_LABEL_LENGTH = 60;
export const MAX_PORTAL_STEM_LENGTH = 40;

/** A file name without its extension that every portal accepts. */
export const portalStemSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]+$/)
  .max(MAX_PORTAL_STEM_LENGTH);

const commonRuleFields = {
  limit: photoRuleSchema.shape.limit.refine(({ minKB = 0, maxKB }) => minKB < maxKB, {
    error: 'minKB must be below maxKB',
  }),
  fileName: portalStemSchema,
};

/** What a form requires of one upload. A JPEG's rule is also a PhotoRule. */
export const slotRuleSchema = z.discriminatedUnion('mime', [
  photoRuleSchema.extend({ mime: z.literal(JPEG_MIME), ...commonRuleFields }),
  z.object({ mime: z.literal(PDF_MIME), ...commonRuleFields }),
]);

const slotSchema = z.object({
  id: z.uuid(),
  label: z.string().min(1).max(MAX_SLOT_LABEL_LENGTH),
  rule: slotRuleSchema,
  /** Stays while the file is in Recently deleted, so that a restore fills the slot again. */
  fileId: z.uuid().optional(),
});

export const formKitSchema = z.object({
  id: z.uuid(),
  profileId: z.uuid(),
  title: z.string().min(1),
  /** Attached Library files, which have no rule. */
  fileIds: z.array(z.uuid()),
  note: z.string().max(MAX_KIT_NOTE_LENGTH),
  slots: z.array(slotSchema),
  /** Not an enum, so that a kit outlives the removal of its template. */
  templateId: z.string().optional(),
  createdAt: z.iso.datetime(),
});

export const slotReferenceSchema = z.object({ kitId: z.string(), slotId: z.string() });

export type SlotRule = z.infer<typeof slotRuleSchema>;
export type JpegSlotRule = Extract<SlotRule, { mime: typeof JPEG_MIME }>;
export type Slot = z.infer<typeof slotSchema>;
export type FormKit = z.infer<typeof formKitSchema>;
export type SlotReference = z.infer<typeof slotReferenceSchema>;
