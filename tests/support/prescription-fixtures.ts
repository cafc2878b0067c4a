import type { LensType } from '@/constants/records';
import { createPrescriptionFormSchema, type PrescriptionFormValues } from '@/lib/prescription-form';
import { savePrescription } from '@/services/prescriptions';
import { SELF } from '@/tests/support/builders';
import type { TestContext } from '@/tests/support/test-context';

type Texts = PrescriptionFormValues['texts'];
type Options = { lensType?: LensType; measuredAt?: string; sensitive?: boolean };

export function buildPrescription(
  texts: Texts,
  { lensType = 'glasses', measuredAt = '2026-03-16', sensitive = false }: Options = {},
) {
  return createPrescriptionFormSchema(lensType).parse({ texts, measuredAt, sensitive });
}

export function seedPrescription({ db }: TestContext, texts: Texts, options?: Options) {
  return savePrescription(db, SELF.profileId, buildPrescription(texts, options));
}
