import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { Chip } from '@/components/ui/chip';
import { HistorySection } from '@/components/values/history-section';
import { ValueRow } from '@/components/values/value-row';
import { PAGE_SIZE } from '@/constants/limits';
import { seedGeneratedData } from '@/dev/sample-data/generated';
import {
  enterText,
  openTab,
  press,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { createTestContext, grantPremium, type TestContext } from '@/tests/support/test-context';
import { traceStatements } from '@/tests/support/trace-statements';

/** The data sets differ in their optional lines, such as a note or a month heading. */
const MAX_COMPONENT_RATIO = 1.15;

type OpenScreen = (context: TestContext) => Promise<unknown>;

/** At 200 records, each list has a full page except the scenario's outfits. */
const SCREENS: Record<string, OpenScreen> = {
  Home: (context) => renderApp(context),
  'a scenario': async (context) => {
    await renderScenario(context, 'Buying clothes');
    await screen.findByText('Newest first');
  },
  'the timeline': async (context) => {
    await openTab(context, 'Timeline');
    await screen.findByText('January 2027');
  },
  search: async (context) => {
    await openTab(context, 'Search');
    await act(async () => fireEvent.changeText(screen.getByRole('searchbox'), 'wool'));
    await screen.findAllByText('wool');
  },
};

const contexts = new Map<number, TestContext>();

/** Seeds on first use: the data is relative to today, and the clock is not faked in beforeAll. */
async function getSeededContext(recordCount: number) {
  const seededContext = contexts.get(recordCount);
  if (seededContext) return seededContext;

  const context = await createTestContext();
  await grantPremium(context);
  await seedGeneratedData(context.db, recordCount);
  contexts.set(recordCount, context);
  return context;
}

async function measureScreen(openScreen: OpenScreen, recordCount: number) {
  const context = await getSeededContext(recordCount);
  const { plans, rowCount } = await traceStatements(context, () => openScreen(context));
  const componentCount = screen.UNSAFE_root.findAll(() => true).length;
  screen.unmount();
  return { statementCount: plans.length, rowCount, componentCount };
}

test.each(Object.entries(SCREENS))(
  'the cost of %s does not grow from 200 to 20,000 records',
  async (_name, openScreen) => {
    const small = await measureScreen(openScreen, 200);
    const large = await measureScreen(openScreen, 20_000);

    expect(large.statementCount).toBe(small.statementCount);
    expect(large.rowCount).toBeLessThan(small.rowCount + PAGE_SIZE);
    expect(large.componentCount).toBeLessThanOrEqual(small.componentCount * MAX_COMPONENT_RATIO);
  },
);

/** An element gets a new props object whenever its parent renders. */
async function countRerenders<Props>(type: ComponentType<Props>, action: () => Promise<void>) {
  const listProps = () => screen.UNSAFE_getAllByType(type).map(({ props }): unknown => props);
  const initialProps = listProps();
  await action();
  return listProps().filter((props) => !initialProps.includes(props)).length;
}

describe('typing', () => {
  test('a size in the brand editor does not re-render the chips', async () => {
    await renderScenario(await getSeededContext(200), 'Buying clothes');
    await press('New brand record');
    await enterText('Size', '3');

    expect(await countRerenders(Chip, () => enterText('Size', '38'))).toBe(0);
  });

  test('a value in the measurement editor does not re-render the history', async () => {
    await renderScenario(await getSeededContext(200), 'Buying shoes');
    await press(/^Foot length, /);
    await screen.findByText('History');
    await enterText('Foot length', '24');

    expect(await countRerenders(HistorySection, () => enterText('Foot length', '245'))).toBe(0);
  });
});

test('saving a brand record does not re-render the measurements above the list', async () => {
  const context = await createTestContext();
  await grantPremium(context);
  await seedGeneratedData(context.db, 200);
  await renderScenario(context, 'Buying shoes');
  await press('New brand record');
  await enterText('Brand', 'Veja');
  await enterText('Size', '39');
  await press('Just right', 'radio');

  expect(await countRerenders(ValueRow, saveEditor)).toBe(0);
});
