import { useEffect, useEffectEvent } from 'react';

import type { ImageSource } from '@/domain/files';
import type { InkSubject } from '@/domain/photoRule';
import { useJob } from '@/hooks/useJob';
import { useJobDirectory } from '@/hooks/useJobDirectory';
import { renderCleanedPreview, type CleanedPreview } from '@/operations/photo/renderCleanedPreview';

/** The state of the cleaned copy of `source`. It is `idle` without a `subject`. */
export function useCleanedPreview(source: ImageSource, subject: InkSubject | undefined) {
  const job = useJob<CleanedPreview>(useJobDirectory());
  const restartJob = useEffectEvent(() => {
    job.reset();
    if (subject) void job.run((context) => renderCleanedPreview(source, subject, context));
  });
  useEffect(() => restartJob(), [source, subject]);
  return job.state;
}
