import { BUILT_IN_SCENARIO_IDS } from '@/constants/scenarios';
import type { CustomScenarioInput } from '@/lib/schemas/scenario';
import {
  deleteCustomScenario,
  listScenarios,
  saveCustomScenario,
  saveScenarioLayout,
} from '@/services/scenarios';
import {
  createLapsedContext,
  createTestContext,
  failStatements,
} from '@/tests/support/test-context';

const SKI_TRIP: CustomScenarioInput = { title: 'Ski trip', icon: 'ski', fieldKeys: ['height'] };

async function createLapsedScenario() {
  const { context, seeded } = await createLapsedContext(({ db }) =>
    saveCustomScenario(db, undefined, SKI_TRIP),
  );
  return { db: context.db, scenarioId: seeded };
}

test('a layout orders and hides custom and built-in scenarios alike', async () => {
  const { db, scenarioId } = await createLapsedScenario();
  const layout = [
    { id: scenarioId, hidden: true },
    { id: 'travel', hidden: false },
  ];

  await saveScenarioLayout(db, layout);

  expect((await listScenarios(db)).slice(0, 2)).toMatchObject(layout);
});

test('a failed layout write keeps the previous layout', async () => {
  const context = await createTestContext();
  await saveScenarioLayout(context.db, [{ id: 'travel', hidden: false }]);
  failStatements(context, /^insert into "scenarioLayout"/);

  await expect(saveScenarioLayout(context.db, [{ id: 'rings', hidden: true }])).rejects.toThrow();

  expect((await listScenarios(context.db))[0]?.id).toBe('travel');
});

test('a scenario that shows nothing is refused', async () => {
  const { db, scenarioId } = await createLapsedScenario();

  await expect(
    saveCustomScenario(db, scenarioId, { ...SKI_TRIP, fieldKeys: [] }),
  ).rejects.toThrow();
});

describe('after a lapse', () => {
  test('a new scenario is refused', async () => {
    const { db } = await createLapsedScenario();

    await expect(saveCustomScenario(db, undefined, SKI_TRIP)).rejects.toMatchObject({
      feature: 'customScenarios',
    });
  });

  test('a scenario can be edited', async () => {
    const { db, scenarioId } = await createLapsedScenario();

    await saveCustomScenario(db, scenarioId, { ...SKI_TRIP, recordTypes: ['shoes'] });

    expect((await listScenarios(db)).at(-1)?.recordTypes).toEqual(['shoes']);
  });

  test('a scenario can be deleted', async () => {
    const { db, scenarioId } = await createLapsedScenario();

    await deleteCustomScenario(db, scenarioId);

    expect((await listScenarios(db)).map(({ id }) => id)).toEqual(BUILT_IN_SCENARIO_IDS);
  });
});
