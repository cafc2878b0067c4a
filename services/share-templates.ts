import type { Selectable } from 'kysely';

import {
  customTemplateSchema,
  type CustomTemplate,
  type CustomTemplateInput,
} from '@/lib/schemas/share-template';
import { parseFieldKeys } from '@/services/database/json-columns';
import type { Database, Tables } from '@/services/database/tables';
import { assertPremium } from '@/services/entitlements';

/** Oldest first. */
export async function listCustomTemplates(db: Database): Promise<CustomTemplate[]> {
  const rows = await db.selectFrom('customTemplates').selectAll().orderBy('createdAt').execute();
  return rows.map(toCustomTemplate);
}

export async function getCustomTemplate(db: Database, templateId: string): Promise<CustomTemplate> {
  const query = db.selectFrom('customTemplates').selectAll().where('id', '=', templateId);
  return toCustomTemplate(await query.executeTakeFirstOrThrow());
}

/** Without a templateId it creates a template, which rejects with PremiumRequiredError when free. */
export async function saveCustomTemplate(
  db: Database,
  templateId: string | undefined,
  input: CustomTemplateInput,
): Promise<void> {
  const { name, fieldKeys } = customTemplateSchema.parse(input);
  const columns = { name, fieldKeys: JSON.stringify(fieldKeys) };
  if (templateId === undefined) {
    await assertPremium(db, 'customTemplates');
    const row = { ...columns, createdAt: new Date().toISOString() };
    await db.insertInto('customTemplates').values(row).execute();
  } else {
    const query = db.updateTable('customTemplates').set(columns).where('id', '=', templateId);
    await query.returning('id').executeTakeFirstOrThrow();
  }
}

export async function deleteCustomTemplate(db: Database, templateId: string): Promise<void> {
  await db.deleteFrom('customTemplates').where('id', '=', templateId).execute();
}

function toCustomTemplate(row: Selectable<Tables['customTemplates']>): CustomTemplate {
  const { id, name, fieldKeys } = row;
  return { id, name, fieldKeys: parseFieldKeys(fieldKeys) };
}
