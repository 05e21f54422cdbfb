export type PixelJobs = Record<never, never>;
