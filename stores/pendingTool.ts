import { z } from 'zod';

import { slotReferenceSchema } from '@/domain/kit';
import { photoRuleSchema } from '@/domain/photoRule';
import { toolIdSchema } from '@/domain/records';

import { readRecords, removeRecord, writeRecord } from './storage';

const PENDING_TOOL_KEY = 'pendingTool';

/** The tool that opened the camera. Android may destroy the activity until the photo is taken. */
const pendingToolSchema = z.object({
  toolId: toolIdSchema,
  kitSlot: slotReferenceSchema.optional(),
  limit: photoRuleSchema.shape.limit.optional(),
  photoRule: photoRuleSchema.optional(),
});

export type PendingTool = z.infer<typeof pendingToolSchema>;

export function savePendingTool(pendingTool: PendingTool): Promise<void> {
  return writeRecord(PENDING_TOOL_KEY, pendingToolSchema, pendingTool);
}

export async function takePendingTool(): Promise<PendingTool | undefined> {
  const [pendingTool] = await readRecords([PENDING_TOOL_KEY], pendingToolSchema);
  if (pendingTool) await removeRecord(PENDING_TOOL_KEY);
  return pendingTool;
}
