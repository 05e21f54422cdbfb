import type { Switches } from '../../dev/device/switches';

interface Seed {
  switches: Partial<Switches>;
  records: Record<string, unknown>;
}

/** Runs in the page before each load, so it refers to nothing outside itself. Seeds only once. */
export function seedStorage({ switches, records }: Seed): void {
  if (window !== top) return;
  window.skipsOfflineAssets = true;
  if (sessionStorage.getItem('preview.switches') !== null) return;
  sessionStorage.setItem('preview.switches', JSON.stringify(switches));
  // AsyncStorage keeps its keys in localStorage; the envelope is that of stores/storage.ts.
  for (const [key, data] of Object.entries(records)) {
    localStorage.setItem(key, JSON.stringify({ version: 1, data }));
  }
}
