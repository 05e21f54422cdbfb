import { checkCompression } from '../checkCompression';
import type { CorpusCheck } from '../corpus';

export default {
  kinds: ['pdf', 'scans'],
  async run(file, environment) {
    return (await checkCompression(file, { mode: 'level', level: 'high' }, environment)).summary;
  },
} satisfies CorpusCheck;
