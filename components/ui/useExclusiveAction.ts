import { useRef, useState } from 'react';

import { getErrorCode } from '@/domain/errors';
import { useServices } from '@/hooks/useServices';

import { showError } from './showError';

/** Runs one action at a time, so that a double tap does nothing twice, and explains a failure. */
export function useExclusiveAction<Name extends string>() {
  const { system } = useServices();
  const [busyAction, setBusyAction] = useState<Name>();
  const isBusy = useRef(false);

  async function runExclusively(name: Name, action: () => Promise<void>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyAction(name);
    try {
      await action();
    } catch (error) {
      void showError(getErrorCode(error), system);
    } finally {
      isBusy.current = false;
      setBusyAction(undefined);
    }
  }

  return { busyAction, runExclusively };
}
