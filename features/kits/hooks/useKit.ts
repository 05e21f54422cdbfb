import { useEffect } from 'react';

import type { FormKit } from '@/domain/kit';
import { getKitStatus, type KitStatus } from '@/domain/kitStatus';
import { useLibraryFiles } from '@/hooks/useLibraryFiles';
import { useServices } from '@/hooks/useServices';
import { inspectRecord } from '@/operations/kits/inspectFile';
import { formKits } from '@/stores/formKits';
import { useInspectionStore } from '@/stores/inspections';

/** Undefined when the active profile has no such kit. */
export function useKit(kitId: string): FormKit | undefined {
  return formKits.useStore(({ records }) => records.find(({ id }) => id === kitId));
}

/** Checks the files of `kit`, and follows changes to the Library. */
export function useKitStatus(kit: FormKit): KitStatus {
  const services = useServices();
  const libraryFiles = useLibraryFiles();
  const inspections = useInspectionStore();
  useEffect(() => {
    for (const { fileId } of kit.slots) {
      const record = libraryFiles.find(({ id }) => id === fileId);
      if (record) void inspectRecord(record, services);
    }
  }, [kit.slots, libraryFiles, services]);
  return getKitStatus(kit, libraryFiles, inspections);
}
