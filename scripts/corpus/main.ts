import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createNodeEngine } from '../engine/nodeEngine';
import { PROJECT_ROOT, resolveArgumentPath } from '../engine/paths';
import { type CorpusCheck, type CorpusFile, readManifest } from './corpus';

const USAGE = 'Usage: npm run test:corpus -- <directory> [check name filter] [file path filter]';
const CHECKS_DIRECTORY = path.join(__dirname, 'checks');
const OUTPUT_ROOT = path.join(PROJECT_ROOT, 'build/corpus');

const engine = createNodeEngine();

/** Prints one line, and returns whether the check passed. */
async function runCheck(name: string, check: CorpusCheck, file: CorpusFile): Promise<boolean> {
  const outputDirectory = path.join(OUTPUT_ROOT, name, file.relativePath.replaceAll('/', '_'));
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  try {
    const summary = await check.run(file, { engine, outputDirectory });
    console.log(`pass  ${name}  ${file.relativePath}  ${summary}`);
    return true;
  } catch (error) {
    console.log(`FAIL  ${name}  ${file.relativePath}  ${error}`);
    return false;
  }
}

async function main([directory, checkFilter = '', pathFilter = '']: string[]): Promise<void> {
  if (!directory) throw new Error(USAGE);
  const files = readManifest(resolveArgumentPath(directory)).filter(({ relativePath }) =>
    relativePath.includes(pathFilter),
  );
  const checkNames = readdirSync(CHECKS_DIRECTORY)
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => name.includes(checkFilter));

  const results: boolean[] = [];
  for (const name of checkNames) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the name is found at run time
    const check: CorpusCheck = require(path.join(CHECKS_DIRECTORY, name)).default;
    for (const file of files.filter(({ kind }) => check.kinds.includes(kind))) {
      results.push(await runCheck(name, check, file));
    }
    await check.close?.();
  }

  const failureCount = results.filter((hasPassed) => !hasPassed).length;
  console.log(`${results.length - failureCount} passed, ${failureCount} failed`);
  if (failureCount > 0 || results.length === 0) process.exitCode = 1;
}

main(process.argv.slice(2)).catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
