import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { chromium, type LaunchOptions, type Page } from '@playwright/test';

import type { EngineService } from '@/services/engine';
import { createEngineClient } from '@/services/engineClient';
import type { EngineOutputFiles } from '@/services/engineClientJob';

import { ENGINE_HTML_PATH } from './paths';

export interface ChromiumEngine extends EngineService {
  page: Page;
  close(): Promise<void>;
}

const outputFiles: EngineOutputFiles = {
  async writeBase64(uri, base64, options) {
    const filePath = fileURLToPath(uri);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, base64, { encoding: 'base64', flag: options?.append ? 'a' : 'w' });
  },
  remove: (uri) => rm(fileURLToPath(uri), { force: true }),
};

/** Runs the built page from file:// through the app's own client, as the phone's WebView does. */
export async function launchChromiumEngine(options: LaunchOptions): Promise<ChromiumEngine> {
  // The flag is Chromium's equivalent of the WebView's allowFileAccessFromFileURLs.
  const args = [...(options.args ?? []), '--allow-file-access-from-files'];
  const browser = await chromium.launch({ ...options, args });
  const page = await browser.newPage();
  const client = createEngineClient(outputFiles);

  await page.exposeFunction('postEngineMessage', client.handleMessage);
  await page.addInitScript('window.ReactNativeWebView = { postMessage: postEngineMessage };');
  page.on('crash', client.handleCrash);
  client.attachHost({
    postMessage(message) {
      page
        .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), message)
        .catch(client.handleCrash);
    },
  });
  const unsubscribe = client.subscribe(() => {
    if (client.getHostKey() === null) return;
    page.goto(pathToFileURL(ENGINE_HTML_PATH).href).catch(client.handleCrash);
  });

  return {
    run: client.run,
    page,
    async close() {
      unsubscribe();
      await browser.close();
      // Stops the client's idle timer, which would keep the process alive.
      client.handleCrash();
    },
  };
}
