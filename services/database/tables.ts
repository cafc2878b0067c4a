import type { Generated, GeneratedAlways, Kysely } from 'kysely';

import type { MeasurementKey } from '@/constants/fields';
import type { CustomScenarioIcon } from '@/constants/scenarios';
import type { LengthUnit, SizingGroup } from '@/constants/sizes';
import type { BrandRecordFields } from '@/lib/schemas/brand-record';
import type { DetailFields } from '@/lib/schemas/detail';
import type { DocumentFields } from '@/lib/schemas/document';
import type { PreferenceFields } from '@/lib/schemas/preference';
import type { ProfileFields } from '@/lib/schemas/profile';
import type { StyleRecordFields } from '@/lib/schemas/style-record';

/** SQLite stores a boolean as 0 or 1. */
type SqliteBoolean = number;
/** A JSON array of strings. */
type JsonList = string;

type Row = { id: Generated<string>; createdAt: string };
type ProfileRow = Row & { profileId: string };

/** sortKey is the row's date, createdAt and id joined: unique, chronological, and a page cursor. */
type DatedRow = ProfileRow & { sortKey: GeneratedAlways<string> };

export type Tables = {
  profiles: Row & ProfileFields;
  measurements: DatedRow & {
    fieldKey: MeasurementKey;
    // Separate columns, because iOS binds every number as a double: TEXT would hold "38.0".
    numberValue: number | null;
    textValue: string | null;
    unit: LengthUnit | null;
    sizingGroup: SizingGroup | null;
    measuredAt: string;
    sensitive: SqliteBoolean;
  };
  preferences: ProfileRow & PreferenceFields;
  details: ProfileRow & Omit<DetailFields, 'sensitive'> & { sensitive: SqliteBoolean };
  documents: ProfileRow & DocumentFields;
  brandRecords: DatedRow &
    Omit<BrandRecordFields, 'photoNames'> & {
      photoNames: JsonList;
      recordDate: string;
      brandKey: string;
      searchText: string;
    };
  styleRecords: DatedRow &
    Omit<StyleRecordFields, 'photoNames'> & { photoNames: JsonList; searchText: string };
  customScenarios: Row & {
    title: string;
    icon: CustomScenarioIcon;
    fieldKeys: JsonList;
    recordTypes: JsonList;
  };
  scenarioLayout: { id: string; position: number; hidden: SqliteBoolean };
  customTemplates: Row & { name: string; fieldKeys: JsonList };
  entitlement: {
    id: number;
    premiumActive: SqliteBoolean;
    expiresAt: string | null;
    lastCheckedAt: string;
  };
};

/** The connection, or a transaction on it. Inside a transaction, the connection deadlocks. */
export type Database = Kysely<Tables>;
