import { randomUUID } from 'node:crypto';

import { KIT_TEMPLATES } from '@/constants/kitTemplates';
import { PDF_MIME } from '@/domain/files';
import type { Slot } from '@/domain/kit';
import { createSlotDraft, parseSlotDraft, type SlotDraft } from '@/domain/slotDraft';

const LIMIT = { maxKB: 100 };
const OTHER_SLOT: Slot = {
  id: randomUUID(),
  label: 'Marks',
  rule: { mime: PDF_MIME, limit: LIMIT, fileName: 'marks' },
};
const RATIO_FIELDS = { sizeKind: 'ratio', width: '140', height: '60', ratioWidth: '6' } as const;

function parseFields(fields: Partial<SlotDraft>) {
  const parsed = parseSlotDraft({ ...createSlotDraft(), label: 'Photo', ...fields }, [OTHER_SLOT]);
  return parsed.ok ? parsed.createRule(LIMIT) : parsed.errors;
}

test('parseSlotDraft returns the rule of every unedited template slot', () => {
  for (const { label, rule } of KIT_TEMPLATES.flatMap(({ slots }) => slots)) {
    const parsed = parseSlotDraft(createSlotDraft({ id: randomUUID(), label, rule }), []);
    expect(parsed.ok && parsed.createRule(rule.limit)).toEqual(rule);
  }
});

test.each([
  [{ label: 'Class 10 marksheet' }, 'class_10_marksheet'],
  [{ label: 'मार्कशीट' }, 'upload'],
  [{ fileName: ' My-photo.JPEG ' }, 'My-photo'],
])('parseSlotDraft names the file of %j %s', (fields, fileName) => {
  expect(parseFields(fields)).toMatchObject({ fileName });
});

test.each([
  [{ label: ' ' }, { label: 'empty' }],
  [{ fileName: 'my photo' }, { fileName: 'invalid' }],
  [{ fileName: '../photo' }, { fileName: 'invalid' }],
  [{ mime: PDF_MIME, fileName: 'Marks' }, { fileName: 'taken' }],
  [{ sizeKind: 'exact', width: '49', height: '200' }, { width: 'outOfRange' }],
  [{ dpi: '7' }, { dpi: 'invalid' }],
  [{ ...RATIO_FIELDS, ratioHeight: '0' }, { ratio: 'invalid' }],
  [{ ...RATIO_FIELDS, ratioHeight: '600' }, { ratio: 'invalid' }],
] as const)('parseSlotDraft rejects %j', (fields, errors) => {
  expect(parseFields(fields)).toEqual(errors);
});

test('parseSlotDraft ignores the pixel fields of a PDF', () => {
  const rule = parseFields({ mime: PDF_MIME, sizeKind: 'exact', width: 'x' });
  expect(rule).toEqual({ mime: PDF_MIME, limit: LIMIT, fileName: 'photo' });
});
