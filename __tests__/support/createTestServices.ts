import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AppError } from '@/domain/errors';
import type { PickedFile } from '@/domain/files';
import type { JobProgress } from '@/domain/progress';
import type { OperationContext } from '@/operations/context';
import type { Services } from '@/services';
import { joinUri } from '@/services/files';
import type { PickerService } from '@/services/pickers';
import type {
  IncomingShare,
  IntakeService,
  OutgoingFile,
  SharingService,
} from '@/services/sharing';

import { createTestEngine } from './createTestEngine';
import {
  createTestDownloadsService,
  createTestFileService,
  type TestDownloadsService,
} from './createTestFileService';
import { createTestImageService, type TestImageService } from './createTestImageService';

export interface TestPickerService extends PickerService {
  /** Sets what the next picker resolves to or rejects with. With nothing queued it is cancelled. */
  queueResult(result: PickedFile[] | Error): void;
  releasedFiles: PickedFile[];
}

export interface TestSharingService extends SharingService {
  sharedFiles: OutgoingFile[][];
  whatsAppFiles: OutgoingFile[][];
  sharedTexts: string[];
}

export interface TestIntakeService extends IntakeService {
  receiveShare(share: IncomingShare | Promise<IncomingShare>): void;
}

export interface TestServices extends Services {
  downloads: TestDownloadsService;
  images: TestImageService;
  pickers: TestPickerService;
  sharing: TestSharingService;
  intake: TestIntakeService;
  /** Writes `bytes` outside any job directory, as a picker would. */
  createPickedFile(bytes: Uint8Array, name?: string): Promise<PickedFile>;
  /** Deletes every file of these services. */
  dispose(): Promise<void>;
}

export interface TestContext extends OperationContext {
  services: TestServices;
  /** Every call of `onProgress`. */
  progressEvents: JobProgress[];
  abort(): void;
}

/**
 * Services for Jest and Node scripts, on real files in a new temporary directory. OCR and barcode
 * scans reject and system calls do nothing: replace or spy on those that a test needs.
 */
export function createTestServices(): TestServices {
  const rootPath = mkdtempSync(path.join(tmpdir(), 'form-naap-'));
  const files = createTestFileService(rootPath);
  return {
    files,
    downloads: createTestDownloadsService(path.join(rootPath, 'Downloads'), files),
    images: createTestImageService(files),
    engine: createTestEngine(),
    pickers: createPickerService(),
    sharing: createSharingService(),
    intake: createIntakeService(),
    ocr: { recognizeText: () => Promise.reject(new AppError('ocrFailed', 'ocr is not set')) },
    barcodes: {
      scanImage: () => Promise.reject(new AppError('barcodeScannerUnavailable', 'not set')),
      hasCameraPermission: async () => true,
      requestCameraPermission: async () => true,
      Camera: () => null,
    },
    system: {
      openUrl: async () => {},
      openAppSettings: async () => {},
      openStorePage: async () => {},
      copyText: async () => {},
      subscribeToNetwork(listener) {
        listener(false);
        return () => {};
      },
    },
    EngineHost: () => null,
    async createPickedFile(bytes, name) {
      const uri = joinUri(files.cacheDirectory, 'picked', randomUUID());
      await files.writeBytes(uri, bytes);
      return { uri, name };
    },
    dispose: () => rm(rootPath, { recursive: true, force: true }),
  };
}

/** A context with its own job directory. */
export function createTestContext(services = createTestServices()): TestContext {
  const controller = new AbortController();
  const progressEvents: JobProgress[] = [];
  return {
    services,
    jobDirectory: joinUri(services.files.cacheDirectory, 'jobs', randomUUID()),
    signal: controller.signal,
    onProgress: (progress) => void progressEvents.push(progress),
    progressEvents,
    abort: () => controller.abort(),
  };
}

function createPickerService(): TestPickerService {
  const results: (PickedFile[] | Error)[] = [];
  const releasedFiles: PickedFile[] = [];
  const takeResult = async () => {
    const result = results.shift() ?? [];
    if (!Array.isArray(result)) throw result;
    return result;
  };
  return {
    takePhoto: takeResult,
    pickPhotos: takeResult,
    pickDocuments: takeResult,
    scanPages: takeResult,
    getPendingPhotos: async () => [],
    releaseFile: async (file) => void releasedFiles.push(file),
    queueResult: (result) => void results.push(result),
    releasedFiles,
  };
}

function createSharingService(): TestSharingService {
  const sharing: TestSharingService = {
    sharedFiles: [],
    whatsAppFiles: [],
    sharedTexts: [],
    shareFiles: async (files) => void sharing.sharedFiles.push(files),
    sendToWhatsApp: async (files) => void sharing.whatsAppFiles.push(files),
    shareText: async (text) => void sharing.sharedTexts.push(text),
  };
  return sharing;
}

function createIntakeService(): TestIntakeService {
  const listeners = new Set<(share: Promise<IncomingShare>) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    receiveShare: (share) => listeners.forEach((listener) => listener(Promise.resolve(share))),
  };
}
