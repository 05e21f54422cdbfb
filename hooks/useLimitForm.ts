import { useState } from 'react';

import type { SizeLimit } from '@/domain/compressGoal';
import {
  createLimitDraft,
  parseLimitDraft,
  type LimitDraft,
  type LimitErrors,
} from '@/domain/limitDraft';

export type LimitForm = ReturnType<typeof useLimitForm>;

/** The state of LimitFields. Without `initialLimit`, an optional limit starts switched off. */
export function useLimitForm(initialLimit: SizeLimit | undefined) {
  const [draft, setDraft] = useState(() => createLimitDraft(initialLimit));
  const [errors, setErrors] = useState<LimitErrors>({});
  return {
    draft,
    errors,
    update(changes: Partial<LimitDraft>) {
      setDraft((current) => ({ ...current, ...changes }));
      setErrors({});
    },
    /** Shows any errors at their fields and returns undefined. `limit` is absent when switched off. */
    submit(): { limit?: SizeLimit } | undefined {
      if (!draft.isEnabled) return {};
      const parsed = parseLimitDraft(draft);
      if (parsed.ok) return { limit: parsed.limit };
      setErrors(parsed.errors);
      return undefined;
    },
  };
}
