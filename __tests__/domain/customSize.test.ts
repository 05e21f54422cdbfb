import { INITIAL_CUSTOM_SIZE, parseCustomSize, type CustomSizeDraft } from '@/domain/customSize';

const VALID_DRAFT = { ...INITIAL_CUSTOM_SIZE, width: '200', height: '230', maximum: '50' };

test.each<[Partial<CustomSizeDraft>, object]>([
  [{}, { widthPx: 200, heightPx: 230, minKB: undefined, maxKB: 50, dpi: 300 }],
  [
    { width: '50', height: '4000' },
    { widthPx: 50, heightPx: 4000 },
  ],
  [
    { unit: 'cm', width: '3.5', height: '4.5' },
    { widthPx: 413, heightPx: 531 },
  ],
  [
    { unit: 'mm', width: '35', height: '20', dpi: '200' },
    { widthPx: 276, heightPx: 157 },
  ],
  [
    { width: '१४०', minimum: '१०' },
    { widthPx: 140, minKB: 10 },
  ],
  [{ minimum: '0' }, { minKB: undefined }],
])('parseCustomSize reads %j', (changes, values) => {
  expect(parseCustomSize({ ...VALID_DRAFT, ...changes })).toMatchObject({ ok: true, values });
});

test.each<[Partial<CustomSizeDraft>, object]>([
  [{ minimum: '60', maximum: '40' }, { minimum: 'notBelowMaximum' }],
  [{ minimum: '50' }, { minimum: 'notBelowMaximum' }],
  [
    { width: '49', height: '4001' },
    { width: 'outOfRange', height: 'outOfRange' },
  ],
  [{ width: '3.5' }, { width: 'notWhole' }],
  [{ unit: 'cm', width: '35', height: '4' }, { width: 'outOfRange' }],
  [
    { height: '', maximum: '' },
    { height: 'notANumber', maximum: 'empty' },
  ],
  [{ dpi: '0' }, { dpi: 'invalid' }],
])('parseCustomSize rejects %j', (changes, errors) => {
  expect(parseCustomSize({ ...VALID_DRAFT, ...changes })).toEqual({ ok: false, errors });
});
