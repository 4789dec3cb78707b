import { MAX_PLAN_FILE_MEGABYTES } from '@/constants/limits';
import type { Plan } from '@/domain/plan/types';
import { planSchema } from '../storage/planSchema';
import { findPlanDefect } from './planFileValidation';

const FORMAT_NAME = 'tapewalk-plan';
const FORMAT_VERSION = 1;
const FORMAT_MARKER_PATTERN = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);

export const MAX_PLAN_FILE_BYTES = MAX_PLAN_FILE_MEGABYTES * 1024 * 1024;

export type PlanFileError = {
  code: 'tooLarge' | 'empty' | 'truncated' | 'foreign' | 'wrongEncoding' | 'tooNew' | 'inconsistent';
  /** For `inconsistent`: the path or record at fault. */
  detail?: string;
};

type PlanFileResult = { ok: true; plan: Plan } | { ok: false; error: PlanFileError };

type Envelope = { format?: unknown; version?: unknown; plan?: unknown };

export function serializePlan(plan: Plan): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, plan });
}

function refuseFile(code: PlanFileError['code'], detail?: string): PlanFileResult {
  return { ok: false, error: detail ? { code, detail } : { code } };
}

function classifySyntaxError(text: string): PlanFileError['code'] {
  const fileStart = `{"format":"${FORMAT_NAME}"`;
  if (FORMAT_MARKER_PATTERN.test(text) || fileStart.startsWith(text)) return 'truncated';
  // UTF-16 text decoded as UTF-8 has a NUL beside each ASCII character.
  return FORMAT_MARKER_PATTERN.test(text.replaceAll('\0', '')) ? 'wrongEncoding' : 'foreign';
}

function parseEnvelope(envelope: Envelope | null): PlanFileResult {
  if (envelope?.format !== FORMAT_NAME) return refuseFile('foreign');
  if (typeof envelope.version === 'number' && envelope.version > FORMAT_VERSION) return refuseFile('tooNew');
  if (envelope.version !== FORMAT_VERSION) return refuseFile('inconsistent', 'version');

  const parsed = planSchema.safeParse(envelope.plan);
  if (!parsed.success) return refuseFile('inconsistent', ['plan', ...parsed.error.issues[0].path].join('.'));
  const defect = findPlanDefect(parsed.data);
  return defect ? refuseFile('inconsistent', defect) : { ok: true, plan: parsed.data };
}

/** Never throws. */
export function parsePlanFile(fileText: string): PlanFileResult {
  if (fileText.length > MAX_PLAN_FILE_BYTES) return refuseFile('tooLarge');
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') return refuseFile('empty');

  let envelope: Envelope | null;
  try {
    envelope = JSON.parse(text);
  } catch {
    return refuseFile(classifySyntaxError(text));
  }
  return parseEnvelope(envelope);
}
