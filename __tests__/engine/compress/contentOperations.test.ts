import { parseContentOperations } from '@/engine/compress/contentOperations';

const listOperators = (content: string) =>
  [...parseContentOperations(content)].map(({ operator }) => operator);

test('parseContentOperations splits tokens that have no space between them', () => {
  expect([...parseContentOperations('2 0 0 -.5 0 0 cm/Im1 Do')]).toEqual([
    { operator: 'cm', operands: ['2', '0', '0', '-.5', '0', '0'] },
    { operator: 'Do', operands: ['/Im1'] },
  ]);
});

test.each([
  ['a string with nested and escaped parentheses', '(a (Q) \\) Q) Tj q', ['Tj', 'q']],
  ['a hexadecimal string', '<ab cd> Tj q', ['Tj', 'q']],
  ['a comment', '% Q (\nq', ['q']],
  ['the data of an inline image', 'BI /W 1 ID (Q\xff EI q', ['BI', 'ID', 'q']],
])('parseContentOperations skips %s', (_, content, expected) => {
  expect(listOperators(content)).toEqual(expected);
});
