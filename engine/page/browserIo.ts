import { decodeFromBase64DataUri } from 'pdf-lib';

import { AppError } from '@/domain/errors';

import type { RgbaImage } from '../rgbaImage';

/** `fetch` rejects file:// URIs. XMLHttpRequest reads them, with status 0. */
export function readUri(uri: string): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(new Uint8Array(request.response));
    request.onerror = () => reject(new AppError('missingFile', `cannot read uri ${uri}`));
    request.send();
  });
}

export function encodeBase64(bytes: Uint8Array): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([bytes.slice()]));
  });
}

/** The browser's native encoder. `toBlob` would wait for idle time, which a hidden page may lack. */
export async function encodeCanvasJpeg(
  { data, width, height }: RgbaImage,
  quality: number,
): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // `willReadFrequently` keeps the pixels out of GPU memory.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
  const imageData = context.createImageData(width, height);
  imageData.data.set(data);
  context.putImageData(imageData, 0, 0);
  const dataUrl = canvas.toDataURL('image/jpeg', quality / 100);
  // Frees the pixels now, instead of at the next garbage collection.
  canvas.width = 0;
  return decodeFromBase64DataUri(dataUrl);
}

/** A hidden page throttles timers, but not MessageChannel. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
