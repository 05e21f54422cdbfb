import { concatTransformationMatrix, PDFName, setGraphicsState } from 'pdf-lib';
import type { PDFDict, PDFOperator, PDFPageLeaf, PDFRef } from 'pdf-lib';

import type { Size } from '@/domain/geometry';

import { listContentStreams, measureStateDepth, readContent } from '../contentStreams';
import { getDisplaySpace, type Matrix } from '../pageGeometry';
import { getDict } from '../../document/dictValues';

/**
 * Draws over a page in display space: points, with the origin at the bottom-left corner of the page
 * as a viewer shows it, whatever its /Rotate and CropBox.
 */
export class PageOverlay {
  readonly size: Size;
  private readonly matrix: Matrix;
  private readonly resources: PDFDict;

  constructor(private readonly page: PDFPageLeaf) {
    ({ size: this.size, matrix: this.matrix } = getDisplaySpace(page));
    // Other pages may share the dictionary.
    this.resources = page.Resources()?.clone() ?? page.context.obj({});
    page.set(PDFName.Resources, this.resources);
  }

  /** Returns the name by which operators refer to the resource. */
  addResource(category: 'XObject' | 'Font' | 'ExtGState', resource: PDFRef | PDFDict): PDFName {
    const entries = getDict(this.resources, category)?.clone() ?? this.page.context.obj({});
    const name = entries.uniqueKey('Stamp');
    entries.set(name, resource);
    this.resources.set(PDFName.of(category), entries);
    return name;
  }

  /** Returns the operator that sets the opacity of fills and images, 0 to 1. */
  setOpacity(opacity: number): PDFOperator {
    return setGraphicsState(this.addResource('ExtGState', this.page.context.obj({ ca: opacity })));
  }

  /** Appends `operators`, isolated from any graphics state that the page's content leaves set. */
  draw(operators: PDFOperator[]): void {
    const { context } = this.page;
    const streams = listContentStreams(this.page);
    const content = readContent(streams.map((stream) => context.lookup(stream)));
    const { minDepth, endDepth } = measureStateDepth(content ?? '');
    const saveCount = 1 - minDepth;

    const prefix = 'q\n'.repeat(saveCount);
    const suffix = [
      '\nQ'.repeat(saveCount + endDepth),
      'q',
      concatTransformationMatrix(...this.matrix),
      ...operators,
      'Q\n',
    ].join('\n');
    const [prefixRef, suffixRef] = [prefix, suffix].map((text) =>
      context.register(context.stream(text)),
    );
    this.page.set(PDFName.Contents, context.obj([prefixRef, ...streams, suffixRef]));
  }
}
