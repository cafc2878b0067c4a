const ROW_COLUMNS = `
  id text primary key not null default (lower(hex(randomblob(12)))),
  createdAt text not null`;

const PROFILE_ROW_COLUMNS = `${ROW_COLUMNS},
  profileId text not null references profiles (id) on delete cascade`;

export const INITIAL_SCHEMA = [
  `create table profiles (${ROW_COLUMNS},
    kind text not null,
    displayName text,
    sizingGroup text,
    check ((kind = 'self') = (id = 'self'))
  )`,

  `create table measurements (${PROFILE_ROW_COLUMNS},
    fieldKey text not null,
    numberValue real,
    textValue text,
    unit text,
    sizingGroup text,
    measuredAt text not null,
    sensitive integer not null,
    sortKey text generated always as (measuredAt || createdAt || id) stored,
    unique (profileId, fieldKey, measuredAt),
    check ((numberValue is null) <> (textValue is null))
  )`,
  'create index measurementsByDate on measurements (profileId, sortKey)',

  `create table preferences (${PROFILE_ROW_COLUMNS},
    category text not null,
    text text not null
  )`,
  'create index preferencesByProfile on preferences (profileId, createdAt)',

  `create table details (${PROFILE_ROW_COLUMNS},
    key text not null,
    label text,
    value text not null,
    sensitive integer not null
  )`,
  'create index detailsByProfile on details (profileId, createdAt)',
  "create unique index detailsByKey on details (profileId, key) where key <> 'other'",

  `create table documents (${PROFILE_ROW_COLUMNS},
    label text not null,
    last4 text check (length(last4) <= 4),
    expiresAt text not null,
    noticePeriod text not null
  )`,
  'create index documentsByExpiry on documents (profileId, expiresAt)',
  'create index documentsByDate on documents (profileId, expiresAt || createdAt || id)',

  `create table brandRecords (${PROFILE_ROW_COLUMNS},
    brand text not null,
    itemType text not null,
    size text not null,
    fit text not null,
    itemName text,
    sizeSystem text,
    sizingGroup text,
    cutTendency text,
    suggestedNextSize text,
    purchasedAt text,
    price text,
    currency text,
    photoNames text not null,
    note text,
    recordDate text not null,
    brandKey text not null,
    searchText text not null,
    sortKey text generated always as (recordDate || createdAt || id) stored
  )`,
  // The columns after sortKey let search test a row without reading it from the table.
  `create index brandRecordsByDate
    on brandRecords (profileId, sortKey, itemType, fit, cutTendency, searchText)`,
  'create index brandRecordsByType on brandRecords (profileId, itemType, sortKey)',
  'create index brandRecordsByBrand on brandRecords (profileId, brandKey, sortKey, itemType)',
  `create index brandRecordsByBrandAndType
    on brandRecords (profileId, brandKey, itemType, sortKey)`,

  `create table styleRecords (${PROFILE_ROW_COLUMNS},
    category text not null,
    date text not null,
    shop text,
    stylist text,
    colourCode text,
    satisfaction integer,
    nextTimeChange text,
    photoNames text not null,
    note text,
    searchText text not null,
    sortKey text generated always as (date || createdAt || id) stored
  )`,
  'create index styleRecordsByDate on styleRecords (profileId, sortKey, category, searchText)',
  'create index styleRecordsByCategory on styleRecords (profileId, category, sortKey)',

  `create table customScenarios (${ROW_COLUMNS},
    title text not null,
    icon text not null,
    fieldKeys text not null,
    recordTypes text not null
  )`,

  `create table scenarioLayout (
    id text primary key not null,
    position integer not null,
    hidden integer not null
  )`,

  `create table customTemplates (${ROW_COLUMNS},
    name text not null,
    fieldKeys text not null
  )`,

  `create table entitlement (
    id integer primary key check (id = 1),
    premiumActive integer not null,
    expiresAt text,
    lastCheckedAt text not null
  )`,
];
