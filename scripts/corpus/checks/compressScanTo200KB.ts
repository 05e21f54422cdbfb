import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { BYTES_PER_KB, getTargetRange } from '@/domain/compressGoal';

import { checkCompression } from '../checkCompression';
import type { CorpusCheck } from '../corpus';

const LIMIT = { maxKB: 200 };
const MIN_RESULT_BYTES = 0.85 * LIMIT.maxKB * BYTES_PER_KB;

export default {
  kinds: ['scans'],
  async run(file, environment) {
    const goal = { mode: 'target', limit: LIMIT } as const;
    const { sizeBytes, summary } = await checkCompression(file, goal, environment);
    assert.ok(sizeBytes <= getTargetRange(LIMIT).maxBytes, `over the limit: ${summary}`);
    assert.ok(
      sizeBytes >= Math.min(MIN_RESULT_BYTES, statSync(file.filePath).size),
      `under 85% of the limit: ${summary}`,
    );
    return summary;
  },
} satisfies CorpusCheck;
