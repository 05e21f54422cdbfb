import { createLimitDraft, parseLimitDraft } from '@/domain/limitDraft';

const draft = createLimitDraft({ maxKB: 50 });

test('parseLimitDraft prefers typed text to the selected preset', () => {
  expect(parseLimitDraft({ ...draft, maximumText: '1.5', unit: 'MB' })).toEqual({
    ok: true,
    limit: { maxKB: 1536 },
  });
});

test('parseLimitDraft reads the minimum in KB whatever the unit of the maximum', () => {
  const changes = { maximumText: '1', unit: 'MB', hasMinimum: true, minimumText: '50' } as const;
  expect(parseLimitDraft({ ...draft, ...changes })).toEqual({
    ok: true,
    limit: { maxKB: 1024, minKB: 50 },
  });
});

test('parseLimitDraft rejects a minimum equal to the maximum', () => {
  expect(parseLimitDraft({ ...draft, hasMinimum: true, minimumText: '50' })).toEqual({
    ok: false,
    errors: { minimum: 'notBelowMaximum' },
  });
});

test('parseLimitDraft ignores the text of a minimum that is switched off', () => {
  expect(parseLimitDraft({ ...draft, minimumText: 'abc' })).toEqual({
    ok: true,
    limit: { maxKB: 50 },
  });
});

test('createLimitDraft round-trips a range that is not a preset', () => {
  const limit = { minKB: 30, maxKB: 49 };
  expect(parseLimitDraft(createLimitDraft(limit))).toEqual({ ok: true, limit });
});
