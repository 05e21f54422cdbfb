import { useState } from 'react';

import {
  INITIAL_CUSTOM_SIZE,
  parseCustomSize,
  type CustomSizeDraft,
  type CustomSizeErrors,
} from '@/domain/customSize';
import type { PresetValues } from '@/domain/sizePreset';

export type CustomSizeForm = ReturnType<typeof useCustomSizeForm>;

/** The typed custom size. After a failed submit, each error stays until its field is right. */
export function useCustomSizeForm() {
  const [draft, setDraft] = useState(INITIAL_CUSTOM_SIZE);
  const [showsErrors, setShowsErrors] = useState(false);
  const parsed = parseCustomSize(draft);
  const errors: CustomSizeErrors = showsErrors && !parsed.ok ? parsed.errors : {};
  return {
    draft,
    errors,
    update: (changes: Partial<CustomSizeDraft>) =>
      setDraft((current) => ({ ...current, ...changes })),
    /** Shows any errors at their fields and returns undefined. */
    submit(): PresetValues | undefined {
      setShowsErrors(!parsed.ok);
      return parsed.ok ? parsed.values : undefined;
    },
  };
}
