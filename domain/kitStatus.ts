import type { ErrorCode } from './errors';
import { buildFileName, splitFileName } from './fileNames';
import type { OutputMime } from './files';
import { MAX_PORTAL_STEM_LENGTH, type FormKit, type Slot } from './kit';
import type { FileRecord } from './records';
import { findSlotProblems, type FileFacts, type SlotProblem } from './slotCheck';

/** The outcome of reading a file's bytes. */
export type Inspection = { facts: FileFacts } | { errorCode: ErrorCode };

export type SlotState = { slot: Slot } & (
  | { status: 'empty'; record?: undefined }
  | { status: 'checking'; record: FileRecord }
  | { status: 'unreadable'; record: FileRecord; errorCode: ErrorCode }
  | { status: 'ready'; record: FileRecord; facts: FileFacts }
  | { status: 'refused'; record: FileRecord; facts: FileFacts; problems: SlotProblem[] }
);

/** A Library file and the name that it leaves the app under. */
export interface KitExport {
  record: FileRecord;
  name: string;
}

export interface KitStatus {
  slotStates: SlotState[];
  readyCount: number;
  attachments: FileRecord[];
  /** The files of the ready slots, then the attachments. */
  exports: KitExport[];
}

/** The ASCII letters and digits of `text`, joined by underscores. The result can be empty. */
export function buildPortalStem(text: string): string {
  return (text.match(/[A-Za-z0-9]+/g) ?? []).join('_').slice(0, MAX_PORTAL_STEM_LENGTH);
}

/** Returns a function that names files, and numbers a repeated name: photo.jpg, photo_2.jpg. */
function createFileNamer() {
  const usedNames = new Set<string>();
  return (stem: string, mime: OutputMime): string => {
    let name = buildFileName(stem, mime);
    for (let counter = 2; usedNames.has(name.toLowerCase()); counter++) {
      name = buildFileName(`${stem}_${counter}`, mime);
    }
    usedNames.add(name.toLowerCase());
    return name;
  };
}

function getSlotState(slot: Slot, record?: FileRecord, inspection?: Inspection): SlotState {
  if (!record) return { slot, status: 'empty' };
  if (!inspection) return { slot, status: 'checking', record };
  if ('errorCode' in inspection) return { slot, status: 'unreadable', record, ...inspection };
  const { facts } = inspection;
  const problems = findSlotProblems(facts, slot.rule);
  return problems.length === 0
    ? { slot, status: 'ready', record, facts }
    : { slot, status: 'refused', record, facts, problems };
}

/** A file id that is not in `libraryFiles` counts as absent. `inspections` is keyed by file id. */
export function getKitStatus(
  kit: FormKit,
  libraryFiles: FileRecord[],
  inspections: Partial<Record<string, Inspection>>,
): KitStatus {
  const findRecord = (fileId?: string) => libraryFiles.find((record) => record.id === fileId);
  const slotStates = kit.slots.map((slot) => {
    const record = findRecord(slot.fileId);
    return getSlotState(slot, record, record && inspections[record.id]);
  });
  const attachments = kit.fileIds.flatMap((fileId) => findRecord(fileId) ?? []);

  const nameFile = createFileNamer();
  // Every slot reserves its name, so that no other file is exported under the name of an empty one.
  const slotExports = slotStates.flatMap((state) => {
    const name = nameFile(state.slot.rule.fileName, state.slot.rule.mime);
    return state.status === 'ready' ? [{ record: state.record, name }] : [];
  });
  const attachmentExports = attachments.map((record) => ({
    record,
    name: nameFile(buildPortalStem(splitFileName(record.name).stem), record.mime),
  }));
  return {
    slotStates,
    readyCount: slotExports.length,
    attachments,
    exports: [...slotExports, ...attachmentExports],
  };
}
