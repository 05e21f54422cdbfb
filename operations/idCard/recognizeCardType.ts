import type { CardType } from '@/domain/cardTypes';
import { detectCardType } from '@/domain/detectCardType';
import type { OcrService } from '@/services/recognition';

/**
 * Reads bounded, upright JPEGs of a card's sides. The text never leaves this function, and a side
 * that OCR fails on counts as blank.
 */
export async function recognizeCardType(
  sideUris: string[],
  ocr: OcrService,
): Promise<CardType | undefined> {
  const sideTexts: string[] = [];
  for (const uri of sideUris) sideTexts.push(await ocr.recognizeText(uri).catch(() => ''));
  return detectCardType(sideTexts);
}
