import * as z from 'zod';

import type { backup } from '@/constants/locales/en/backup';

/** A rule that only a file can break: the key of its message under `backup.rules`. */
export type BackupRule = keyof typeof backup.rules;

export type Mapping = Record<string, unknown>;

export function isMapping(value: unknown): value is Mapping {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function reportRule(
  context: z.RefinementCtx,
  backupRule: BackupRule,
  path: (string | number)[] = [],
): void {
  context.addIssue({ code: 'custom', params: { backupRule }, path });
}

/**
 * Adapts schema, whose keys are those of shape, to parsed YAML. An empty value counts as an
 * omitted key, and an unknown key is an issue, where an entity schema would drop it.
 */
export function createMappingSchema<Output>(
  schema: z.ZodType<Output>,
  shape: z.ZodRawShape,
): z.ZodType<Output> {
  const knownKeys = new Set(Object.keys(shape));
  return z.preprocess((input, context) => {
    if (!isMapping(input)) {
      reportRule(context, 'notRecord');
      return z.NEVER;
    }
    const mapping: Mapping = {};
    for (const key of Object.keys(input)) {
      const value = input[key];
      if (!knownKeys.has(key)) reportRule(context, 'unknownKey', [key]);
      else if (value !== null && value !== '') mapping[key] = convertScalar(key, value);
    }
    return mapping;
  }, schema);
}

export function createObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return createMappingSchema(z.object(shape), shape);
}

const booleanSchema = z.stringbool();

/** The parser reads every scalar as a string. These are the keys that hold another type. */
function convertScalar(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (key === 'sensitive' || key === 'hidden') return booleanSchema.safeParse(value).data ?? value;
  return key === 'satisfaction' && /^[\d.]+$/.test(value) ? Number(value) : value;
}
