import { useState } from 'react';

import type { SizeLimit } from '@/domain/compressGoal';
import { listSinglePageRanges, parsePageRanges, type PageRange } from '@/domain/pageRanges';
import { useLimitForm } from '@/hooks/useLimitForm';

const DEFAULT_PART_LIMIT: SizeLimit = { maxKB: 500 };

export const SPLIT_MODES = ['ranges', 'everyPage', 'size'] as const;
type SplitMode = (typeof SPLIT_MODES)[number];

/** Without `ranges`, the limit decides them. */
type SplitOptions = { ranges: PageRange[]; limit?: SizeLimit } | { limit: SizeLimit };

export type SplitForm = ReturnType<typeof useSplitForm>;

export function useSplitForm(pageCount: number, initialLimit: SizeLimit | undefined) {
  const [mode, setMode] = useState<SplitMode>(initialLimit ? 'size' : 'ranges');
  const [rangeText, setRangeText] = useState('');
  // A range is incomplete while it is typed, so its error waits for Run.
  const [showsRangeError, setShowsRangeError] = useState(false);
  const optionalLimitForm = useLimitForm(initialLimit);
  const requiredLimitForm = useLimitForm(initialLimit ?? DEFAULT_PART_LIMIT);
  const parsed = parsePageRanges(rangeText, pageCount);

  /** Returns undefined when a field shows an error. */
  function submit(): SplitOptions | undefined {
    if (mode === 'size') {
      const limit = requiredLimitForm.submit()?.limit;
      return limit && { limit };
    }
    const typedRanges = parsed.ok ? parsed.ranges : undefined;
    const ranges = mode === 'everyPage' ? listSinglePageRanges(pageCount) : typedRanges;
    setShowsRangeError(!ranges);
    const choice = ranges && optionalLimitForm.submit();
    return choice && { ...choice, ranges };
  }

  return {
    mode,
    setMode,
    pageCount,
    rangeText,
    typedRanges: parsed.ok ? parsed.ranges : [],
    rangeError: showsRangeError && !parsed.ok ? parsed.error : undefined,
    changeRangeText(text: string) {
      setRangeText(text);
      setShowsRangeError(false);
    },
    optionalLimitForm,
    requiredLimitForm,
    submit,
  };
}
