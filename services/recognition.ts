import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface OcrService {
  /** Reads English and Hindi from a bounded, upright JPEG. Rejects with `ocrFailed`. */
  recognizeText(uri: string): Promise<string>;
}

export type BarcodeFormat =
  | 'qr'
  | 'aztec'
  | 'datamatrix'
  | 'pdf417'
  | 'ean13'
  | 'ean8'
  | 'upc_a'
  | 'upc_e'
  | 'code39'
  | 'code93'
  | 'code128'
  | 'codabar'
  | 'itf14'
  | 'unknown';

export interface Barcode {
  format: BarcodeFormat;
  value: string;
}

export interface BarcodeCameraProps {
  style?: StyleProp<ViewStyle>;
  isTorchOn: boolean;
  onBarcode(barcode: Barcode): void;
  /** The camera could not start. */
  onError(): void;
}

export interface BarcodeService {
  /** Reads a bounded, upright JPEG. Rejects with `barcodeScannerUnavailable`. */
  scanImage(uri: string): Promise<Barcode[]>;
  /** Resolves to the current permission without a prompt. */
  hasCameraPermission(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  Camera: ComponentType<BarcodeCameraProps>;
}
