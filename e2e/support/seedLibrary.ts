import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { JPEG_MIME, PDF_MIME } from '@/domain/files';
import { DEFAULT_PROFILE_ID, type FileRecord, type Profile } from '@/domain/records';
import { buildRecordPath } from '@/operations/locations';

import type { InputFile, Phone } from './Phone';

export interface LibraryFile extends InputFile {
  /** A picture of the first page of a PDF. */
  cover?: InputFile;
  overrides?: Partial<FileRecord>;
}

export function getTimeAgo({ days = 0, minutes = 0 }): string {
  return new Date(Date.now() - (days * 24 * 60 + minutes) * 60_000).toISOString();
}

/** Profiles are created a minute apart, in the order of `index`. */
export function buildProfile(name: string, index = 0): Profile {
  const createdAt = getTimeAgo({ days: 1, minutes: -index });
  return { id: randomUUID(), name, createdAt, isDefault: false, directoryName: name };
}

/** For the `records` option of `openApp`. */
export function keyProfiles(profiles: Profile[]): Record<string, Profile> {
  return Object.fromEntries(profiles.map((profile) => [`profile:${profile.id}`, profile]));
}

async function buildRecord({ name, bytes, overrides }: LibraryFile): Promise<FileRecord> {
  const mime = name.endsWith('.pdf') ? PDF_MIME : JPEG_MIME;
  const size = mime === JPEG_MIME ? await sharp(bytes).metadata() : undefined;
  const profileId = overrides?.profileId ?? DEFAULT_PROFILE_ID;
  const identity = { id: randomUUID(), profileId, mime } as const;
  return {
    ...identity,
    name,
    uri: buildRecordPath(identity),
    sizeBytes: bytes.length,
    pageCount: 1,
    width: size?.width,
    height: size?.height,
    createdAt: getTimeAgo({}),
    ...overrides,
  };
}

function writeRecord(page: Page, record: FileRecord): Promise<void> {
  return page.evaluate(
    (data) =>
      localStorage.setItem(
        `file:${data.profileId}:${data.id}`,
        JSON.stringify({ version: 1, data }),
      ),
    record,
  );
}

/** Stores `files` as saved files, and restarts the open app to load them. */
export async function seedLibrary(page: Page, phone: Phone, files: LibraryFile[]): Promise<void> {
  for (const file of files) {
    const record = await buildRecord(file);
    // The running app's maintenance would recover a file without a record, and remove a deleted
    // record without a file.
    await writeRecord(page, { ...record, deletedAt: undefined });
    await phone.writePrivateFile(`files/${record.uri}`, file.bytes);
    const picture = record.mime === JPEG_MIME ? file : file.cover;
    if (picture) {
      const thumbnail = await sharp(picture.bytes).resize(240).jpeg().toBuffer();
      await phone.writePrivateFile(`files/thumbnails/${record.id}.jpg`, thumbnail);
    }
    await writeRecord(page, record);
  }
  await phone.restartApp();
}
