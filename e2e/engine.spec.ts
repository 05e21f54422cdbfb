import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pathToFileURL } from 'node:url';

import { test as base, expect } from '@playwright/test';

import {
  createPhotoPdf,
  createTextPdf,
  encryptSample,
} from '@/__tests__/engine/support/samplePdfs';
import { readImageMetadata } from '@/__tests__/support/imageFixtures';
import { type ChromiumEngine, launchChromiumEngine } from '@/scripts/engine/chromiumEngine';
import { createNodeEngine } from '@/scripts/engine/nodeEngine';

const test = base.extend<{ engine: ChromiumEngine }>({
  engine: async ({ launchOptions }, provide) => {
    const engine = await launchChromiumEngine(launchOptions);
    await provide(engine);
    await engine.close();
  },
});

const createUri = (name: string) => pathToFileURL(test.info().outputPath(name)).href;
const readUri = (uri: string) => readFile(new URL(uri));

async function writeInput(bytes: Uint8Array) {
  const uri = createUri('अंकपत्र #1 50%.pdf');
  await writeFile(new URL(uri), bytes);
  return { uri };
}

test('the page writes the same bytes as the Node runner, over several chunks', async ({
  engine,
}) => {
  const input = await writeInput(await (await createPhotoPdf(5, { quality: 98 })).save());
  const goal = { mode: 'target', limit: { maxKB: 1000 } } as const;
  const [pageUri, nodeUri] = [createUri('page.pdf'), createUri('node.pdf')];

  const { sizeBytes } = await engine.run('compressPdf', { input, goal, outputUri: pageUri });
  await createNodeEngine().run('compressPdf', { input, goal, outputUri: nodeUri });

  expect(sizeBytes).toBeGreaterThan(850_000);
  expect((await readUri(pageUri)).equals(await readUri(nodeUri))).toBe(true);
});

test('the page renders a protected PDF with its password', async ({ engine }) => {
  const password = '</script>"गुप्त"';
  const { uri } = await writeInput(await encryptSample(await createTextPdf(), password));
  const pages = [{ pageIndex: 0, outputUri: createUri('page.jpg') }];

  const input = { uri, password };
  await engine.run('renderPages', { input, pages, dpi: 72, maxSidePx: 1000, quality: 80 });

  expect(await readImageMetadata(await readUri(pages[0].outputUri))).toMatchObject({ width: 432 });
});

test('the page reports a missing file', async ({ engine }) => {
  const job = engine.run('inspectPdf', { input: { uri: createUri('absent.pdf') } });
  await expect(job).rejects.toMatchObject({ code: 'missingFile' });
});

test('the page answers a cancel and runs the next job without a reload', async ({ engine }) => {
  const input = await writeInput(await (await createPhotoPdf(5)).save());
  await engine.run('inspectPdf', { input });
  const loadTime = await engine.page.evaluate('performance.timeOrigin');
  const controller = new AbortController();

  const job = engine.run(
    'compressPdf',
    { input, goal: { mode: 'level', level: 'low' }, outputUri: createUri('result.pdf') },
    { signal: controller.signal, onProgress: () => controller.abort() },
  );

  await expect(job).rejects.toMatchObject({ code: 'cancelled' });
  expect((await engine.run('inspectPdf', { input })).pageSizes).toHaveLength(5);
  expect(await engine.page.evaluate('performance.timeOrigin')).toBe(loadTime);
});

test('the page sends no HTTP request', async ({ engine }) => {
  const pdf = await (await createTextPdf()).save();
  const requestPaths: (string | undefined)[] = [];
  const server = createServer((request, response) => {
    requestPaths.push(request.url);
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*', Connection: 'close' }).end(pdf);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  try {
    await fetch(`${origin}/from-node`);
    const job = engine.run('inspectPdf', { input: { uri: `${origin}/from-page` } });
    await expect(job).rejects.toMatchObject({ code: 'missingFile' });
    expect(requestPaths).toEqual(['/from-node']);
  } finally {
    server.close();
  }
});
