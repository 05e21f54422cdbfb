import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { showSnackbar } from '@/components/ui/Snackbar';
import type { ScanDraft, ScanDraftKey } from '@/domain/scanDraft';
import type { SourcePage } from '@/domain/sourcePages';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { removeScanDraft, saveScanDraft } from '@/operations/scanDrafts';
import { createId } from '@/services/createId';
import { scanDrafts } from '@/stores/scanDrafts';

/** Stores `pages` as a draft of the active profile after every change. */
export function useScanDraft(pages: SourcePage[]) {
  const { files } = useServices();
  const { activeProfile } = useProfiles();
  const drafts = scanDrafts.useStore((state) => state.records);
  // `replacedKeys` are drafts whose pages are now among `pages`.
  const [{ key, replacedKeys }, setKeys] = useState(() => ({
    key: { id: createId(), profileId: activeProfile.id },
    replacedKeys: [] as ScanDraftKey[],
  }));

  useEffect(() => {
    saveScanDraft(key, pages, files)
      .then(() => Promise.all(replacedKeys.map((other) => removeScanDraft(other, files))))
      .catch(() => showSnackbar({ message: t('scan.draft.saveFailed') }));
  }, [key, replacedKeys, pages, files]);

  const ownKeys = [key, ...replacedKeys];
  return {
    /** The profile's other unfinished scans, newest first. */
    otherDrafts: drafts
      .filter((draft) => !ownKeys.some(({ id }) => id === draft.id))
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    /** Continues in the files of `draft`. Add its pages to `pages` in the same render. */
    adoptDraft: (draft: ScanDraft) => setKeys({ key: draft, replacedKeys: ownKeys }),
    saveDraft: () => saveScanDraft(key, pages, files),
    removeDraft: () => removeScanDraft(key, files),
  };
}
