import { create } from 'zustand';

/** Something that the app handed to another app. */
export interface SentItem {
  target: 'shareSheet' | 'whatsApp' | 'browser' | 'appSettings' | 'playStore';
  /** The shared text, the URL, or the Play Store listing. */
  text?: string;
  files: { uri: string; name: string; mime: string; sizeBytes: number }[];
}

export const useOutbox = create<{ items: SentItem[] }>(() => ({ items: [] }));

export function recordSentItem(item: SentItem): void {
  useOutbox.setState(({ items }) => ({ items: [...items, item] }));
}
