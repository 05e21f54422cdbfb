import { zipSync } from 'fflate';

import { buildDatedStem, getUniqueLabel, sanitizeFileStem } from '@/domain/fileNames';
import { sumSizeBytes } from '@/domain/files';
import type { KitExport } from '@/domain/kitStatus';
import type { Profile } from '@/domain/records';
import type { Services } from '@/services';

import { createJobUri, type OperationContext } from '../context';
import { getRecordUri } from '../locations';
import { getDownloadsDirectory, saveToDownloads } from '../saveResult';
import { shareFiles, type ShareTarget } from '../shareFiles';

const ZIP_MIME = 'application/zip';
const FALLBACK_TITLE = 'Kit';
/** The archive and its files are in memory together. */
const MAX_ZIP_BYTES = 40 * 1024 * 1024;

const getTitleStem = (title: string) => sanitizeFileStem(title) || FALLBACK_TITLE;

function resolveExports(exports: KitExport[], { files }: Services) {
  return exports.map(({ record, name }) => ({
    uri: getRecordUri(files, record),
    mime: record.mime,
    name,
  }));
}

/** Returns a name such as "IBPS 2027-01-31 14.05", in local time. */
function buildDirectoryName(title: string, date: Date): string {
  const day = buildDatedStem('', date).replace('_', '');
  const time = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0'));
  return `${getTitleStem(title)} ${day} ${time.join('.')}`;
}

/** Writes `exports` to a new directory, and returns its path segments below Downloads. */
export async function saveKitFiles(
  exports: KitExport[],
  { title, profile, date }: { title: string; profile: Profile; date: Date },
  services: Services,
): Promise<string[]> {
  const parentDirectory = getDownloadsDirectory(profile);
  const directoryName = await getUniqueLabel(buildDirectoryName(title, date), (candidate) =>
    services.downloads.exists([...parentDirectory, candidate]),
  );
  const directory = [...parentDirectory, directoryName];
  for (const file of resolveExports(exports, services)) {
    await saveToDownloads(file, directory, services);
  }
  return directory;
}

export function shareKitFiles(exports: KitExport[], target: ShareTarget, services: Services) {
  return shareFiles(resolveExports(exports, services), target, services);
}

export function canShareAsZip(exports: KitExport[]): boolean {
  return sumSizeBytes(exports.map(({ record }) => record)) <= MAX_ZIP_BYTES;
}

/** Shares one uncompressed archive. A chat app recompresses a JPEG, but not one in a ZIP. */
export async function shareKitZip(
  exports: KitExport[],
  title: string,
  context: OperationContext,
): Promise<void> {
  const { services } = context;
  const entries: Record<string, Uint8Array> = {};
  for (const { name, uri } of resolveExports(exports, services)) {
    entries[name] = await services.files.readBytes(uri);
  }
  const uri = createJobUri(context, 'zip');
  await services.files.writeBytes(uri, zipSync(entries, { level: 0 }));
  await shareFiles(
    [{ uri, mime: ZIP_MIME, name: `${getTitleStem(title)}.zip` }],
    'sheet',
    services,
  );
}
