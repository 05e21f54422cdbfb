import { create } from 'zustand';

import { createSerialQueue } from '@/domain/createSerialQueue';
import { DEFAULT_PROFILE_ID, settingsSchema, type Language, type Settings } from '@/domain/records';

import { readRecords, writeRecord } from './storage';

const SETTINGS_KEY = 'settings';
const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  theme: 'system',
  activeProfileId: DEFAULT_PROFILE_ID,
};

/** `isFirstRun` is true until settings are stored for the first time. */
export const useSettingsStore = create(() => ({ settings: DEFAULT_SETTINGS, isFirstRun: true }));

const enqueueUpdate = createSerialQueue();

export async function loadSettings(deviceLanguage: Language): Promise<void> {
  const [stored] = await readRecords([SETTINGS_KEY], settingsSchema);
  useSettingsStore.setState({
    settings: stored ?? { ...DEFAULT_SETTINGS, language: deviceLanguage },
    isFirstRun: !stored,
  });
}

/** Updates run in call order, so that concurrent calls do not drop each other's `changes`. */
export function updateSettings(changes: Partial<Settings>): Promise<void> {
  return enqueueUpdate(async () => {
    const settings = { ...useSettingsStore.getState().settings, ...changes };
    await writeRecord(SETTINGS_KEY, settingsSchema, settings);
    useSettingsStore.setState({ settings, isFirstRun: false });
  });
}
