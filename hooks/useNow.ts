import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The current time in milliseconds, refreshed often enough for text that counts minutes. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
