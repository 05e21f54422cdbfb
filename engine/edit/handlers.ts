import type { JobHandlers } from '../jobContext';
import type { EditJobs } from '../protocol/editJobs';

export const editHandlers: JobHandlers<keyof EditJobs> = {};
