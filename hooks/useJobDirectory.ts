import { useEffect, useState } from 'react';

import { createJobDirectoryUri } from '@/operations/locations';

import { useServices } from './useServices';

/** A cache directory that is deleted when the component unmounts. */
export function useJobDirectory(): string {
  const { files } = useServices();
  const [jobDirectory] = useState(() => createJobDirectoryUri(files));
  // Startup deletes any directory that this removal leaves.
  useEffect(
    () => () => void files.remove(jobDirectory).catch(() => undefined),
    [files, jobDirectory],
  );
  return jobDirectory;
}
