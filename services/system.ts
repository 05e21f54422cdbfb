export interface SystemService {
  /** Rejects with `noAppForLink`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens a Play Store listing. Rejects with `noAppForLink`. */
  openStorePage(target: 'app' | 'webView'): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Reports the current state, then each change. Returns the unsubscribe. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
}
