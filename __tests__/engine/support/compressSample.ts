import { PDFDocument } from 'pdf-lib';

import type { CompressGoal, SizeLimit } from '@/domain/compressGoal';
import { compressPdf } from '@/engine/compress/compressPdf';
import { createNodeJobContext } from '@/scripts/engine/nodeEngine';
import type { EngineRunOptions } from '@/services/engine';

export async function compressSample(
  input: PDFDocument | Uint8Array,
  limitOrGoal: SizeLimit | CompressGoal,
  { password, ...options }: EngineRunOptions & { password?: string } = {},
) {
  const bytes = input instanceof PDFDocument ? await input.save() : input;
  const goal: CompressGoal =
    'mode' in limitOrGoal ? limitOrGoal : { mode: 'target', limit: limitOrGoal };
  return compressPdf({ bytes, password, goal }, createNodeJobContext(options));
}
