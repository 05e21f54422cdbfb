import type { SizeLimit } from './compressGoal';
import { LIMIT_PRESETS_KB, parseMinimumSize, parseSizeLimit } from './sizeLimit';

const DEFAULT_LIMIT_KB = 200;

/** A size limit as the user is entering it. Typed text takes precedence over the preset. */
export interface LimitDraft {
  isEnabled: boolean;
  presetKB?: number;
  maximumText: string;
  unit: 'KB' | 'MB';
  hasMinimum: boolean;
  minimumText: string;
}

type ParseError = Extract<ReturnType<typeof parseSizeLimit>, { ok: false }>['error'];

export interface LimitErrors {
  maximum?: ParseError;
  minimum?: ParseError | 'notBelowMaximum';
}

export function createLimitDraft(limit: SizeLimit | undefined): LimitDraft {
  const maxKB = limit?.maxKB ?? DEFAULT_LIMIT_KB;
  const presetKB = LIMIT_PRESETS_KB.find((candidate) => candidate === maxKB);
  return {
    isEnabled: limit !== undefined,
    presetKB,
    maximumText: presetKB ? '' : String(maxKB),
    unit: 'KB',
    hasMinimum: !!limit?.minKB,
    minimumText: limit?.minKB ? String(limit.minKB) : '',
  };
}

export function parseLimitDraft(
  draft: LimitDraft,
): { ok: true; limit: SizeLimit } | { ok: false; errors: LimitErrors } {
  const maximum =
    draft.presetKB && !draft.maximumText
      ? ({ ok: true, valueKB: draft.presetKB } as const)
      : parseSizeLimit(draft.maximumText, draft.unit);
  const minimum = draft.hasMinimum ? parseMinimumSize(draft.minimumText, 'KB') : undefined;
  if (!maximum.ok || minimum?.ok === false) {
    const errors = {
      maximum: maximum.ok ? undefined : maximum.error,
      minimum: minimum?.ok === false ? minimum.error : undefined,
    };
    return { ok: false, errors };
  }
  if (minimum && minimum.valueKB >= maximum.valueKB) {
    return { ok: false, errors: { minimum: 'notBelowMaximum' } };
  }
  return { ok: true, limit: { maxKB: maximum.valueKB, minKB: minimum?.valueKB } };
}
