import { strFromU8 } from 'fflate';
import { PDFDict, PDFName, PDFNumber, type PDFObject, type PDFPage, PDFRawStream } from 'pdf-lib';

import type { Size } from '@/domain/geometry';

import { getDict, getList, getName } from '../document/dictValues';
import { decodeStream } from '../document/streamFilters';
import { parseContentOperations } from './contentOperations';

/** The linear part of a PDF matrix. Translation does not affect a size. */
type Matrix = [a: number, b: number, c: number, d: number];

const IDENTITY: Matrix = [1, 0, 0, 1];

export interface ImagePlacement {
  stream: PDFRawStream;
  /** The lengths in points of the image's own x and y axes on the page. */
  sizePt: Size;
}

/** Returns `outer` unchanged if `values` is not a matrix. */
function concatenateMatrix(values: number[], outer: Matrix): Matrix {
  if (values.length !== 6 || !values.every(Number.isFinite)) return outer;
  const [a, b, c, d] = values;
  return [
    a * outer[0] + b * outer[2],
    a * outer[1] + b * outer[3],
    c * outer[0] + d * outer[2],
    c * outer[1] + d * outer[3],
  ];
}

function readContent(streams: (PDFObject | undefined)[]): string {
  return streams
    .map((stream) => (stream instanceof PDFRawStream ? decodeStream(stream) : null))
    .map((bytes) => (bytes ? strFromU8(bytes, true) : ''))
    .join('\n');
}

function parseName(token: string): PDFName {
  // PDFName.of decodes only upper-case escapes.
  return PDFName.of(token.slice(1).replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
}

function* findPlacements(
  streams: (PDFObject | undefined)[],
  resources: PDFDict | undefined,
  initialMatrix: Matrix,
  parentForms: PDFRawStream[],
): Generator<ImagePlacement> {
  const xObjects = getDict(resources, 'XObject');
  if (!xObjects) return;

  const savedMatrices: Matrix[] = [];
  let matrix = initialMatrix;
  for (const { operator, operands } of parseContentOperations(readContent(streams))) {
    if (operator === 'q') savedMatrices.push(matrix);
    if (operator === 'Q') matrix = savedMatrices.pop() ?? matrix;
    if (operator === 'cm') matrix = concatenateMatrix(operands.map(Number), matrix);
    if (operator !== 'Do' || operands.length !== 1) continue;

    const stream = xObjects.lookup(parseName(operands[0]));
    if (!(stream instanceof PDFRawStream) || parentForms.includes(stream)) continue;
    if (getName(stream.dict, 'Subtype') === 'Image') {
      const [a, b, c, d] = matrix;
      yield { stream, sizePt: { width: Math.hypot(a, b), height: Math.hypot(c, d) } };
    } else {
      const formMatrix = getList(stream.dict, 'Matrix').map((value) =>
        value instanceof PDFNumber ? value.asNumber() : NaN,
      );
      const formResources = getDict(stream.dict, 'Resources') ?? resources;
      yield* findPlacements([stream], formResources, concatenateMatrix(formMatrix, matrix), [
        ...parentForms,
        stream,
      ]);
    }
  }
}

/** Every image XObject that the page's content draws, including through form XObjects. */
export function findImagePlacements({ node }: PDFPage): ImagePlacement[] {
  const resources = node.context.lookup(node.getInheritableAttribute(PDFName.Resources));
  const pageResources = resources instanceof PDFDict ? resources : undefined;
  return [...findPlacements(getList(node, 'Contents'), pageResources, IDENTITY, [])];
}
