import type { TFunction } from 'i18next';

import { getMonthName } from '@/components/files/describeAge';
import { describeSize } from '@/components/tool/describeRule';
import type { KitTemplate } from '@/constants/kitTemplates';
import type { SizeLimit } from '@/domain/compressGoal';
import { FORMAT_LABELS, JPEG_MIME } from '@/domain/files';
import { formatLimit, formatSize } from '@/domain/formatSize';
import type { SlotRule } from '@/domain/kit';
import type { KitStatus } from '@/domain/kitStatus';
import type { FileFacts, SlotProblem } from '@/domain/slotCheck';

/** "20–50 KB", "500 KB–2 MB" or "Under 500 KB". */
function describeLimitBriefly(t: TFunction, { minKB, maxKB }: SizeLimit): string {
  const maximum = formatLimit(maxKB);
  if (!minKB) return t('photo.rule.under', { maximum });
  return `${maximum.endsWith('KB') ? minKB : formatLimit(minKB)}–${maximum}`;
}

/** The pixels, or the type of a rule without pixels, and then the KB range. */
export function describeSlotRule(t: TFunction, rule: SlotRule): string {
  const [pixels] = rule.mime === JPEG_MIME ? describeSize(t, rule.size) : [];
  return `${pixels ?? FORMAT_LABELS[rule.mime]} · ${describeLimitBriefly(t, rule.limit)}`;
}

export function explainProblem(
  t: TFunction,
  problem: SlotProblem,
  facts: FileFacts,
  rule: SlotRule,
): string {
  return t(`kits.problems.${problem}.long`, {
    format: FORMAT_LABELS[rule.mime],
    size: formatSize(facts.sizeBytes),
    minimum: formatLimit(rule.limit.minKB ?? 0),
    maximum: formatLimit(rule.limit.maxKB),
    pixels: facts.mime === JPEG_MIME ? `${facts.width} × ${facts.height}` : '',
    dpi: rule.mime === JPEG_MIME ? rule.dpi : '',
  });
}

export function describeProgress(t: TFunction, { slotStates, readyCount }: KitStatus): string {
  if (slotStates.length === 0) return t('kits.progress.noSlots');
  if (readyCount === slotStates.length) return t('kits.progress.complete');
  return t('kits.progress.count', { ready: readyCount, count: slotStates.length });
}

export function describeCheckDate(t: TFunction, { checkedIn }: KitTemplate): string {
  const [year, monthNumber] = checkedIn.split('-').map(Number);
  return t('kits.checkedIn', { month: getMonthName(t, monthNumber - 1), year });
}
