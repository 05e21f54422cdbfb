import { statSync } from 'node:fs';

import { BYTES_PER_KB, getFitStatus } from '@/domain/compressGoal';

import { checkCompression } from '../checkCompression';
import type { CorpusCheck } from '../corpus';

export default {
  kinds: ['pdf', 'scans'],
  async run(file, environment) {
    const maxKB = Math.ceil(statSync(file.filePath).size / 2 / BYTES_PER_KB);
    const goal = { mode: 'target', limit: { maxKB } } as const;
    const { sizeBytes, summary } = await checkCompression(file, goal, environment);
    return `${getFitStatus(sizeBytes, maxKB).status}, ${summary}`;
  },
} satisfies CorpusCheck;
