import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { EngineService } from '@/services/engine';

/** One row of manifest.tsv. */
export interface CorpusFile {
  /** Absolute. */
  filePath: string;
  /** As the manifest gives it. */
  relativePath: string;
  /** `pdf`, `scans`, `images` or `barcodes`. */
  kind: string;
  password?: string;
  expected: string;
}

export interface CheckEnvironment {
  engine: EngineService;
  /** Empty, and used by this check and file alone. */
  outputDirectory: string;
}

/** The default export of each module in checks/. The file name is the check's name. */
export interface CorpusCheck {
  /** The values of `kind` that the check applies to. */
  kinds: string[];
  /** Throws if the check fails. Returns a short summary for the report. */
  run(file: CorpusFile, environment: CheckEnvironment): Promise<string>;
  /** Called once after the last file, to release what `run` has started. */
  close?(): Promise<void>;
}

export function readManifest(corpusDirectory: string): CorpusFile[] {
  const [columns, ...rows] = readFileSync(path.join(corpusDirectory, 'manifest.tsv'), 'utf8')
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map((row) => {
    const getCell = (column: string) => row[columns.indexOf(column)] ?? '';
    return {
      filePath: path.join(corpusDirectory, getCell('path')),
      relativePath: getCell('path'),
      kind: getCell('kind'),
      password: getCell('password') || undefined,
      expected: getCell('expected'),
    };
  });
}
