import { z } from 'zod';

import { JPEG_MIME, PDF_MIME } from './files';

export const MAX_PROFILE_NAME_LENGTH = 40;

/** Fixed, so that the default profile keeps its files even if its own record is unreadable. */
export const DEFAULT_PROFILE_ID = '00000000-0000-4000-8000-000000000000';

export const toolIdSchema = z.enum([
  'compress',
  'photo',
  'idCard',
  'scan',
  'merge',
  'split',
  'organize',
  'pageNumbers',
  'imagesToPdf',
  'pdfToJpg',
  'sign',
  'watermark',
  'lock',
  'unlock',
  'qrReader',
  'copyText',
]);

export const profileSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1).max(MAX_PROFILE_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  isDefault: z.boolean(),
  /** The profile's subdirectory in Downloads, unique among profiles. The default has none. */
  directoryName: z.string().min(1).optional(),
});

export const fileRecordSchema = z.object({
  id: z.uuid(),
  profileId: z.uuid(),
  name: z.string().min(1),
  /** Relative to the document directory, whose absolute path Android may change. */
  uri: z.string().min(1),
  mime: z.enum([PDF_MIME, JPEG_MIME]),
  sizeBytes: z.int().nonnegative(),
  pageCount: z.int().positive(),
  width: z.int().positive().optional(),
  height: z.int().positive().optional(),
  cardType: z.string().optional(),
  isLocked: z.boolean().optional(),
  /** Absent for a recovered file. */
  sourceTool: toolIdSchema.optional(),
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().optional(),
});

export const settingsSchema = z.object({
  language: z.enum(['en', 'hi']),
  theme: z.enum(['system', 'light', 'dark']),
  activeProfileId: z.uuid(),
  adFreeUntil: z.iso.datetime().optional(),
});

export type ToolId = z.infer<typeof toolIdSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type FileRecord = z.infer<typeof fileRecordSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings['language'];
