import { useState } from 'react';

import { getAspectRatio, isInkSubject, type PhotoRule } from '@/domain/photoRule';
import { getStripLines, type PhotoStrip } from '@/domain/photoStrip';

import { promptStrip } from '../components/StripSheet';

export type CropOptions = ReturnType<typeof useCropOptions>;

/** The crop step's switches. Each keeps its value, but applies only to a rule that it suits. */
export function useCropOptions(rule: PhotoRule) {
  const [isCleaned, setIsCleaned] = useState(true);
  const [isFreeShape, setIsFreeShape] = useState(false);
  const [strip, setStrip] = useState<PhotoStrip>();
  const [hasStrip, setHasStrip] = useState(false);
  const cleanedSubject = isCleaned && isInkSubject(rule.subject) ? rule.subject : undefined;

  return {
    isCleaned,
    /** The subject that the clean-up runs for, if it runs. */
    cleanedSubject,
    isFreeShape,
    /** White can be added around a free crop only when its paper is white too. */
    aspectRatio: cleanedSubject && isFreeShape ? undefined : getAspectRatio(rule.size),
    strip: hasStrip && rule.subject === 'portrait' ? strip : undefined,
    toggleCleanUp: () => setIsCleaned(!isCleaned),
    toggleFreeShape: () => setIsFreeShape(!isFreeShape),
    async toggleStrip() {
      if (hasStrip) return setHasStrip(false);
      const typedStrip = await promptStrip(strip);
      if (!typedStrip) return;
      setStrip(typedStrip);
      setHasStrip(getStripLines(typedStrip).length > 0);
    },
  };
}
