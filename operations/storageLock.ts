import { createSerialQueue } from '@/domain/createSerialQueue';

/**
 * Serializes the operations that change Library files or profiles, so that none sees another's
 * intermediate state. It is not reentrant.
 */
export const withStorageLock = createSerialQueue();
