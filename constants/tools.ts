import type { SourceKind } from '@/domain/files';
import type { ToolId } from '@/domain/records';

import type { IconName } from './icons';
import { ACCENTS } from './theme';

export interface Tool {
  icon: IconName;
  accent: string;
  /** The inputs that the tool accepts. */
  kinds: readonly SourceKind[];
  /** Whether the tool takes several files in one job. */
  multiple: boolean;
  /** The most files that it opens with, for a tool that picks them one at a time. Default 1. */
  maxRouteFileCount?: number;
}

const ANY = ['image', 'pdf'] as const;
const IMAGE = ['image'] as const;
const PDF = ['pdf'] as const;

/** A tool's id is also its route name and its key under `tools` in the locales. */
export const TOOLS: Record<ToolId, Tool> = {
  compress: { icon: 'arrow-collapse', accent: ACCENTS.indigo, kinds: ANY, multiple: true },
  photo: { icon: 'account-box-outline', accent: ACCENTS.pink, kinds: IMAGE, multiple: false },
  idCard: {
    icon: 'card-account-details-outline',
    accent: ACCENTS.cyan,
    kinds: ANY,
    multiple: false,
    maxRouteFileCount: 2,
  },
  scan: { icon: 'line-scan', accent: ACCENTS.green, kinds: ANY, multiple: true },
  merge: { icon: 'call-merge', accent: ACCENTS.blue, kinds: ANY, multiple: true },
  split: { icon: 'call-split', accent: ACCENTS.blue, kinds: PDF, multiple: false },
  organize: { icon: 'view-grid-outline', accent: ACCENTS.blue, kinds: PDF, multiple: false },
  pageNumbers: { icon: 'numeric', accent: ACCENTS.blue, kinds: PDF, multiple: false },
  imagesToPdf: {
    icon: 'image-multiple-outline',
    accent: ACCENTS.orange,
    kinds: IMAGE,
    multiple: true,
  },
  pdfToJpg: { icon: 'file-image-outline', accent: ACCENTS.orange, kinds: PDF, multiple: false },
  sign: { icon: 'draw', accent: ACCENTS.red, kinds: PDF, multiple: false },
  watermark: { icon: 'watermark', accent: ACCENTS.red, kinds: PDF, multiple: false },
  lock: { icon: 'lock-outline', accent: ACCENTS.violet, kinds: PDF, multiple: false },
  unlock: {
    icon: 'lock-open-variant-outline',
    accent: ACCENTS.violet,
    kinds: PDF,
    multiple: false,
  },
  qrReader: { icon: 'qrcode-scan', accent: ACCENTS.blue, kinds: IMAGE, multiple: false },
  copyText: { icon: 'text-recognition', accent: ACCENTS.amber, kinds: ANY, multiple: false },
};

/** The tools that can open one file of each entry in `kinds` together. */
export function findToolsForFiles(kinds: SourceKind[]): ToolId[] {
  return (Object.keys(TOOLS) as ToolId[]).filter(
    (id) =>
      (TOOLS[id].multiple || kinds.length <= (TOOLS[id].maxRouteFileCount ?? 1)) &&
      kinds.every((kind) => TOOLS[id].kinds.includes(kind)),
  );
}
