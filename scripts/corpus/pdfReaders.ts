import { spawnSync } from 'node:child_process';

/** A PDF on disk, for qpdf and poppler, which share no code with the engine. */
export interface PdfFile {
  filePath: string;
  password?: string;
}

const QPDF_WARNING_STATUS = 3;
const THUMBNAIL_SIDE_PX = 64;

function runTool(command: string, args: string[], allowedStatuses = [0]): Buffer {
  const { error, status, stdout, stderr } = spawnSync(command, args, { maxBuffer: 2 ** 30 });
  if (error) throw error;
  if (status === null || !allowedStatuses.includes(status)) {
    throw new Error(`${command} exited with status ${status}: ${stderr.subarray(0, 300)}`);
  }
  return stdout;
}

function runPoppler(command: string, file: PdfFile, options: string[], output: string[] = []) {
  return runTool(command, ['-upw', file.password ?? '', ...options, file.filePath, ...output]);
}

function runQpdf({ filePath, password = '' }: PdfFile, options: string[], statuses?: number[]) {
  return runTool('qpdf', [`--password=${password}`, ...options, filePath], statuses);
}

/** By path. Split checks hundreds of outputs against one input. */
const checkStatuses = new Map<string, number | null>();

function hasWarnings({ filePath, password = '' }: PdfFile): boolean {
  if (!checkStatuses.has(filePath)) {
    const { status } = spawnSync('qpdf', [`--password=${password}`, '--check', filePath]);
    checkStatuses.set(filePath, status);
  }
  return checkStatuses.get(filePath) === QPDF_WARNING_STATUS;
}

/** Throws on a structural error, and on a warning unless `input` has warnings too. */
export function assertValidPdf(output: PdfFile, input?: PdfFile): void {
  try {
    runQpdf(output, ['--check']);
  } catch (error) {
    if (!input || !hasWarnings(input)) throw error;
    runQpdf(output, ['--check'], [0, QPDF_WARNING_STATUS]);
  }
}

/** Each page's displayed size in whole points, such as `595x842`. */
export function readPageSizes(file: PdfFile): string[] {
  const info = runPoppler('pdfinfo', file, ['-l', '-1']).toString();
  const pages = info.matchAll(/size: +([\d.]+) x ([\d.]+) pts.*\nPage +\d+ rot: +(\d+)/g);
  return [...pages].map(([, width, height, rotation]) => {
    const sides = [width, height].map((side) => Math.round(Number(side)));
    return (Number(rotation) % 180 === 0 ? sides : sides.reverse()).join('x');
  });
}

export function readText(file: PdfFile): string {
  return runPoppler('pdftotext', file, [], ['-']).toString();
}

/** The RGB pixels of each page, at THUMBNAIL_SIDE_PX a side. */
export function renderThumbnails(file: PdfFile, flags: string[] = []): Buffer[] {
  const side = String(THUMBNAIL_SIDE_PX);
  const options = [...flags, '-cropbox', '-scale-to-x', side, '-scale-to-y', side];
  const ppm = runPoppler('pdftoppm', file, options);
  const headerBytes = `P6\n${side} ${side}\n255\n`.length;
  const pageBytes = headerBytes + 3 * THUMBNAIL_SIDE_PX ** 2;
  return Array.from({ length: ppm.length / pageBytes }, (_, index) =>
    ppm.subarray(index * pageBytes + headerBytes, (index + 1) * pageBytes),
  );
}

interface QpdfOutline {
  title: string;
  destpageposfrom1: number | null;
  kids: QpdfOutline[];
}

interface QpdfJson {
  outlines: QpdfOutline[];
  acroform?: { fields: { fullname: string; fieldtype: string; value: unknown }[] };
}

function flattenOutlines(outlines: QpdfOutline[]): string[] {
  return outlines.flatMap(({ title, destpageposfrom1, kids }) => [
    `${title} -> ${destpageposfrom1}`,
    ...flattenOutlines(kids),
  ]);
}

/** A copy without encryption, object streams or unreferenced objects. Streams stay encoded. */
export function readPlainPdf({ filePath, password = '' }: PdfFile): Buffer {
  const options = ['--decrypt', '--object-streams=disable', '--stream-data=preserve'];
  const args = [`--password=${password}`, ...options, filePath, '-'];
  return runTool('qpdf', args, [0, QPDF_WARNING_STATUS]);
}

/** What a rewrite must keep, besides the pages and their text. */
export function readStructure(file: PdfFile) {
  const statuses = [0, QPDF_WARNING_STATUS];
  const plainPdf = readPlainPdf(file);
  const plainText = plainPdf.toString('latin1');
  // qpdf fails on the `acroform` key of some files that have no form.
  const keys = plainPdf.includes('/AcroForm') ? ['outlines', 'acroform'] : ['outlines'];
  const jsonOptions = ['--json', ...keys.map((key) => `--json-key=${key}`)];
  const json: QpdfJson = JSON.parse(runQpdf(file, jsonOptions, statuses).toString());
  return {
    bookmarks: flattenOutlines(json.outlines),
    formValues: json.acroform?.fields
      .filter(({ fieldtype }) => fieldtype !== '/Sig')
      .map(({ fullname, value }) => [fullname, value]),
    linkCount: plainText.match(/\/Subtype \/Link\b/g)?.length ?? 0,
    urls: plainText.match(/\/URI \(.*?\)/g)?.sort(),
    hasSignature: plainPdf.includes('/ByteRange'),
  };
}
