import { getOutputSize } from '@/domain/photoOutput';
import type { PhotoRule } from '@/domain/photoRule';
import type { Signature } from '@/domain/signature';

import type { OperationContext } from '../context';
import { renderSignature } from '../drawing/renderSignature';
import { encodePhoto, type PhotoFile } from './encodePhoto';

/** For a rule without exact pixels: 6 × 2 cm at about 300 DPI, the usual signature box. */
const DEFAULT_SIZE_PX = { width: 720, height: 240 };

/** Draws `signature` on white, and encodes it to meet `rule`. */
export async function makeDrawnSignature(
  signature: Signature,
  rule: PhotoRule,
  context: OperationContext,
): Promise<PhotoFile> {
  const size = getOutputSize(rule, DEFAULT_SIZE_PX);
  const drawn = await renderSignature(signature, { background: 'white', size }, context);
  return encodePhoto(context.services.images.decode(drawn, size), rule, context);
}
