import type { ReactNode } from 'react';

import { useBackStep } from '@/hooks/useBackStep';

/** Calls `useBackStep` only while `children` are the step that the screen shows. */
export function BackStep({ onBack, children }: { onBack(): void; children: ReactNode }) {
  useBackStep(onBack);
  return children;
}
