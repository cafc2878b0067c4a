import * as z from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { NOTICE_PERIODS } from '@/constants/records';
import { withMessage } from '@/lib/schemas/issues';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  type StoredRecord,
} from '@/lib/schemas/primitives';

export const LAST4_LENGTH = 4;

const DOCUMENT_NUMBER_PATTERN = /\p{Nd}{5}/u;

export const documentSchema = z.object({
  label: createRequiredTextSchema(MAX_NAME_LENGTH).refine(
    (label) => !DOCUMENT_NUMBER_PATTERN.test(label),
    withMessage('documentNumberInLabel'),
  ),
  last4: createOptionalTextSchema(MAX_NAME_LENGTH).refine(
    (last4) => last4 === null || last4.length === LAST4_LENGTH,
    withMessage('invalidLast4'),
  ),
  expiresAt: calendarDateSchema,
  noticePeriod: z.enum(NOTICE_PERIODS).default('60days'),
});

export type DocumentInput = z.input<typeof documentSchema>;
export type DocumentFields = z.output<typeof documentSchema>;
export type DocumentRecord = DocumentFields & StoredRecord;
