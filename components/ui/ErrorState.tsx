import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/domain/errors';

import { EmptyState } from './EmptyState';

export function ErrorState({
  errorCode,
  children,
}: {
  errorCode: ErrorCode;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="error"
      icon="alert-circle-outline"
      title={t(`errors.${errorCode}.title`)}
      message={t(`errors.${errorCode}.message`)}
    >
      {children}
    </EmptyState>
  );
}
