import type { InsertObject } from 'kysely';

import { SELF_PROFILE_ID } from '@/constants/records';
import type { BackupDocument, BackupProfile, BackupScenario } from '@/lib/backup/backup-schema';
import { toBrandRecordRow } from '@/services/brand-records';
import type { Tables } from '@/services/database/tables';
import { toMeasurementRow } from '@/services/measurement-rows';
import { toStyleRecordRow } from '@/services/style-records';

type UserTable = Exclude<keyof Tables, 'entitlement'>;
export type UserRows = { [Table in UserTable]: InsertObject<Tables, Table>[] };

type CreateId = () => string;

const ID_COUNTER_LENGTH = 7;

/** The tables are in insertion order: a profile precedes the rows that refer to it. */
export function buildUserRows(backup: BackupDocument): UserRows {
  const createId = createIdSequence();
  const rows: UserRows = {
    profiles: [],
    measurements: [],
    preferences: [],
    details: [],
    documents: [],
    brandRecords: [],
    styleRecords: [],
    customScenarios: [],
    scenarioLayout: [],
    customTemplates: backup.templates.map((template) => ({
      ...template,
      id: createId(),
      fieldKeys: JSON.stringify(template.fieldKeys),
    })),
  };
  for (const profile of backup.profiles) appendProfileRows(rows, profile, createId);
  for (const scenario of backup.scenarios) appendScenarioRows(rows, scenario, createId);
  return rows;
}

/** The id breaks ties in a sortKey, so ascending ids keep such rows in the order of the file. */
function createIdSequence(): CreateId {
  const prefix = Date.now().toString(16);
  let counter = 0;
  return () => prefix + String((counter += 1)).padStart(ID_COUNTER_LENGTH, '0');
}

function appendProfileRows(rows: UserRows, profile: BackupProfile, createId: CreateId): void {
  const { kind, displayName, sizingGroup, createdAt } = profile;
  const profileId = kind === 'self' ? SELF_PROFILE_ID : createId();
  rows.profiles.push({ id: profileId, kind, displayName, sizingGroup, createdAt });

  for (const fields of profile.measurements) {
    rows.measurements.push({
      ...toMeasurementRow(fields, profileId, fields.createdAt),
      id: createId(),
    });
  }
  for (const fields of profile.preferences) {
    rows.preferences.push({ ...fields, profileId, id: createId() });
  }
  for (const fields of profile.details) {
    rows.details.push({
      ...fields,
      sensitive: Number(fields.sensitive),
      profileId,
      id: createId(),
    });
  }
  for (const fields of profile.documents) {
    rows.documents.push({ ...fields, profileId, id: createId() });
  }
  for (const fields of profile.brandRecords) {
    rows.brandRecords.push({
      ...toBrandRecordRow(fields, profileId, fields.createdAt),
      id: createId(),
    });
  }
  for (const fields of profile.styleRecords) {
    rows.styleRecords.push({
      ...toStyleRecordRow(fields, profileId, fields.createdAt),
      id: createId(),
    });
  }
}

function appendScenarioRows(rows: UserRows, scenario: BackupScenario, createId: CreateId): void {
  const { builtIn, custom, hidden } = scenario;
  const id = builtIn ?? createId();
  rows.scenarioLayout.push({ id, position: rows.scenarioLayout.length, hidden: Number(hidden) });
  if (custom === null) return;
  rows.customScenarios.push({
    ...custom,
    id,
    fieldKeys: JSON.stringify(custom.fieldKeys),
    recordTypes: JSON.stringify(custom.recordTypes),
  });
}
