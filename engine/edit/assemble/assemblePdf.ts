import { assertContentsDecode } from '../../document/assertContentsDecode';
import { loadPdf } from '../../document/loadPdf';
import { savePdf } from '../../document/savePdf';
import type { JobContext } from '../../jobContext';
import type { JobParams } from '../../protocol';
import type { WrittenPdf } from '../../protocol/editJobs';
import { createPageReporter } from '../pageProgress';
import { assembleDocument } from './assembleDocument';
import { indexSourceDocument, type SourceDocument } from './sourceDocument';

const READING_FRACTION = 0.4;

export async function assemblePdf(
  { inputs, outputs }: JobParams<'assemblePdf'>,
  context: JobContext,
): Promise<WrittenPdf[]> {
  const allPages = outputs.flatMap(({ pages }) => pages);
  const copiedPages = allPages.filter((page) => page.kind === 'copied');
  const sources: SourceDocument[] = [];
  for (const [index, { uri, password }] of inputs.entries()) {
    context.reportProgress({
      stage: 'reading',
      fraction: (READING_FRACTION * index) / inputs.length,
      item: { unit: 'file', number: index + 1, count: inputs.length },
    });
    await context.yieldControl();
    const pdf = await loadPdf(await context.readFile(uri), password);
    // Only the pages in use, so that Organize and Split can save the rest of a damaged file.
    const pageIndexes = copiedPages
      .filter(({ inputIndex }) => inputIndex === index)
      .map(({ pageIndex }) => pageIndex);
    assertContentsDecode(pdf, pageIndexes);
    sources.push(indexSourceDocument(pdf));
  }

  const io = {
    readFile: (uri: string) => context.readFile(uri),
    onPage: createPageReporter(context, allPages.length, inputs.length > 0 ? READING_FRACTION : 0),
  };
  const writtenPdfs: WrittenPdf[] = [];
  for (const { uri, pages } of outputs) {
    const bytes = await savePdf(await assembleDocument(sources, pages, io));
    await context.writeFile(uri, bytes);
    writtenPdfs.push({ sizeBytes: bytes.length });
  }
  return writtenPdfs;
}
