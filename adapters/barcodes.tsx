import {
  type BarcodeScanningResult,
  type BarcodeType,
  Camera,
  CameraView,
  scanFromURLAsync,
} from 'expo-camera';

import { AppError } from '@/domain/errors';
import type { Barcode, BarcodeCameraProps, BarcodeService } from '@/services/recognition';

/** The keys are ML Kit's `Barcode.FORMAT_*` constants. */
const TYPE_BY_ML_KIT_FORMAT: Record<string, BarcodeType> = {
  1: 'code128',
  2: 'code39',
  4: 'code93',
  8: 'codabar',
  16: 'datamatrix',
  32: 'ean13',
  64: 'ean8',
  128: 'itf14',
  256: 'qr',
  512: 'upc_a',
  1024: 'upc_e',
  2048: 'pdf417',
  4096: 'aztec',
};
const BARCODE_TYPES = Object.values(TYPE_BY_ML_KIT_FORMAT);
const SCANNER_SETTINGS = { barcodeTypes: BARCODE_TYPES };

/** `type` is a name in a live result and an ML Kit constant in an image result. */
function convertResult({ type, raw, data }: BarcodeScanningResult): Barcode {
  return {
    format: BARCODE_TYPES.find((name) => name === type) ?? TYPE_BY_ML_KIT_FORMAT[type] ?? 'unknown',
    // `data` is ML Kit's display value, which omits parts of a Wi-Fi or contact code.
    value: raw ?? data,
  };
}

function BarcodeCamera({ style, isTorchOn, onBarcode, onError }: BarcodeCameraProps) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={(result) => onBarcode(convertResult(result))}
      onMountError={() => onError()}
    />
  );
}

export function createBarcodeService(): BarcodeService {
  return {
    async scanImage(uri) {
      try {
        return (await scanFromURLAsync(uri, BARCODE_TYPES)).map(convertResult);
      } catch (error) {
        throw new AppError('barcodeScannerUnavailable', `barcode scan failed for uri ${uri}`, {
          cause: error,
        });
      }
    },

    async hasCameraPermission() {
      return (await Camera.getCameraPermissionsAsync()).granted;
    },

    async requestCameraPermission() {
      return (await Camera.requestCameraPermissionsAsync()).granted;
    },

    Camera: BarcodeCamera,
  };
}
