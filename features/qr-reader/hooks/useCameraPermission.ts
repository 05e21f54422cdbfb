import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';

/** Asks once, then follows a change that the user makes in the system settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { barcodes } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => {
    const applyAnswer = (answer: Promise<boolean>) =>
      answer.then(setIsGranted, () => setIsGranted(false));
    void applyAnswer(barcodes.requestCameraPermission());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void applyAnswer(barcodes.hasCameraPermission());
    });
    return () => subscription.remove();
  }, [barcodes]);
  if (isGranted === undefined) return 'pending';
  return isGranted ? 'granted' : 'denied';
}
