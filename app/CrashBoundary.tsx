import { Component, type ReactNode } from 'react';

import { removeAllSheets } from '@/components/ui/showSheet';
import { getErrorCode, type ErrorCode } from '@/domain/errors';

import { AppFailure } from './AppFailure';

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
