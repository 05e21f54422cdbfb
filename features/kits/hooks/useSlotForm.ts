import { useState } from 'react';

import type { Slot } from '@/domain/kit';
import {
  createSlotDraft,
  parseSlotDraft,
  type SlotDraft,
  type SlotErrors,
} from '@/domain/slotDraft';
import { useLimitForm } from '@/hooks/useLimitForm';

const NEW_SLOT_LIMIT = { maxKB: 100 };

export type SlotForm = ReturnType<typeof useSlotForm>;

/** The typed label and rule of `slot`, or of a new slot. */
export function useSlotForm(slot: Slot | undefined, otherSlots: Slot[]) {
  const limitForm = useLimitForm(slot?.rule.limit ?? NEW_SLOT_LIMIT);
  const [draft, setDraft] = useState(() => createSlotDraft(slot));
  const [errors, setErrors] = useState<SlotErrors>({});
  const snapshot = JSON.stringify([draft, limitForm.draft]);
  const [initialSnapshot] = useState(snapshot);
  return {
    draft,
    errors,
    limitForm,
    isEdited: snapshot !== initialSnapshot,
    update(changes: Partial<SlotDraft>) {
      setDraft((current) => ({ ...current, ...changes }));
      setErrors({});
    },
    /** Shows any errors at their fields and returns undefined. */
    submit(): Pick<Slot, 'label' | 'rule'> | undefined {
      const limit = limitForm.submit()?.limit;
      const parsed = parseSlotDraft(draft, otherSlots);
      setErrors(parsed.ok ? {} : parsed.errors);
      return parsed.ok && limit
        ? { label: parsed.label, rule: parsed.createRule(limit) }
        : undefined;
    },
  };
}
