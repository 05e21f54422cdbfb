import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import type { createEngineClient } from '@/services/engineClient';

/** Mounts the engine's host on the first job, and again whenever the client replaces it. */
export function EngineMount({ client }: { client: ReturnType<typeof createEngineClient> }) {
  const { EngineHost } = useServices();
  const { subscribe, getHostKey, attachHost, handleMessage, handleCrash } = client;
  const hostKey = useSyncExternalStore(subscribe, getHostKey);
  if (hostKey === null) return null;
  return (
    <EngineHost key={hostKey} ref={attachHost} onMessage={handleMessage} onCrash={handleCrash} />
  );
}
