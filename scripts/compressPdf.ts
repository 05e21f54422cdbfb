import { pathToFileURL } from 'node:url';

import { getFitStatus } from '@/domain/compressGoal';
import { getErrorCode } from '@/domain/errors';

import { createNodeEngine } from './engine/nodeEngine';
import { resolveArgumentPath } from './engine/paths';

const USAGE = 'Usage: npm run --silent compress-pdf -- <input> <targetKB> <output>';

function resolveUri(filePath: string): string {
  return pathToFileURL(resolveArgumentPath(filePath)).href;
}

async function main([inputPath, targetKB, outputPath]: string[]): Promise<void> {
  const maxKB = Number(targetKB);
  if (!outputPath || !Number.isFinite(maxKB) || maxKB <= 0) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }
  const { sizeBytes, pageCount, notices } = await createNodeEngine().run('compressPdf', {
    input: { uri: resolveUri(inputPath) },
    goal: { mode: 'target', limit: { maxKB } },
    outputUri: resolveUri(outputPath),
  });
  const status = getFitStatus(sizeBytes, maxKB);
  console.log(JSON.stringify({ ...status, resultBytes: sizeBytes, pageCount, notices }));
}

main(process.argv.slice(2)).catch((error) => {
  console.error(`${getErrorCode(error)}: ${error}`);
  process.exitCode = 1;
});
