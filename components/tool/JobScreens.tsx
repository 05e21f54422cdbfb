import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import type { ErrorCode } from '@/domain/errors';
import type { JobProgress } from '@/domain/progress';
import { useBackStep } from '@/hooks/useBackStep';

import { ProgressCard } from './ProgressCard';

interface ProgressScreenProps {
  header: ReactNode;
  progress: JobProgress;
  /** Called by Cancel and by Back. */
  onCancel(): void;
  /** Shown above the progress. */
  children?: ReactNode;
}

export function ProgressScreen({ header, progress, onCancel, children }: ProgressScreenProps) {
  const { t } = useTranslation();
  useBackStep(onCancel);
  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      {children}
      <ProgressCard progress={progress} />
    </Screen>
  );
}

interface FailureScreenProps {
  header: ReactNode;
  errorCode: ErrorCode;
  onRetry(): void;
  /** Returns to the options. Called by its button and by Back. */
  onBack(): void;
}

export function FailureScreen({ header, errorCode, onRetry, onBack }: FailureScreenProps) {
  const { t } = useTranslation();
  useBackStep(onBack);
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <Button variant="secondary" label={t('common.goBack')} onPress={onBack} />
        </>
      }
    >
      <ErrorState errorCode={errorCode} />
    </Screen>
  );
}
