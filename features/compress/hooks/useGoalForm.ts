import { useState } from 'react';

import type { CompressGoal, CompressLevel, SizeLimit } from '@/domain/compressGoal';
import { useLimitForm } from '@/hooks/useLimitForm';

export const DEFAULT_LIMIT: SizeLimit = { maxKB: 100 };

export type GoalForm = ReturnType<typeof useGoalForm>;

export function useGoalForm(initialLimit = DEFAULT_LIMIT) {
  const [mode, setMode] = useState<CompressGoal['mode']>('target');
  const [level, setLevel] = useState<CompressLevel>('medium');
  const limitForm = useLimitForm(initialLimit);

  /** Returns undefined when a field shows an error. */
  function submit(): CompressGoal | undefined {
    if (mode === 'level') return { mode, level };
    const limit = limitForm.submit()?.limit;
    return limit && { mode, limit };
  }

  return { mode, setMode, level, setLevel, limitForm, submit };
}
