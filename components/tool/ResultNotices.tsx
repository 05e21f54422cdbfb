import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/constants/theme';
import type { ResultFile, ResultNotice } from '@/domain/files';

const NOTICE_TONES: Record<ResultNotice, Tone> = {
  unchanged: 'primary',
  convertedToJpeg: 'primary',
  padded: 'primary',
  signatureKept: 'success',
  passwordKept: 'warning',
  passwordRemoved: 'warning',
  pagesRasterized: 'warning',
  signatureRemoved: 'warning',
};

/** Each notice once. One that applies to only some of `results` names those files. */
export function ResultNotices({ results }: { results: ResultFile[] }) {
  const { t } = useTranslation();
  const notices = [...new Set(results.flatMap((result) => result.notices))];
  return notices.map((notice) => {
    const names = results
      .filter((result) => result.notices.includes(notice))
      .map(({ name }) => name);
    return (
      <Notice
        key={notice}
        tone={NOTICE_TONES[notice]}
        title={names.length < results.length ? names.join(', ') : undefined}
        message={t(`result.notices.${notice}`)}
      />
    );
  });
}
