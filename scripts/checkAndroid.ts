import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundle } from './androidChecks/checkBundle';
import { checkManifests } from './androidChecks/checkManifests';
import { checkWorklets } from './androidChecks/checkWorklets';

async function checkAndroid() {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'form-naap-android-'));
  try {
    checkWorklets();
    console.log('Worklets: each calls only worklets, and captures only initialized values.');
    await checkManifests(join(temporaryDirectory, 'project'));
    console.log(
      'Manifests: permissions, intent filters, queries and backup rules are as expected.',
    );
    checkBundle(join(temporaryDirectory, 'bundle'));
    console.log('Release bundle: contains the engine page and no development code.');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkAndroid();
