import path from 'node:path';

import { expect, type Locator, type Page, type TestInfo } from '@playwright/test';

import { DEFAULT_PROFILE_ID, type Settings } from '@/domain/records';
import { PROJECT_ROOT } from '@/scripts/engine/paths';

import type { LaunchKind } from '../../dev/device/launchFiles';
import type { SentItem } from '../../dev/device/outbox';
import type { Switches } from '../../dev/device/switches';
import type { SampleName } from '../../dev/samples';
import { drawCameraScene, installCamera } from './camera';
import { seedStorage } from './seedStorage';
import { getVariantName, type Variant } from './variants';

export interface InputFile {
  name: string;
  bytes: Uint8Array;
}

export interface OutputFile {
  name: string;
  /** Below Downloads, such as `Form Naap/Asha/photo.jpg`. For a shared file, its name. */
  path: string;
  bytes: Buffer;
}

export interface Sent extends Omit<SentItem, 'files'> {
  files: (OutputFile & { mime: string })[];
}

interface OpenOptions {
  switches?: Partial<Switches>;
  /** Stored records by their AsyncStorage key. */
  records?: Record<string, unknown>;
  isFirstRun?: boolean;
}

/** A status bar and a gesture bar, in dp. */
const SAFE_AREA_INSETS = { top: 24, bottom: 16 };
const STARTUP_TIMEOUT_MS = 90_000;
/** Springs and sheet transitions run in JavaScript, where Playwright cannot finish them early. */
const ANIMATION_SETTLE_MS = 450;

/** Drives the stand-in phone around the app. The app itself is driven through `page`. */
export class Phone {
  private readonly systemDialog: Locator;

  constructor(
    private readonly page: Page,
    private readonly testInfo: TestInfo,
    private readonly variant: Variant,
  ) {
    this.systemDialog = page.locator('dialog.system[open]');
  }

  /** Starts the app, as a new installation that has passed its first-run screen. */
  async openApp({ switches = {}, records = {}, isFirstRun = false }: OpenOptions = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const settings: Settings = {
      language: this.variant.language,
      theme: 'system',
      activeProfileId: DEFAULT_PROFILE_ID,
    };
    await this.page.addInitScript(seedStorage, {
      switches,
      records: isFirstRun ? records : { settings, ...records },
    });
    await this.page.addInitScript(installCamera);
    await this.page.goto('/');
    await this.waitUntilStarted();
  }

  /** Ends the process and starts it again. Files, records and switches stay. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  async setSwitches(switches: Partial<Switches>): Promise<void> {
    await this.page.evaluate((changes) => window.preview.setSwitches(changes), switches);
  }

  /** Resolves to false where Android would leave the app. */
  pressBack(): Promise<boolean> {
    return this.page.evaluate(() => window.preview.pressBack());
  }

  async killEngine(): Promise<void> {
    await this.page.evaluate(() => window.preview.killEngine());
  }

  /** Airplane mode: every later request fails, so the page cannot be reloaded. */
  async blockNetwork(): Promise<void> {
    await this.page.evaluate(() => window.preview.cacheOfflineAssets());
    await this.page.context().setOffline(true);
  }

  /** One of the preview's samples, as an input for any other method. */
  async createSample(name: SampleName): Promise<InputFile> {
    const bytes = await this.page.evaluate(async (sampleName) => {
      const file = await window.preview.createSampleFile(sampleName);
      return new Uint8Array(await file.arrayBuffer());
    }, name);
    return { name, bytes };
  }

  /** Puts `image` in front of the live camera, before or after the app opens it. */
  async pointCameraAt(image: InputFile): Promise<void> {
    await this.page.evaluate(drawCameraScene, new Uint8Array(image.bytes));
  }

  /** Call after the tap that opens a picker. A string is a path on disk, needed above 50 MB. */
  async answerPicker(files: InputFile[] | string[]): Promise<void> {
    const input = this.systemDialog.locator('input[type=file]');
    await input.setInputFiles(isPathList(files) ? files : files.map(toFilePayload));
  }

  /** Call after the tap that opens a picker. */
  async answerPickerWithSamples(...names: SampleName[]): Promise<void> {
    const input = this.systemDialog.locator('input[type=file]');
    const isMultiple = (await input.getAttribute('multiple')) !== null;
    for (const name of names) await this.systemDialog.getByTestId(`sample-${name}`).click();
    if (isMultiple) await this.systemDialog.getByTestId('use-samples').click();
    await expect(input).toHaveCount(0);
  }

