import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { controls } from './controls';
import { installBackHandler } from './device/backButton';
import { cacheOfflineAssets } from './device/offlineAssets';
import { createPreviewServices } from './standIns';
import { mountPanel } from './ui/Panel';

export function renderApp(): void {
  const services = createPreviewServices();
  installBackHandler();
  registerRootComponent(() => <App services={services} />);
  mountPanel();
  window.preview = controls;
  if (!window.skipsOfflineAssets) void cacheOfflineAssets();
}
