import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeSource } from '@/components/files/describeFile';
import { PageViewer } from '@/components/files/PageViewer';
import { importWithPassword } from '@/components/tool/importFiles';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PickedFile, Source } from '@/domain/files';
import { useJob } from '@/hooks/useJob';
import { useJobDirectory } from '@/hooks/useJobDirectory';

/** Asks for the password at once, and keeps it only while mounted. */
export function LockedPdf({ file }: { file: PickedFile }) {
  const { t } = useTranslation();
  const { state, run } = useJob<Source | undefined>(useJobDirectory());
  const askForPassword = () => void run((context) => importWithPassword(file, context));
  const onMount = useEffectEvent(askForPassword);
  useEffect(() => onMount(), []);

  if (state.status === 'done' && state.result) {
    return <PageViewer file={state.result} pageCount={summarizeSource(state.result).pageCount} />;
  }
  return (
    <EmptyState
      icon="lock-outline"
      title={t('viewer.locked')}
      message={t('errors.passwordRequired.message')}
    >
      <Button label={t('viewer.typePassword')} onPress={askForPassword} />
    </EmptyState>
  );
}
