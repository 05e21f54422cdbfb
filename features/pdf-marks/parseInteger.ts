import { parseNumber } from '@/domain/digits';

/** Returns undefined unless `text` is an integer in the inclusive range, in any script's digits. */
export function parseInteger(text: string, minimum: number, maximum: number): number | undefined {
  const parsed = parseNumber(text);
  if (!parsed.ok || !Number.isInteger(parsed.value)) return undefined;
  return parsed.value >= minimum && parsed.value <= maximum ? parsed.value : undefined;
}
