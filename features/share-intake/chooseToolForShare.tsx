import { t } from 'i18next';

import { chooseTool } from '@/components/tool/chooseTool';
import { showDialog } from '@/components/ui/dialogs';
import { showError } from '@/components/ui/showError';
import { getErrorCode } from '@/domain/errors';
import type { PickedFile } from '@/domain/files';
import type { ToolId } from '@/domain/records';
import { inspectShare, type RejectedFile } from '@/operations/inspectShare';
import type { Services } from '@/services';
import { releaseFiles } from '@/services/pickers';
import type { IncomingShare } from '@/services/sharing';

import { describeRejections } from './describeRejections';
import { ShareSummary } from './ShareSummary';
import { waitForCopies } from './waitForCopies';

/** Explains a share that has no accepted file. */
async function showRejections(rejected: RejectedFile[], { system }: Services): Promise<void> {
  if (rejected.length === 1) return showError(rejected[0].errorCode, system, rejected[0].file.name);
  const content =
    rejected.length === 0
      ? { title: t('shareIntake.noFile.title'), message: t('shareIntake.noFile.message') }
      : { title: t('shareIntake.allRejected'), message: describeRejections(t, rejected) };
  await showDialog({
    ...content,
    icon: 'file-question-outline',
    tone: 'warning',
    actions: [],
    dismissLabel: t('common.ok'),
  });
}

/**
 * Asks which tool opens the supported files of a share. The tool then owns the returned `files`;
 * every other temporary copy is released here.
 */
export async function chooseToolForShare(
  pendingShare: Promise<IncomingShare>,
  services: Services,
): Promise<{ toolId: ToolId; files: PickedFile[] } | undefined> {
  const share = await waitForCopies(pendingShare);
  if ('error' in share) {
    await showError(getErrorCode(share.error), services.system);
    return undefined;
  }

  const { accepted, rejected } = await inspectShare(share.files, services.files);
  void releaseFiles(
    rejected.map(({ file }) => file),
    services.pickers,
  );
  if (accepted.length === 0) {
    await showRejections(rejected, services);
    return undefined;
  }

  const files = accepted.map(({ file }) => file);
  const kinds = accepted.map(({ kind }) => kind);
  const summary = <ShareSummary accepted={accepted} rejected={rejected} />;
  const toolId = await chooseTool(kinds, undefined, summary);
  if (toolId) return { toolId, files };
  await releaseFiles(files, services.pickers);
  return undefined;
}
