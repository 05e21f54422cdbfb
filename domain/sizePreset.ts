import { z } from 'zod';

import {
  DEFAULT_DPI,
  dpiSchema,
  PHOTO_SUBJECTS,
  photoSideSchema,
  type PhotoRule,
} from './photoRule';

export const MAX_PRESET_LABEL_LENGTH = 30;

export const sizePresetSchema = z.object({
  id: z.string().min(1),
  label: z.string().min(1).max(MAX_PRESET_LABEL_LENGTH),
  widthPx: photoSideSchema,
  heightPx: photoSideSchema,
  minKB: z.number().positive().optional(),
  maxKB: z.number().positive(),
  dpi: dpiSchema,
  subject: z.enum(PHOTO_SUBJECTS),
  builtIn: z.boolean(),
});

export type SizePreset = z.infer<typeof sizePresetSchema>;

/** What a preset prescribes. */
export type PresetValues = Omit<SizePreset, 'id' | 'label' | 'builtIn'>;

/** By id. The UI translates an id into its label. */
export const BUILT_IN_PRESETS = {
  passport: { widthPx: 413, heightPx: 531, maxKB: 50, dpi: DEFAULT_DPI, subject: 'portrait' },
  square: { widthPx: 600, heightPx: 600, maxKB: 50, dpi: DEFAULT_DPI, subject: 'portrait' },
  signature: { widthPx: 400, heightPx: 200, maxKB: 30, dpi: DEFAULT_DPI, subject: 'signature' },
} satisfies Record<string, PresetValues>;

export function getPresetRule(preset: PresetValues): PhotoRule {
  const { widthPx, heightPx, minKB, maxKB, dpi, subject } = preset;
  const size = { kind: 'exact', width: widthPx, height: heightPx } as const;
  return { subject, size, limit: { maxKB, minKB }, dpi };
}
