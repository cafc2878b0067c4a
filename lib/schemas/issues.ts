import type { TFunction } from 'i18next';
import * as z from 'zod';

import { validation } from '@/constants/locales/en/validation';
import { hasKey } from '@/lib/object-keys';

export type IssueKey = keyof typeof validation;

/** A failed rule: the key of its message under `validation`, and that message's values. */
export type RuleViolation = { key: IssueKey; values?: Record<string, string | number> };

/** Options for `refine` that name the message of a failed rule. */
export function withMessage(
  key: IssueKey,
  path?: string[],
): { params: RuleViolation; path?: string[] } {
  return { params: { key }, ...(path && { path }) };
}

/** Fails a `transform`. */
export function reportViolation(
  context: z.RefinementCtx,
  violation: RuleViolation,
  path: string[] = [],
): never {
  context.addIssue({ code: 'custom', params: violation, path });
  return z.NEVER;
}

/** The zod error map that words an issue for the user, in forms and in import alike. */
export function createErrorMap(t: TFunction): z.core.$ZodErrorMap {
  return (issue) => {
    const { key, values } = getViolation(issue);
    return t(`validation.${key}`, { replace: values });
  };
}

const violationSchema = z.object({
  key: z.custom<IssueKey>((key) => typeof key === 'string' && hasKey(validation, key)),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

function getViolation(issue: z.core.$ZodRawIssue): RuleViolation {
  if (issue.code === 'custom') return violationSchema.parse(issue.params);
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { key: issue.code === 'invalid_value' ? 'choiceRequired' : 'required' };
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return { key: 'textTooLong', values: { max: Number(issue.maximum) } };
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return { key: 'tooManyItems', values: { max: Number(issue.maximum) } };
  }
  return { key: 'invalid' };
}
