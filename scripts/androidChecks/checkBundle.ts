import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../engine/paths';
import { runExpo } from './runCommand';

const NON_APP_SOURCE_PATTERN = /^\/(dev|scripts|bench|e2e|__tests__|engine(?!\/protocol))\//;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the path of each bundled module, from the project root. */
function readSourcePaths(sourceMapPath: string): string[] {
  const { sections }: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(({ map }) => map.sources)
    .map((source) => source.replace(PROJECT_ROOT, ''));
}

/** Builds the bundle and resources with the command that Gradle runs for a release. */
export function checkBundle(outputDirectory: string): void {
  const bundlePath = join(outputDirectory, 'index.android.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const resourceDirectory = join(outputDirectory, 'res');
  runExpo(
    [
      'export:embed',
      '--platform=android',
      '--dev=false',
      `--entry-file=${join(PROJECT_ROOT, 'index.ts')}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${resourceDirectory}`,
    ],
    PROJECT_ROOT,
  );

  const sourcePaths = readSourcePaths(sourceMapPath);
  assert.ok(sourcePaths.includes('/adapters/index.ts'), 'sources lacks /adapters/index.ts');
  assert.deepEqual(
    sourcePaths.filter((path) => NON_APP_SOURCE_PATTERN.test(path) || path.includes('expo-router')),
    [],
    'the bundle contains modules that are not app code',
  );

  const enginePage = readFileSync(join(resourceDirectory, 'raw/assets_engine.html'));
  assert.ok(
    enginePage.equals(readFileSync(join(PROJECT_ROOT, 'assets/engine.html'))),
    'raw/assets_engine.html differs from assets/engine.html',
  );
}
