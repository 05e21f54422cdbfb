import { Asset } from 'expo-asset';

/** scripts/copyVendorFiles.js fills this directory. */
export const VENDOR_DIRECTORY = `${location.origin}/build`;

export const ASSET_URLS = {
  engine: Asset.fromModule(require('@/assets/engine.html')).uri,
  ocrWorker: `${VENDOR_DIRECTORY}/worker.min.js`,
  ocrCore: `${VENDOR_DIRECTORY}/tesseract-core-simd-lstm.wasm.js`,
  ocrEnglish: `${VENDOR_DIRECTORY}/eng.traineddata.gz`,
  ocrHindi: `${VENDOR_DIRECTORY}/hin.traineddata.gz`,
  zxing: `${VENDOR_DIRECTORY}/zxing_full.wasm`,
};

/** A phone has these installed. The service worker answers from this cache when offline. */
export async function cacheOfflineAssets(): Promise<void> {
  const cache = await caches.open('assets');
  await cache.addAll(Object.values(ASSET_URLS));
}
