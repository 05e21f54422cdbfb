import { A4_SIZE_PT } from '@/domain/geometry';
import { formatPageNumber, getPageNumberLayout } from '@/domain/pageNumbers';

it.each([
  ['number', '6'],
  ['numberOfTotal', '6 / 7'],
  ['page', 'Page 6'],
  ['pageOfTotal', 'Page 6 of 7'],
] as const)('formatPageNumber writes %s as "%s"', (format, expected) => {
  expect(formatPageNumber(1, 3, { format, firstNumber: 5 })).toBe(expected);
});

describe('getPageNumberLayout', () => {
  it.each([
    ['topLeft', 'left', 20],
    ['topCenter', 'center', 20],
    ['bottomRight', 'right', 809],
  ] as const)('aligns %s to the %s at y %d on A4', (position, textAlign, y) => {
    const layout = getPageNumberLayout(A4_SIZE_PT, position);
    expect([layout.textAlign, Math.round(layout.rect.y)]).toEqual([textAlign, y]);
  });

  it('scales the font with the page', () => {
    const pageSize = { width: A4_SIZE_PT.width * 3, height: A4_SIZE_PT.height * 3 };
    expect(getPageNumberLayout(pageSize, 'topLeft').fontSize).toBeCloseTo(33);
  });
});
