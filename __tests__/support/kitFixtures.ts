import { JPEG_MIME } from '@/domain/files';
import type { SlotRule } from '@/domain/kit';
import { getKitStatus, type KitStatus } from '@/domain/kitStatus';
import { DEFAULT_PROFILE_ID, type FileRecord } from '@/domain/records';
import { createKit, insertSlot } from '@/operations/kits/editKit';
import { inspectRecord } from '@/operations/kits/inspectFile';
import type { Services } from '@/services';
import { createId } from '@/services/createId';
import { fileRecords, selectLibraryFiles } from '@/stores/fileRecords';
import { formKits } from '@/stores/formKits';
import { useInspectionStore } from '@/stores/inspections';

/** The file of `savePhoto` meets it. */
export const SMALL_PHOTO_RULE: SlotRule = {
  mime: JPEG_MIME,
  subject: 'portrait',
  size: { kind: 'any' },
  limit: { maxKB: 20 },
  fileName: 'photo',
};

/** Creates the kit "Exam" with a slot labelled "Upload" for each entry. Returns its id. */
export async function createKitWithSlots(
  slots: { rule?: SlotRule; record?: FileRecord }[],
  profileId = DEFAULT_PROFILE_ID,
): Promise<string> {
  const { id } = await createKit(profileId, 'Exam');
  for (const { rule = SMALL_PHOTO_RULE, record } of slots) {
    await insertSlot(id, { id: createId(), label: 'Upload', rule, fileId: record?.id });
  }
  return id;
}

/** The status of the active profile's only kit, once its files are inspected. */
export async function readKitStatus(services: Services): Promise<KitStatus> {
  const libraryFiles = selectLibraryFiles(fileRecords.useStore.getState());
  for (const record of libraryFiles) await inspectRecord(record, services);
  const [kit] = formKits.useStore.getState().records;
  return getKitStatus(kit, libraryFiles, useInspectionStore.getState());
}
