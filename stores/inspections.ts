import { create } from 'zustand';

import type { Inspection } from '@/domain/kitStatus';

/** By file id, in memory only. A Library file's bytes never change, so its facts stay valid. */
export const useInspectionStore = create<Partial<Record<string, Inspection>>>(() => ({}));
