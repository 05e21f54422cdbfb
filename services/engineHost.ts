import type { Ref } from 'react';

export interface EngineHostHandle {
  postMessage(message: string): void;
}

/** The hidden view that runs the engine page. Mounting it loads the page. */
export interface EngineHostProps {
  ref: Ref<EngineHostHandle>;
  onMessage(message: string): void;
  /** The page failed to load, or its process ended. */
  onCrash(): void;
}
