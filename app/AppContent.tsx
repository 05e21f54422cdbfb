import { changeLanguage } from 'i18next';
import { useEffect } from 'react';

import { DoubleTapShield } from '@/components/ui/DoubleTapShield';
import { removeAllSheets, SheetHost } from '@/components/ui/showSheet';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { FirstRunScreen } from '@/features/settings';
import { useServices } from '@/hooks/useServices';
import { useStorageMaintenance } from '@/hooks/useStorageMaintenance';
import { useSettingsStore } from '@/stores/settings';

import { receiveShare } from './receiveShare';
import { RootNavigator } from './RootNavigator';
import { resumePendingTool } from './startApp';

export function AppContent() {
  const services = useServices();
  const language = useSettingsStore((state) => state.settings.language);
  const isFirstRun = useSettingsStore((state) => state.isFirstRun);
  useEffect(() => void changeLanguage(language), [language]);
  // The JavaScript runtime, and so the sheet store, can outlive the Android activity.
  useEffect(() => removeAllSheets, []);
  useEffect(
    () => services.intake.subscribe((share) => void receiveShare(share, services)),
    [services],
  );
  useStorageMaintenance();
  return (
    <>
      {isFirstRun ? (
        <FirstRunScreen />
      ) : (
        <RootNavigator onReady={() => resumePendingTool(services).catch(showErrorSnackbar)} />
      )}
      <DoubleTapShield />
      <SheetHost />
    </>
  );
}
