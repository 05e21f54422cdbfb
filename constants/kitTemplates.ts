import { z } from 'zod';

import { JPEG_MIME, PDF_MIME } from '@/domain/files';
import { slotRuleSchema } from '@/domain/kit';

import type { OfficialSourceId } from './officialSources';

const TEMPLATE_IDS = [
  'ibps',
  'sbi',
  'ssc',
  'rrb',
  'neet',
  'jeeMain',
  'cuet',
] as const satisfies OfficialSourceId[];

/** `id`, `livePhoto`, `tip` and each `label` are also keys under `kits` in the locales. */
const kitTemplateSchema = z.object({
  /** Names the portal's entry in OFFICIAL_SOURCES. */
  id: z.enum(TEMPLATE_IDS),
  /** The year and month in which the rules were last checked. */
  checkedIn: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  /** Whether the portal takes a live photo as well as an uploaded one, or instead of it. */
  livePhoto: z.enum(['also', 'only']).optional(),
  /** A rule that the app cannot check. */
  tip: z.enum(['blackInk', 'faceShare']).optional(),
  slots: z
    .array(
      z.object({
        label: z.enum([
          'photo',
          'signature',
          'leftThumb',
          'fingers',
          'declaration',
          'certificate',
          'casteCertificate',
        ]),
        rule: slotRuleSchema,
      }),
    )
    .min(1),
});

export type KitTemplate = z.infer<typeof kitTemplateSchema>;
type TemplateSlot = KitTemplate['slots'][number];

const PHOTO = { mime: JPEG_MIME, subject: 'portrait', fileName: 'photo' } as const;
const SIGNATURE = { mime: JPEG_MIME, subject: 'signature', fileName: 'signature' } as const;
const THUMB = { mime: JPEG_MIME, subject: 'thumb', fileName: 'thumb' } as const;
const DECLARATION = { mime: JPEG_MIME, subject: 'declaration', fileName: 'declaration' } as const;
const CERTIFICATE = { mime: PDF_MIME, fileName: 'certificate' } as const;
const ANY_SIZE = { kind: 'any' } as const;

const createRange = (minKB: number, maxKB: number) => ({ minKB, maxKB });
const createBankPixels = (width: number, height: number) =>
  ({ size: { kind: 'exact', width, height }, dpi: 200 }) as const;

const BANK_SLOTS: TemplateSlot[] = [
  { label: 'photo', rule: { ...PHOTO, ...createBankPixels(200, 230), limit: createRange(20, 50) } },
  {
    label: 'signature',
    rule: { ...SIGNATURE, ...createBankPixels(140, 60), limit: createRange(10, 20) },
  },
  {
    label: 'leftThumb',
    rule: { ...THUMB, ...createBankPixels(240, 240), limit: createRange(20, 50) },
  },
  {
    label: 'declaration',
    rule: { ...DECLARATION, ...createBankPixels(800, 400), limit: createRange(50, 100) },
  },
];

const NTA_PHOTO: TemplateSlot = {
  label: 'photo',
  rule: { ...PHOTO, size: ANY_SIZE, limit: createRange(10, 200) },
};
const NTA_SIGNATURE: TemplateSlot = {
  label: 'signature',
  rule: { ...SIGNATURE, size: ANY_SIZE, limit: createRange(10, 100) },
};
const NTA_CERTIFICATE: TemplateSlot = {
  label: 'certificate',
  rule: { ...CERTIFICATE, limit: createRange(50, 300) },
};

export const KIT_TEMPLATES = z.array(kitTemplateSchema).parse([
  {
    id: 'ibps',
    checkedIn: '2026-10',
    livePhoto: 'also',
    tip: 'blackInk',
    slots: [
      ...BANK_SLOTS,
      { label: 'certificate', rule: { ...CERTIFICATE, limit: { maxKB: 500 } } },
    ],
  },
  { id: 'sbi', checkedIn: '2026-10', livePhoto: 'also', tip: 'blackInk', slots: BANK_SLOTS },
  {
    id: 'ssc',
    checkedIn: '2026-10',
    livePhoto: 'only',
    slots: [
      {
        label: 'signature',
        rule: {
          ...SIGNATURE,
          // About 6 × 2 cm. The portal gives no pixels, so the minimum is the app's own.
          size: { kind: 'ratio', aspectRatio: 6 / 2, minWidth: 150, minHeight: 50 },
          limit: createRange(10, 20),
        },
      },
    ],
  },
  {
    id: 'rrb',
    checkedIn: '2026-10',
    livePhoto: 'only',
    slots: [
      {
        label: 'signature',
        rule: {
          ...SIGNATURE,
          // 35 × 20 mm.
          size: { kind: 'ratio', aspectRatio: 35 / 20, minWidth: 140, minHeight: 60 },
          dpi: 100,
          limit: createRange(30, 49),
        },
      },
      { label: 'casteCertificate', rule: { ...CERTIFICATE, limit: { maxKB: 400 } } },
    ],
  },
  {
    id: 'neet',
    checkedIn: '2026-10',
    livePhoto: 'also',
    tip: 'faceShare',
    slots: [
      NTA_PHOTO,
      NTA_SIGNATURE,
      {
        label: 'fingers',
        rule: { ...THUMB, fileName: 'fingers', size: ANY_SIZE, limit: createRange(50, 200) },
      },
      NTA_CERTIFICATE,
    ],
  },
  { id: 'jeeMain', checkedIn: '2026-10', slots: [NTA_PHOTO, NTA_SIGNATURE, NTA_CERTIFICATE] },
  {
    id: 'cuet',
    checkedIn: '2026-10',
    slots: [
      NTA_PHOTO,
      { label: 'signature', rule: { ...SIGNATURE, size: ANY_SIZE, limit: createRange(10, 50) } },
      NTA_CERTIFICATE,
    ],
  },
] satisfies KitTemplate[]);

export function findKitTemplate(templateId: string | undefined): KitTemplate | undefined {
  return KIT_TEMPLATES.find(({ id }) => id === templateId);
}
