import { saveDetail, saveDocument, savePreference } from '@/services/profile-entries';
import { PHONE, SELF } from '@/tests/support/builders';
import { renderScenario } from '@/tests/support/render-app';
import { createTestContext } from '@/tests/support/test-context';

/** Opens the scenario title with two details, three preferences and a document stored. */
export async function openSeededScenario(title: string) {
  const context = await createTestContext();
  const { db } = context;
  await saveDetail(db, SELF, { key: 'name', value: 'Alex Example' });
  await saveDetail(db, SELF, { key: 'phone', value: PHONE });
  await savePreference(db, SELF, { category: 'drink', text: 'Oat latte' });
  await savePreference(db, SELF, { category: 'allergy', text: 'Peanuts' });
  await savePreference(db, SELF, { category: 'allergy', text: 'Sesame' });
  await saveDocument(db, SELF, { label: 'Passport', last4: '4821', expiresAt: '2027-02-21' });
  await renderScenario(context, title);
  return context;
}
