import { render } from '@testing-library/react-native';
import {
  type BarcodeScanningResult,
  Camera,
  CameraView,
  type CameraViewProps,
  type PermissionResponse,
  scanFromURLAsync,
} from 'expo-camera';

import { createBarcodeService } from '@/adapters/barcodes';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  scanFromURLAsync: jest.fn(),
}));

const URI = 'file:///cache/code.jpg';
const barcodes = createBarcodeService();
const scan = jest.mocked(scanFromURLAsync);

function createResult(type: string | number, data = 'value', raw?: string) {
  return { type, data, raw } as BarcodeScanningResult;
}

async function renderCamera() {
  const handlers = { onBarcode: jest.fn(), onError: jest.fn() };
  await render(<barcodes.Camera isTorchOn {...handlers} />);
  const props = jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps;
  return { ...handlers, props };
}

test.each([
  [256, 'qr'],
  [32, 'ean13'],
  [1, 'code128'],
  [2048, 'pdf417'],
  [-1, 'unknown'],
])('scanImage maps ML Kit format %i to %s', async (type, format) => {
  scan.mockResolvedValue([createResult(type)]);
  expect(await barcodes.scanImage(URI)).toEqual([{ format, value: 'value' }]);
});

test('scanImage requests all 13 formats', async () => {
  scan.mockResolvedValue([]);
  await barcodes.scanImage(URI);
  expect(new Set(scan.mock.lastCall?.[1]).size).toBe(13);
});

test('scanImage prefers the raw value to the display value', async () => {
  scan.mockResolvedValue([createResult(256, 'Cafe', 'WIFI:S:Cafe;;')]);
  expect(await barcodes.scanImage(URI)).toMatchObject([{ value: 'WIFI:S:Cafe;;' }]);
});

test('scanImage rejects with barcodeScannerUnavailable without Play services', async () => {
  scan.mockRejectedValue(new Error('MLKit is not available'));
  await expect(barcodes.scanImage(URI)).rejects.toMatchObject({
    code: 'barcodeScannerUnavailable',
  });
});

test('hasCameraPermission does not prompt', async () => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as PermissionResponse);
  expect(await barcodes.hasCameraPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('Camera reports a live barcode with its format', async () => {
  const { props, onBarcode } = await renderCamera();
  props.onBarcodeScanned?.(createResult('upc_a', '036000291452'));
  expect(onBarcode).toHaveBeenCalledWith({ format: 'upc_a', value: '036000291452' });
});

test('Camera turns the torch on', async () => {
  expect((await renderCamera()).props.enableTorch).toBe(true);
});

test('Camera reports a mount error', async () => {
  const { props, onError } = await renderCamera();
  props.onMountError?.({ message: 'Camera component could not be rendered' });
  expect(onError).toHaveBeenCalledTimes(1);
});
