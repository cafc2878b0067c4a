import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/constants/limits';
import { setSizingGroup } from '@/services/profiles';
import { SELF } from '@/tests/support/builders';
import {
  enterText,
  findButton,
  press,
  renderApp,
  renderScenario,
} from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openFootLength() {
  await renderScenario(context, 'Buying shoes');
  await press(/^Foot length,/);
}

describe('history', () => {
  beforeEach(async () => {
    await seedMeasurement(context, { value: 14.7, unit: 'cm', measuredAt: '2025-10-01' });
    await seedMeasurement(context, { value: 16.8, unit: 'cm', measuredAt: '2026-10-01' });
  });

  test('shows the change since the first plotted value', async () => {
    await openFootLength();

    expect(await screen.findByText('+2.1 cm since Oct 2025')).toBeOnTheScreen();
  });

  test('a corrected latest row replaces the value in the editor underneath', async () => {
    await openFootLength();
    await press(/^1 Oct 2026/);
    await screen.findByText(/correcting the entry/);

    await enterText('Foot length', '17');
    await press('Save');

    await screen.findByText('+2.3 cm since Oct 2025');
    expect(screen.getByLabelText('Foot length')).toHaveDisplayValue('17');
  });

  describe('a draft underneath a correction', () => {
    beforeEach(async () => {
      await openFootLength();
      await enterText('Foot length', '18');
      await press(/^1 Oct 2026/);
      await screen.findByText(/correcting the entry/);
      await enterText('Foot length', '17');
      await press('Save');
      await screen.findByText('+2.3 cm since Oct 2025');
    });

    test('keeps its input', () => {
      expect(screen.getByLabelText('Foot length')).toHaveDisplayValue('18');
    });

    test('is not discarded without the question', async () => {
      await press('Back');

      expect(await findButton('Keep editing')).toBeOnTheScreen();
    });
  });

  test("a child's foot length older than three months is marked on Home", async () => {
    await setSizingGroup(context.db, SELF.profileId, 'child');

    await renderApp(context);

    expect(screen.getByText('Measure again')).toBeOnTheScreen();
  });

  test("a child's foot length older than three months is marked in the scenario", async () => {
    await setSizingGroup(context.db, SELF.profileId, 'child');

    await renderScenario(context, 'Buying shoes');

    expect(await findButton('Foot length, 16.8 cm, Measure again')).toBeOnTheScreen();
  });

  test('"still the same" records the value again for today', async () => {
    await setSizingGroup(context.db, SELF.profileId, 'child');
    await openFootLength();

    await press('Measured today, still the same');

    expect(await screen.findByRole('button', { name: /^10 Jan 2027/ })).toHaveTextContent(
      /16.8 cm/,
    );
  });
});

test('"Show earlier" adds the next page of the history', async () => {
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    await seedMeasurement(context, { value: 230 + index, measuredAt: `${2000 + index}-06-01` });
  }
  await openFootLength();

  await press('Show earlier');

  expect(await findButton(/^1 Jun 2000/)).toBeOnTheScreen();
});
