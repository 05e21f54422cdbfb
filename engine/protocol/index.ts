import type { DocumentJobs } from './documentJobs';
import type { EditJobs } from './editJobs';
import type { PixelJobs } from './pixelJobs';

/** Every job that the engine runs, by name. */
export type EngineJobs = DocumentJobs & EditJobs & PixelJobs;
export type JobName = keyof EngineJobs;
export type JobParams<Name extends JobName> = EngineJobs[Name]['params'];
export type JobResult<Name extends JobName> = EngineJobs[Name]['result'];
