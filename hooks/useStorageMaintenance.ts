import { useEffect } from 'react';

import { createSilentContext } from '@/operations/context';
import { createJobDirectoryUri } from '@/operations/locations';
import { maintainStorage } from '@/operations/maintainStorage';

import { useServices } from './useServices';

/** Keeps the maintenance from competing with the first screen. */
const START_DELAY_MS = 2000;

/** Runs the storage maintenance once in the background. After a failure the next launch repeats it. */
export function useStorageMaintenance(): void {
  const services = useServices();
  useEffect(() => {
    const controller = new AbortController();
    const jobDirectory = createJobDirectoryUri(services.files);
    const timer = setTimeout(() => {
      maintainStorage(createSilentContext(services, jobDirectory, controller.signal), Date.now())
        .finally(() => services.files.remove(jobDirectory))
        .catch(() => undefined);
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [services]);
}
