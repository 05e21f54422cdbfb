import type { ToolParams } from '@/constants/routes';
import { JPEG_MIME } from '@/domain/files';
import type { FormKit, Slot } from '@/domain/kit';

/** The route params of a tool that works to the slot's rule and puts its result in the slot. */
export function createSlotParams(kit: FormKit, { id, rule }: Slot) {
  return {
    kitSlot: { kitId: kit.id, slotId: id },
    limit: rule.limit,
    photoRule: rule.mime === JPEG_MIME ? rule : undefined,
  } satisfies ToolParams;
}
