import type { ErrorCode } from '@/domain/errors';
import type { JobProgress } from '@/domain/progress';

import type { JobName, JobParams, JobResult } from './index';

/** The first version whose content security policy accepts `wasm-unsafe-eval`. */
export const MIN_CHROME_VERSION = 97;

/** From the app to the page, as JSON in a `message` event on `document`. */
export type HostMessage =
  | { type: 'run'; name: JobName; params: JobParams<JobName> }
  | { type: 'cancel' }
  /** Acknowledges one `chunk`. After a failed write the app sends `cancel` first. */
  | { type: 'chunkHandled' };

/**
 * From the page to the app, as JSON through `window.ReactNativeWebView.postMessage`. One job runs
 * at a time and ends with one `result` or `error`, so messages carry no job id.
 */
export type PageMessage =
  /** Sent by an ES5 script, which also runs in a WebView that cannot parse the engine. */
  | { type: 'loading'; userAgent: string }
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'progress'; progress: JobProgress }
  | { type: 'chunk'; uri: string; base64: string; append: boolean }
  | { type: 'result'; result: JobResult<JobName> }
  | { type: 'error'; code: ErrorCode; message: string };
