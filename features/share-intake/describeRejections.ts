import type { TFunction } from 'i18next';

import type { RejectedFile } from '@/operations/inspectShare';

const MAX_LISTED_COUNT = 3;

/** One line of "name: cause" for each of the first files, then the count of the others. */
export function describeRejections(t: TFunction, rejected: RejectedFile[]): string {
  const lines = rejected.slice(0, MAX_LISTED_COUNT).map(({ file, errorCode }) => {
    const cause = t(`errors.${errorCode}.title`);
    return file.name ? `${file.name}: ${cause}` : cause;
  });
  const unlistedCount = rejected.length - lines.length;
  if (unlistedCount > 0) lines.push(t('shareIntake.more', { number: unlistedCount }));
  return lines.join('\n');
}
