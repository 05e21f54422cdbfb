import { PREVIEW_URL } from './config';

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${PREVIEW_URL} does not serve the preview`);
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`bundling failed with status ${response.status}: ${body}`);
}
