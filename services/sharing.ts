import type { PickedFile } from '@/domain/files';

export interface OutgoingFile {
  /** In the cache directory. The last path segment is the name that the receiver sees. */
  uri: string;
  mime: string;
}

export interface SharingService {
  shareFiles(files: OutgoingFile[]): Promise<void>;
  /** Opens the system share sheet when WhatsApp is not installed. */
  sendToWhatsApp(files: OutgoingFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Files that another app shared with or opened in this app. Empty for a text or link share. */
export type IncomingShare = { files: PickedFile[] } | { error: unknown };

export interface IntakeService {
  /**
   * Reports the share that launched the app, then each later one, as it arrives. `share` resolves
   * when its files are copied, and never rejects. Returns the unsubscribe.
   */
  subscribe(listener: (share: Promise<IncomingShare>) => void): () => void;
}
