import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import type { ErrorCode } from '@/domain/errors';

export function AppFailure({ errorCode, onRetry }: { errorCode: ErrorCode; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ErrorState errorCode={errorCode}>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </ErrorState>
  );
}
