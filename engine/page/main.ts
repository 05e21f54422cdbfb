import pdfiumWasm from '@embedpdf/pdfium/pdfium.wasm';
import jpegEncoderWasm from '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm';

import { initJpegEncoder } from '../jpeg/encodeJpeg';
import { initPdfium } from '../pdfium/runtime';
import type { PageMessage } from '../protocol/messages';
import { createErrorMessage, createJobServer } from './jobServer';

declare const ReactNativeWebView: { postMessage(message: string): void };

function sendMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const handleMessage = createJobServer(sendMessage);

// react-native-webview dispatches on `document`, not on `window`.
document.addEventListener('message', (event) =>
  handleMessage(JSON.parse((event as MessageEvent<string>).data)),
);

// Given a module, the encoder instantiates it synchronously, which Chrome before 115 refuses on
// the main thread. Given a URL, it does so asynchronously.
const jpegEncoderUrl = URL.createObjectURL(
  new Blob([jpegEncoderWasm], { type: 'application/wasm' }),
);

Promise.all([
  initPdfium(pdfiumWasm.buffer),
  initJpegEncoder({ locateFile: () => jpegEncoderUrl }),
]).then(
  () => sendMessage({ type: 'ready' }),
  (error) => sendMessage(createErrorMessage(error)),
);
