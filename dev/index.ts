import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { VENDOR_DIRECTORY } from './device/offlineAssets';
import { mountStorage } from './device/storage';
import { needsPhoneFrame, showPhoneFrame } from './ui/phoneFrame';

async function startPreview(): Promise<void> {
  await Promise.all([
    mountStorage(),
    LoadSkiaWeb({ locateFile: (name) => `${VENDOR_DIRECTORY}/${name}` }),
  ]);
  // Skia binds to CanvasKit when it is imported, so the app is imported afterwards.
  const { renderApp } = await import('./renderApp');
  renderApp();
}

if (needsPhoneFrame()) showPhoneFrame();
else void startPreview();