  async cancelPicker(): Promise<void> {
    await this.systemDialog.getByTestId('system-close').click();
  }

  /** Shares `files` with the running app. No files stands for a text or link share. */
  async shareWithApp(files: InputFile[]): Promise<void> {
    await this.page.evaluate(
      (inputs) =>
        window.preview.sendShare(inputs.map(({ name, bytes }) => new File([bytes], name))),
      files.map(toSerializable),
    );
  }

  /** Restarts the app by a share, or with a photo taken while Android had destroyed the app. */
  async restartAppWith(kind: LaunchKind, files: InputFile[]): Promise<void> {
    await this.page.evaluate(
      (launch) =>
        window.preview.stageLaunchFiles(
          launch.kind,
          launch.inputs.map(({ name, bytes }) => new File([bytes], name)),
        ),
      { kind, inputs: files.map(toSerializable) },
    );
    await this.restartApp();
  }

  /** Call after the tap that shares or opens a link. Reads what was sent, and returns to the app. */
  async receiveSent(): Promise<Sent> {
    await this.systemDialog.waitFor();
    const item = await this.page.evaluate(() => window.preview.listSentItems().at(-1));
    if (!item) throw new Error('a system dialog is open, but the app has sent nothing');
    const files = await Promise.all(
      item.files.map(async ({ uri, name, mime }) => ({
        name,
        mime,
        path: name,
        bytes: await this.readBytes(uri),
      })),
    );
    await this.systemDialog.getByTestId('system-close').click();
    return { ...item, files };
  }

  /** Every file in Downloads, sorted by path. */
  async readDownloads(): Promise<OutputFile[]> {
    const files = await this.page.evaluate(() => window.preview.listDownloads());
    return Promise.all(
      files.map(async (file) => ({
        name: path.posix.basename(file.path),
        path: file.path,
        bytes: await this.readBytes(file.uri),
      })),
    );
  }

  /** Waits until Downloads holds exactly `fileCount` files, and reads them. */
  async waitForDownloads(fileCount = 1): Promise<OutputFile[]> {
    await expect
      .poll(() => this.page.evaluate(() => window.preview.listDownloads()))
      .toHaveLength(fileCount);
    return this.readDownloads();
  }

  /** The app's own files. Each `path` starts with `cache/` or `files/`. */
  listPrivateFiles(): Promise<{ uri: string; path: string }[]> {
    return this.page.evaluate(() => window.preview.listPrivateFiles());
  }

  async readBytes(uri: string): Promise<Buffer> {
    const bytes = await this.page.evaluate(async (fileUri) => {
      const response = await fetch(fileUri);
      if (!response.ok) throw new Error(`uri ${fileUri} does not exist`);
      return new Uint8Array(await response.arrayBuffer());
    }, uri);
    return Buffer.from(bytes);
  }

  /** Writes a file without the app's knowledge. `filePath` starts with `cache/` or `files/`. */
  async writePrivateFile(filePath: string, bytes: Uint8Array): Promise<void> {
    await this.page.evaluate(
      (file) => window.preview.writePrivateFile(file.name, file.bytes),
      toSerializable({ name: filePath, bytes }),
    );
  }

  /** Removes a file without the app's knowledge. */
  async removeFile(uri: string): Promise<void> {
    await this.page.evaluate((fileUri) => window.preview.removeFile(fileUri), uri);
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Writes build/screenshots/<spec>/<name>.<variant>.png. */
  async captureScreen(name: string): Promise<void> {
    const [specName] = path.basename(this.testInfo.file).split('.');
    const fileName = `${name}.${getVariantName(this.variant)}.png`;
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.screenshot({
      path: path.join(PROJECT_ROOT, 'build/screenshots', specName, fileName),
    });
  }

  private async waitUntilStarted(): Promise<void> {
    // The app draws no text until its fonts and records have loaded.
    await expect(this.page.locator('#root')).toContainText(/\S/, { timeout: STARTUP_TIMEOUT_MS });
  }
}

function isPathList(files: InputFile[] | string[]): files is string[] {
  return typeof files[0] === 'string';
}

/** The app detects a type from the bytes, so the MIME type is left generic. */
function toFilePayload({ name, bytes }: InputFile) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

function toSerializable({ name, bytes }: InputFile) {
  return { name, bytes: new Uint8Array(bytes) };
}
