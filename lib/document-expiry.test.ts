import { listFlaggedDocuments } from '@/lib/document-expiry';

test.each([
  ['expiring soonest first', ['2027-03-06', '2027-01-15'], ['2027-01-15', '2027-03-06']],
  ['expired latest first', ['2020-01-01', '2026-12-01'], ['2026-12-01', '2020-01-01']],
  ['expiring before expired', ['2027-01-09', '2027-01-10'], ['2027-01-10', '2027-01-09']],
  ['no valid document', ['2029-01-01'], []],
])('listFlaggedDocuments lists %s', (_name, expiryDates, expected) => {
  const documents = expiryDates.map((expiresAt) => ({
    expiresAt,
    noticePeriod: '60days' as const,
  }));

  const flagged = listFlaggedDocuments(documents, '2027-01-10');

  expect(flagged.map(({ expiresAt }) => expiresAt)).toEqual(expected);
});
