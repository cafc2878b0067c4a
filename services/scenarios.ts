import { arrangeScenarios, type Scenario, type ScenarioLayoutEntry } from '@/lib/scenarios';
import { customScenarioSchema, type CustomScenarioInput } from '@/lib/schemas/scenario';
import { parseFieldKeys, parseRecordTypes } from '@/services/database/json-columns';
import type { Database } from '@/services/database/tables';
import { assertPremium } from '@/services/entitlements';

/** Built-in and custom scenarios in the user's order, hidden ones included. */
export async function listScenarios(db: Database): Promise<Scenario[]> {
  const [customRows, layoutRows] = await Promise.all([
    db.selectFrom('customScenarios').selectAll().orderBy('createdAt').execute(),
    db.selectFrom('scenarioLayout').selectAll().orderBy('position').execute(),
  ]);
  return arrangeScenarios(
    customRows.map(({ id, title, icon, fieldKeys, recordTypes }) => ({
      id,
      title,
      icon,
      fieldKeys: parseFieldKeys(fieldKeys),
      recordTypes: parseRecordTypes(recordTypes),
    })),
    layoutRows.map(({ id, hidden }) => ({ id, hidden: Boolean(hidden) })),
  );
}

export function saveScenarioLayout(db: Database, layout: ScenarioLayoutEntry[]): Promise<void> {
  const rows = layout.map(({ id, hidden }, position) => ({ id, position, hidden: Number(hidden) }));
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('scenarioLayout').execute();
    if (rows.length > 0) await transaction.insertInto('scenarioLayout').values(rows).execute();
  });
}

/** Resolves to the scenario's id. Without a scenarioId it creates one, which needs Premium. */
export async function saveCustomScenario(
  db: Database,
  scenarioId: string | undefined,
  input: CustomScenarioInput,
): Promise<string> {
  const { fieldKeys, recordTypes, ...fields } = customScenarioSchema.parse(input);
  const columns = {
    ...fields,
    fieldKeys: JSON.stringify(fieldKeys),
    recordTypes: JSON.stringify(recordTypes),
  };
  if (scenarioId !== undefined) {
    const query = db.updateTable('customScenarios').set(columns).where('id', '=', scenarioId);
    return (await query.returning('id').executeTakeFirstOrThrow()).id;
  }

  await assertPremium(db, 'customScenarios');
  const query = db
    .insertInto('customScenarios')
    .values({ ...columns, createdAt: new Date().toISOString() });
  return (await query.returning('id').executeTakeFirstOrThrow()).id;
}

export function deleteCustomScenario(db: Database, scenarioId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('customScenarios').where('id', '=', scenarioId).execute();
    await transaction.deleteFrom('scenarioLayout').where('id', '=', scenarioId).execute();
  });
}
