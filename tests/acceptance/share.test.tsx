import { screen } from '@testing-library/react-native';

import { en } from '@/constants/locales/en';
import { savePreference } from '@/services/profile-entries';
import { SELF } from '@/tests/support/builders';
import { press } from '@/tests/support/render-app';
import { seedMeasurement, seedStyleRecord } from '@/tests/support/seed';
import {
  findCheckbox,
  openShareBuilder,
  seedContactDetails,
  seedCustomTemplate,
} from '@/tests/support/share-actions';
import { createTestContext } from '@/tests/support/test-context';

const CUSTOM_TITLE = 'Delivery';
const CONTACT_PATTERN = /Phone|Address|7700|0142|Sample|reet/;

/** Gives every template a value, so that each has a preview. */
async function createFilledContext() {
  const context = await createTestContext();
  await seedContactDetails(context);
  await seedMeasurement(context, { fieldKey: 'topSizeLetter', value: 'M' });
  await seedMeasurement(context, { fieldKey: 'sphereRight', value: -2 });
  await seedStyleRecord(context);
  await savePreference(context.db, SELF, { category: 'allergy', text: 'Peanuts' });
  await seedCustomTemplate(context, {
    name: CUSTOM_TITLE,
    fieldKeys: ['topSizeLetter', 'phone', 'address'],
  });
  return context;
}

test.each([...Object.values(en.share.templates.titles), CUSTOM_TITLE])(
  'address and phone start unselected in %s, and are neither previewed nor shared',
  async (templateTitle) => {
    const context = await createFilledContext();
    await openShareBuilder(context);

    await press(templateTitle);

    expect(await findCheckbox('Phone')).not.toBeChecked();
    expect(await findCheckbox('Address')).not.toBeChecked();

    await press(/^Preview/);

    expect(await screen.findByText('This is what they will see')).toBeOnTheScreen();
    expect(screen.queryByText(CONTACT_PATTERN)).toBeNull();

    await press('Share');

    expect(context.shareSheet.sharedTexts).toEqual([expect.not.stringMatching(CONTACT_PATTERN)]);
  },
);
