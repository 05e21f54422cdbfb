export type EditJobs = Record<never, never>;
