import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { removeAllSheets } from '@/components/ui/showSheet';
import { getErrorCode, type ErrorCode } from '@/domain/errors';

export function AppFailure({ errorCode, onRetry }: { errorCode: ErrorCode; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="error"
      icon="alert-circle-outline"
      title={t(`errors.${errorCode}.title`)}
      message={t(`errors.${errorCode}.message`)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Replaces the screens with a message after a render error. Retry returns to Home. */
export class CrashBoundary extends Component<{ children: ReactNode }, { errorCode?: ErrorCode }> {
  state: { errorCode?: ErrorCode } = {};

  static getDerivedStateFromError(error: unknown) {
    return { errorCode: getErrorCode(error) };
  }

  componentDidCatch() {
    removeAllSheets();
  }

  render() {
    const { errorCode } = this.state;
    if (!errorCode) return this.props.children;
    return (
      <AppFailure errorCode={errorCode} onRetry={() => this.setState({ errorCode: undefined })} />
    );
  }
}
