import { z } from 'zod';

import type { Source } from './files';
import { listPageSources, type SourcePage } from './sourcePages';

/** An unfinished scan. It names each source's file and holds nothing else about it: no password. */
export const scanDraftSchema = z.object({
  id: z.uuid(),
  profileId: z.uuid(),
  updatedAt: z.iso.datetime(),
  sources: z.array(z.object({ id: z.uuid(), name: z.string() })),
  pages: z
    .array(
      z.object({
        sourceId: z.uuid(),
        pageIndex: z.int().nonnegative(),
        rotation: z.literal([0, 90, 180, 270]),
      }),
    )
    .min(1),
});

export type ScanDraft = z.infer<typeof scanDraftSchema>;
export type ScanDraftKey = Pick<ScanDraft, 'id' | 'profileId'>;

export function createScanDraft({ id, profileId }: ScanDraftKey, pages: SourcePage[]): ScanDraft {
  return {
    id,
    profileId,
    updatedAt: new Date().toISOString(),
    sources: listPageSources(pages).map((source) => ({ id: source.id, name: source.name })),
    pages: pages.map(({ source, ...page }) => ({ ...page, sourceId: source.id })),
  };
}

/** The pages of `draft` whose source is among `sources`. */
export function listDraftPages(draft: ScanDraft, sources: Source[]): SourcePage[] {
  return draft.pages.flatMap(({ sourceId, ...page }) => {
    const source = sources.find(({ id }) => id === sourceId);
    return source ? [{ ...page, source }] : [];
  });
}
