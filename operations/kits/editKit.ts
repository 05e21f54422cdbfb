import { t } from 'i18next';

import type { KitTemplate } from '@/constants/kitTemplates';
import { getUniqueLabel, isSameName } from '@/domain/fileNames';
import type { FormKit, Slot, SlotReference } from '@/domain/kit';
import { createId } from '@/services/createId';
import { formKits } from '@/stores/formKits';

import { withStorageLock } from '../storageLock';

/** A repeated `title` gets a counter. The slots of `template` are labelled in the app's language. */
export function createKit(profileId: string, title: string, template?: KitTemplate) {
  return withStorageLock(async () => {
    const others = await formKits.getRecords(profileId);
    const kit: FormKit = {
      id: createId(),
      profileId,
      title: await getUniqueLabel(title, (candidate) =>
        others.some((other) => isSameName(other.title, candidate)),
      ),
      fileIds: [],
      note: '',
      slots: (template?.slots ?? []).map(({ label, rule }) => ({
        id: createId(),
        label: t(`kits.slotLabels.${label}`),
        rule,
      })),
      templateId: template?.id,
      createdAt: new Date().toISOString(),
    };
    await formKits.put(kit);
    return kit;
  });
}

/** Changes the current version of one of the active profile's kits, unless it no longer exists. */
export function updateKit(kitId: string, getChanges: (kit: FormKit) => Partial<FormKit>) {
  return withStorageLock(async () => {
    const kit = formKits.useStore.getState().records.find(({ id }) => id === kitId);
    if (kit) await formKits.put({ ...kit, ...getChanges(kit) });
  });
}

/** The kit's files stay in the Library. */
export function deleteKit(kit: FormKit): Promise<void> {
  return withStorageLock(() => formKits.remove(kit));
}

export function updateSlot({ kitId, slotId }: SlotReference, changes: Partial<Slot>) {
  return updateKit(kitId, ({ slots }) => ({
    slots: slots.map((slot) => (slot.id === slotId ? { ...slot, ...changes } : slot)),
  }));
}

/** Inserts `slot` at `index`, or appends it. */
export function insertSlot(kitId: string, slot: Slot, index = Infinity) {
  return updateKit(kitId, ({ slots }) => ({
    slots: [...slots.slice(0, index), slot, ...slots.slice(index)],
  }));
}

export function removeSlot({ kitId, slotId }: SlotReference) {
  return updateKit(kitId, ({ slots }) => ({ slots: slots.filter(({ id }) => id !== slotId) }));
}

export function attachFiles(kitId: string, addedIds: string[]) {
  return updateKit(kitId, ({ fileIds }) => ({ fileIds: [...new Set([...fileIds, ...addedIds])] }));
}

export function detachFile(kitId: string, fileId: string) {
  return updateKit(kitId, ({ fileIds }) => ({ fileIds: fileIds.filter((id) => id !== fileId) }));
}
