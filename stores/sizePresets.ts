import { create } from 'zustand';

import { sizePresetSchema, type SizePreset } from '@/domain/sizePreset';

import { listKeys, readRecords, removeRecord, writeRecord } from './storage';

const KEY_PREFIX = 'sizePreset:';

/** The presets that the user saved, by label. Every profile shares them. */
export const useSizePresetStore = create<{ presets: SizePreset[] }>(() => ({ presets: [] }));

export async function loadSizePresets(): Promise<void> {
  const presets = await readRecords(await listKeys(KEY_PREFIX), sizePresetSchema);
  presets.sort((first, second) => first.label.localeCompare(second.label));
  useSizePresetStore.setState({ presets });
}

export async function putSizePreset(preset: SizePreset): Promise<void> {
  await writeRecord(KEY_PREFIX + preset.id, sizePresetSchema, preset);
  await loadSizePresets();
}

export async function removeSizePreset(preset: SizePreset): Promise<void> {
  await removeRecord(KEY_PREFIX + preset.id);
  await loadSizePresets();
}
