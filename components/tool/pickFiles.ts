import { t } from 'i18next';

import { pickLibraryFiles, type PickOptions } from '@/components/files/pickLibraryFiles';
import { showMenu } from '@/components/ui/dialogs';
import { showError } from '@/components/ui/showError';
import { showSnackbar } from '@/components/ui/Snackbar';
import { ACCENTS } from '@/constants/theme';
import { getErrorCode } from '@/domain/errors';
import type { PickedFile } from '@/domain/files';
import { MAX_FILE_COUNT } from '@/domain/inputLimits';
import { getRecordFile } from '@/operations/locations';
import type { Services } from '@/services';
import { savePendingTool, type PendingTool } from '@/stores/pendingTool';

const PICKERS = {
  camera: { icon: 'camera-outline', accent: ACCENTS.pink },
  gallery: { icon: 'image-outline', accent: ACCENTS.violet },
  document: { icon: 'file-document-outline', accent: ACCENTS.blue },
  scanner: { icon: 'line-scan', accent: ACCENTS.green },
  library: { icon: 'bookshelf', accent: ACCENTS.indigo },
} as const;

export type Picker = keyof typeof PICKERS;

const ALL_PICKERS = Object.keys(PICKERS) as Picker[];
const PDF_PICKERS: Picker[] = ['document', 'library'];

export interface PickRequest extends PickOptions {
  /** Opens this picker directly, without the source sheet. */
  picker?: Picker;
  title?: string;
}

export interface PickResult {
  /** The picker that produced `files`: `camera` when the scanner was chosen but is unavailable. */
  picker: Picker;
  files: PickedFile[];
}

function choosePicker({ kinds, multiple, title }: PickRequest) {
  const pickers = kinds.includes('image') ? ALL_PICKERS : PDF_PICKERS;
  return showMenu({
    title: title ?? t(multiple ? 'source.chooseFiles' : 'source.chooseFile'),
    options: pickers.map((picker) => ({
      value: picker,
      ...PICKERS[picker],
      title: t(`source.${picker}.title`),
      subtitle: t(`source.${picker}.subtitle`),
    })),
  });
}

async function openPicker(
  picker: Picker,
  request: PickRequest,
  services: Services,
): Promise<PickResult | undefined> {
  const { pickers, files } = services;
  const { kinds, multiple } = request;
  switch (picker) {
    case 'camera':
      return { picker, files: await pickers.takePhoto() };
    case 'gallery':
      return { picker, files: await pickers.pickPhotos({ multiple }) };
    case 'document':
      return { picker, files: await pickers.pickDocuments({ kinds, multiple }) };
    case 'scanner':
      try {
        return {
          picker,
          files: await pickers.scanPages({ maxPageCount: multiple ? MAX_FILE_COUNT : 1 }),
        };
      } catch (error) {
        if (getErrorCode(error) !== 'scannerUnavailable') throw error;
        showSnackbar({ message: t('errors.scannerUnavailable.title') });
        return openPicker('camera', request, services);
      }
    case 'library': {
      const records = await pickLibraryFiles({ kinds, multiple });
      if (!records) return showSourcePicker({ ...request, picker: undefined }, services);
      return { picker, files: records.map((record) => getRecordFile(files, record)) };
    }
  }
}

async function showSourcePicker(request: PickRequest, services: Services) {
  const picker = request.picker ?? (await choosePicker(request));
  return picker && openPicker(picker, request, services);
}

/** Shows the source sheet, then the chosen picker. Resolves to undefined after a cancel or an error. */
export async function pickFiles(
  request: PickRequest,
  pendingTool: PendingTool,
  services: Services,
) {
  // The record only serves recovery after an activity restart, so its failure blocks no picker.
  await savePendingTool(pendingTool).catch(() => undefined);
  try {
    const pick = await showSourcePicker(request, services);
    return pick?.files.length ? pick : undefined;
  } catch (error) {
    await showError(getErrorCode(error), services.system);
    return undefined;
  }
}
