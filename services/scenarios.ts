import { arrangeScenarios, type Scenario } from '@/lib/scenarios';
import { fieldKeysSchema, recordTypesSchema } from '@/lib/schemas/scenario';
import type { Database } from '@/services/database/tables';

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
      fieldKeys: fieldKeysSchema.parse(JSON.parse(fieldKeys)),
      recordTypes: recordTypesSchema.parse(JSON.parse(recordTypes)),
    })),
    layoutRows.map(({ id, hidden }) => ({ id, hidden: Boolean(hidden) })),
  );
}
