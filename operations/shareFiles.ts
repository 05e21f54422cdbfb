import { getUniqueName } from '@/domain/fileNames';
import type { Services } from '@/services';
import { createId } from '@/services/createId';
import { joinUri } from '@/services/files';
import type { OutgoingFile } from '@/services/sharing';

import { getOutgoingDirectory } from './locations';

export type ShareTarget = 'sheet' | 'whatsApp';

/** Shares copies under their display names. The receiver may read them after the tool closes. */
export async function shareFiles(
  namedFiles: (OutgoingFile & { name: string })[],
  target: ShareTarget,
  { files, sharing }: Services,
): Promise<void> {
  const directory = joinUri(getOutgoingDirectory(files), createId());
  const usedNames = new Set<string>();
  const copies: OutgoingFile[] = [];
  for (const file of namedFiles) {
    const name = await getUniqueName(file.name, (candidate) => usedNames.has(candidate));
    usedNames.add(name);
    const uri = joinUri(directory, name);
    await files.copy(file.uri, uri);
    copies.push({ uri, mime: file.mime });
  }
  await (target === 'whatsApp' ? sharing.sendToWhatsApp(copies) : sharing.shareFiles(copies));
}
