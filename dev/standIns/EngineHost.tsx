import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { EngineHostProps } from '@/services/engineHost';

import { ASSET_URLS } from '../device/offlineAssets';
import { findBlob, isFileUri } from '../device/storage';

/**
 * Runs before the engine's own script, and provides what react-native-webview does. The page's
 * content security policy stays as built, so each file that a message names arrives with it as a
 * Blob, and a request for its URI reads that Blob.
 */
const BRIDGE_SCRIPT = `<script>{
  const objectUrls = new Map();
  const open = XMLHttpRequest.prototype.open;
  XMLHttpRequest.prototype.open = function (method, uri, ...rest) {
    open.call(this, method, objectUrls.get(uri) ?? uri, ...rest);
  };
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
  addEventListener('message', ({ data: { message, files } }) => {
    for (const { uri, blob } of files) {
      URL.revokeObjectURL(objectUrls.get(uri));
      objectUrls.set(uri, blob && URL.createObjectURL(blob));
    }
    document.dispatchEvent(new MessageEvent('message', { data: message }));
  });
}</script>`;

const engineEvents = new EventTarget();

/** Ends the engine page, as Android does to a WebView that runs out of memory. */
export function killEngine(): void {
  engineEvents.dispatchEvent(new Event('kill'));
}

async function loadEnginePage(): Promise<string> {
  const response = await fetch(ASSET_URLS.engine);
  if (!response.ok) throw new Error(`engine page request returned status ${response.status}`);
  const html = await response.text();
  return html.replace('<script', `${BRIDGE_SCRIPT}<script`);
}

function findNamedFiles(message: string) {
  const uris = new Set<string>();
  JSON.parse(message, (_key, value: unknown) => {
    if (typeof value === 'string' && isFileUri(value)) uris.add(value);
    return value;
  });
  return Promise.all([...uris].map(async (uri) => ({ uri, blob: await findBlob(uri) })));
}

/** The sandbox gives the page its own process in Chromium, as a WebView has on Android. */
export function EngineHost({ ref, onMessage, onCrash }: EngineHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const lastDeliveryRef = useRef(Promise.resolve());
  const reportMessage = useEffectEvent(onMessage);
  const reportCrash = useEffectEvent(onCrash);

  useImperativeHandle(
    ref,
    () => ({
      postMessage(message) {
        lastDeliveryRef.current = lastDeliveryRef.current.then(async () => {
          const files = await findNamedFiles(message);
          frameRef.current?.contentWindow?.postMessage({ message, files }, '*');
        });
      },
    }),
    [],
  );

  useEffect(() => {
    const frame = frameRef.current!;
    const controller = new AbortController();
    const { signal } = controller;
    const handleMessage = (event: MessageEvent<string>) => {
      if (event.source === frame.contentWindow) reportMessage(event.data);
    };
    const crashPage = () => {
      if (signal.aborted) return;
      controller.abort();
      frame.srcdoc = '';
      reportCrash();
    };
    addEventListener('message', handleMessage, { signal });
    engineEvents.addEventListener('kill', crashPage, { signal });
    loadEnginePage().then((html) => {
      if (!signal.aborted) frame.srcdoc = html;
    }, crashPage);
    return () => controller.abort();
  }, []);

  return <iframe ref={frameRef} title="Engine" sandbox="allow-scripts" hidden />;
}
