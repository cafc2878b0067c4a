import { sql, type Selectable } from 'kysely';

import type { BackupDocument, BackupProfile, BackupScenario } from '@/lib/backup/backup-schema';
import { parseFieldKeys, parsePhotoNames } from '@/services/database/json-columns';
import type { Database, Tables } from '@/services/database/tables';
import { toMeasurement } from '@/services/measurement-rows';
import { listProfiles } from '@/services/profiles';
import { listScenarios } from '@/services/scenarios';
import type { ServiceContext } from '@/services/service-context';
import { getSettings } from '@/services/settings';

// The order of the selected columns is the order of the keys in the exported file.

const BRAND_RECORD_COLUMNS = [
  'brand',
  'itemName',
  'itemType',
  'size',
  'sizeSystem',
  'sizingGroup',
  'fit',
  'cutTendency',
  'suggestedNextSize',
  'purchasedAt',
  'price',
  'currency',
  'note',
  'photoNames',
  'createdAt',
] as const;
const STYLE_RECORD_COLUMNS = [
  'category',
  'date',
  'shop',
  'stylist',
  'colourCode',
  'satisfaction',
  'nextTimeChange',
  'note',
  'photoNames',
  'createdAt',
] as const;

/** Orders the rows that were created within one millisecond. */
const INSERTION_ORDER = sql`rowid`;

/** Everything that the user has stored, from one snapshot of the database. */
export async function readUserData({
  db,
  keyValueStore,
}: Pick<ServiceContext, 'db' | 'keyValueStore'>): Promise<BackupDocument> {
  const { lengthUnit, sizeSystem, widgetFieldKeys } = await getSettings(keyValueStore);
  return db.transaction().execute(async (transaction) => ({
    exportedAt: new Date().toISOString(),
    profiles: await readProfiles(transaction),
    scenarios: await readScenarios(transaction),
    templates: await readTemplates(transaction),
    settings: { lengthUnit, sizeSystem, widgetFieldKeys },
  }));
}

async function readProfiles(db: Database): Promise<BackupProfile[]> {
  const profiles = await listProfiles(db);
  return Promise.all(profiles.map((profile) => readProfile(db, profile)));
}

async function readProfile(
  db: Database,
  { id, kind, displayName, sizingGroup, createdAt }: Selectable<Tables['profiles']>,
): Promise<BackupProfile> {
  const [measurements, preferences, details, documents, brandRecords, styleRecords] =
    await Promise.all([
      db
        .selectFrom('measurements')
        .selectAll()
        .where('profileId', '=', id)
        .orderBy('sortKey')
        .execute(),
      db
        .selectFrom('preferences')
        .select(['category', 'text', 'createdAt'])
        .where('profileId', '=', id)
        .orderBy(INSERTION_ORDER)
        .execute(),
      db
        .selectFrom('details')
        .select(['key', 'label', 'value', 'sensitive', 'createdAt'])
        .where('profileId', '=', id)
        .orderBy(INSERTION_ORDER)
        .execute(),
      db
        .selectFrom('documents')
        .select(['label', 'last4', 'expiresAt', 'noticePeriod', 'createdAt'])
        .where('profileId', '=', id)
        .orderBy(INSERTION_ORDER)
        .execute(),
      db
        .selectFrom('brandRecords')
        .select(BRAND_RECORD_COLUMNS)
        .where('profileId', '=', id)
        .orderBy('sortKey')
        .execute(),
      db
        .selectFrom('styleRecords')
        .select(STYLE_RECORD_COLUMNS)
        .where('profileId', '=', id)
        .orderBy('sortKey')
        .execute(),
    ]);
  return {
    kind,
    displayName,
    sizingGroup,
    createdAt,
    measurements: measurements.map(toBackupMeasurement),
    preferences,
    details: details.map((row) => ({ ...row, sensitive: Boolean(row.sensitive) })),
    documents,
    brandRecords: brandRecords.map((row) => ({
      ...row,
      photoNames: parsePhotoNames(row.photoNames),
    })),
    styleRecords: styleRecords.map((row) => ({
      ...row,
      photoNames: parsePhotoNames(row.photoNames),
    })),
  };
}

function toBackupMeasurement(
  row: Selectable<Tables['measurements']>,
): BackupProfile['measurements'][number] {
  const { fieldKey, value, unit, sizingGroup, measuredAt, sensitive, createdAt } =
    toMeasurement(row);
  return { fieldKey, value, unit, sizingGroup, measuredAt, sensitive, createdAt };
}

async function readScenarios(db: Database): Promise<BackupScenario[]> {
  const rows = await db.selectFrom('customScenarios').select(['id', 'createdAt']).execute();
  const creationTimes = new Map(rows.map(({ id, createdAt }) => [id, createdAt]));

  return (await listScenarios(db)).map((scenario) => {
    if (scenario.builtIn) return { builtIn: scenario.id, custom: null, hidden: scenario.hidden };
    const { id, title, icon, fieldKeys, recordTypes, hidden } = scenario;
    const createdAt = creationTimes.get(id);
    if (createdAt === undefined) throw new Error(`Custom scenario id=${id} has no row`);
    return { builtIn: null, custom: { title, icon, fieldKeys, recordTypes, createdAt }, hidden };
  });
}

async function readTemplates(db: Database): Promise<BackupDocument['templates']> {
  const rows = await db
    .selectFrom('customTemplates')
    .select(['name', 'fieldKeys', 'createdAt'])
    .orderBy(INSERTION_ORDER)
    .execute();
  return rows.map((row) => ({
    ...row,
    fieldKeys: parseFieldKeys(row.fieldKeys),
  }));
}
