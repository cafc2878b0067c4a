import { describeBrandAdvice, getBrandAdvice } from '@/lib/brand-advice';
import type { BrandRecordInput } from '@/lib/schemas/brand-record';
import { buildStoredBrandRecord } from '@/tests/support/builders';
import { createFormatContext } from '@/tests/support/test-context';

const CASES: [Partial<BrandRecordInput>, string, string][] = [
  [{ size: 'M', fit: 'justRight' }, 'M', 'M was just right in December 2026.'],
  [
    { size: '8', sizeSystem: 'US', sizingGroup: 'women' },
    'US women 8',
    'US women 8 was just right in December 2026.',
  ],
  [{ fit: 'slightlyTight', suggestedNextSize: '40' }, '40', 'You noted 40 for next time.'],
  [
    { fit: 'justRight', sizeSystem: 'EU', suggestedNextSize: '40' },
    'EU 40',
    'You noted 40 for next time.',
  ],
  [{ sizeSystem: 'EU', suggestedNextSize: 'UK 6' }, 'UK 6', 'You noted UK 6 for next time.'],
  [{ fit: 'tooTight' }, 'Try a size up', '39 was too tight in December 2026.'],
  [{ fit: 'slightlyTight' }, 'Try a size up', '39 was slightly tight in December 2026.'],
  [{ fit: 'slightlyLoose' }, 'Try a size down', '39 was slightly loose in December 2026.'],
  [{ fit: 'tooLoose' }, 'Try a size down', '39 was too loose in December 2026.'],
  [{ fit: 'justRight', cutTendency: 'runsSmall' }, '39', '39 was just right in December 2026.'],
];

test.each(CASES)('after %j, the advice is %j', (overrides, answer, reason) => {
  const record = buildStoredBrandRecord({ purchasedAt: '2026-12-18', ...overrides });

  const description = describeBrandAdvice(
    getBrandAdvice(record, record.cutTendency),
    createFormatContext(),
  );

  expect(description).toEqual({ answer, reason });
});
