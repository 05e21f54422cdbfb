import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { AppError } from '@/domain/errors';
import type {
  Barcode,
  BarcodeCameraProps,
  BarcodeFormat,
  BarcodeService,
} from '@/services/recognition';

import { readBlob } from '../device/storage';
import { getSwitches } from '../device/switches';
import { readBarcodes } from '../device/zxing';

const FRAME_INTERVAL_MS = 250;

const FORMATS: Record<string, BarcodeFormat> = {
  QRCode: 'qr',
  Aztec: 'aztec',
  DataMatrix: 'datamatrix',
  PDF417: 'pdf417',
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
  Code39: 'code39',
  Code93: 'code93',
  Code128: 'code128',
  Codabar: 'codabar',
  ITF: 'itf14',
  ITF14: 'itf14',
};

async function decodeBarcodes(image: Blob | ImageData): Promise<Barcode[]> {
  const results = await readBarcodes(image, { textMode: 'Plain' });
  return results
    .filter((result) => result.isValid)
    .map(({ format, symbology, text }) => ({
      format: FORMATS[format] ?? FORMATS[symbology] ?? 'unknown',
      value: text,
    }));
}

async function openCameraStream(): Promise<MediaStream> {
  if (getSwitches().isCameraUnavailable) throw new Error('isCameraUnavailable is on');
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function captureFrame(video: HTMLVideoElement): ImageData {
  const { videoWidth, videoHeight } = video;
  const context = new OffscreenCanvas(videoWidth, videoHeight).getContext('2d')!;
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, videoWidth, videoHeight);
}

function Camera({ style, isTorchOn, onBarcode, onError }: BarcodeCameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportBarcode = useEffectEvent(onBarcode);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current!;
    let isMounted = true;

    async function scanUntilUnmounted() {
      const stream = await openCameraStream();
      video.srcObject = stream;
      try {
        while (isMounted) {
          const [barcode] = video.videoWidth > 0 ? await decodeBarcodes(captureFrame(video)) : [];
          if (barcode && isMounted) reportBarcode(barcode);
          await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
        }
      } finally {
        stream.getTracks().forEach((track) => track.stop());
      }
    }

    scanUntilUnmounted().catch(() => isMounted && reportError());
    return () => {
      isMounted = false;
    };
  }, []);

  return (
    <View style={style}>
      <video ref={videoRef} className="camera" data-torch={isTorchOn} autoPlay muted playsInline />
    </View>
  );
}

/** As on a new phone, the permission is not held until the app asks for it. */
const PERMISSION_STORAGE_KEY = 'preview.cameraPermissionRequested';

async function hasCameraPermission(): Promise<boolean> {
  return sessionStorage.getItem(PERMISSION_STORAGE_KEY) !== null && !getSwitches().isCameraDenied;
}

export const barcodes: BarcodeService = {
  async scanImage(uri) {
    if (getSwitches().isBarcodeScannerUnavailable) {
      throw new AppError('barcodeScannerUnavailable', 'isBarcodeScannerUnavailable is on');
    }
    return decodeBarcodes(await readBlob(uri));
  },
  hasCameraPermission,
  requestCameraPermission() {
    sessionStorage.setItem(PERMISSION_STORAGE_KEY, 'true');
    return hasCameraPermission();
  },
  Camera,
};
