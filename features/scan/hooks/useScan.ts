import { t } from 'i18next';
import { useState } from 'react';

import { importWithPassword } from '@/components/tool/importFiles';
import { usePageList } from '@/components/tool/pageGrid/usePageList';
import type { Picker } from '@/components/tool/pickFiles';
import { useTool } from '@/components/tool/useTool';
import { confirmAction } from '@/components/ui/dialogs';
import type { SizeLimit } from '@/domain/compressGoal';
import { FULL_RECT, type Crop } from '@/domain/crop';
import type { ResultFile, Source } from '@/domain/files';
import { replacePage } from '@/domain/pageList';
import { listDraftPages, type ScanDraft } from '@/domain/scanDraft';
import { listPageSources, listSourcePages, type SourcePage } from '@/domain/sourcePages';
import { cropSource, type CropRequest } from '@/operations/photo/cropSource';
import { openScanDraft } from '@/operations/scanDrafts';

import { useScanDraft } from './useScanDraft';

export type Scan = ReturnType<typeof useScan>;

/** The pages of a scan: how they are added, cropped, and restored from a draft. */
export function useScan() {
  const list = usePageList();
  const draft = useScanDraft(list.pages);
  /** The page that the grid returns to after another step. */
  const [focusIndex, setFocusIndex] = useState(0);
  const [cropStep, setCropStep] = useState<CropRequest & { page: SourcePage }>();
  /** How each cropped source was made, by its id, so that a later crop can be larger again. */
  const [cropRequests, setCropRequests] = useState<Record<string, CropRequest>>({});

  function appendSources(sources: Source[]) {
    const pages = sources.flatMap((source) => listSourcePages(source));
    setFocusIndex(list.pages.length);
    list.setPages((current) => [...current, ...pages]);
    return pages;
  }

  const tool = useTool<{ files: ResultFile[]; limit?: SizeLimit }>({
    picksOnOpen: false,
    onSources: appendSources,
  });

  function openCrop(page: SourcePage) {
    const request = cropRequests[page.source.id] ?? {
      source: page.source,
      crop: { rotation: page.rotation, rect: FULL_RECT },
    };
    setCropStep({ ...request, page });
  }

  return {
    tool,
    list,
    draft,
    focusIndex,
    cropStep,
    /** A camera photo joins the list, and so the draft, before its crop. */
    async addPages(picker?: Picker) {
      const pick = await tool.pick({ picker, title: t('scan.addPages') });
      if (!pick) return;
      const existingCount = listPageSources(list.pages).length;
      const [firstPage] = appendSources(await tool.importPicked(pick.files, existingCount));
      if (firstPage && pick.picker === 'camera') openCrop(firstPage);
    },
    cropPage(page: SourcePage) {
      setFocusIndex(list.pages.indexOf(page));
      openCrop(page);
    },
    closeCrop: () => setCropStep(undefined),
    async applyCrop(crop: Crop) {
      if (!cropStep) return;
      const request = { source: cropStep.source, crop };
      setCropStep({ ...cropStep, crop });
      const sources = await tool.prepareSources(async (context) => [
        await cropSource(request, context),
      ]);
      if (!sources) return;
      const [page] = listSourcePages(sources[0]);
      setCropRequests((current) => ({ ...current, [page.source.id]: request }));
      list.setPages((current) => replacePage(current, cropStep.page, page));
      setCropStep(undefined);
    },
    /** Puts the pages of `otherDraft` before the current ones. */
    async continueDraft(otherDraft: ScanDraft) {
      const sources = await tool.prepareSources((context) =>
        openScanDraft(otherDraft, importWithPassword, context),
      );
      if (!sources) return;
      const pages = listDraftPages(otherDraft, sources);
      if (!(await confirmPageLoss(otherDraft.pages.length - pages.length))) return;
      setFocusIndex(0);
      list.setPages((current) => [...pages, ...current]);
      draft.adoptDraft(otherDraft);
    },
  };
}

async function confirmPageLoss(count: number): Promise<boolean> {
  if (count === 0) return true;
  return confirmAction({
    icon: 'file-alert-outline',
    tone: 'warning',
    title: t('scan.draft.unopened', { count }),
    message: t('scan.draft.unopenedHint'),
    confirmLabel: t('scan.draft.continue'),
  });
}
