import { screen } from '@testing-library/react-native';

import { enterText, press } from '@/tests/support/render-app';
import { openShareBuilder } from '@/tests/support/share-actions';
import { createTestContext, grantPremium } from '@/tests/support/test-context';

describe('a new template', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    await grantPremium(context);
    await openShareBuilder(context);
    await press(/New template/);
  });

  test('starts with the name focused', async () => {
    expect(await screen.findByLabelText('Template name')).toHaveProp('autoFocus', true);
  });

  test('asks for a field when none is chosen', async () => {
    await enterText('Template name', 'Jeweller');

    await press('Save');

    expect(await screen.findByText('Choose at least one field.')).toBeOnTheScreen();
  });
});
