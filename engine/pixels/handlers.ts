import type { JobHandlers } from '../jobContext';
import type { PixelJobs } from '../protocol/pixelJobs';

export const pixelHandlers: JobHandlers<keyof PixelJobs> = {};
