/** Brand records and styling records each have this limit, counted across all profiles. */
export const FREE_RECORD_LIMIT = 10;

export const MAX_WIDGET_FIELD_COUNT = 4;
export const MAX_PHOTOS_PER_RECORD = 10;
export const MAX_SUGGESTION_COUNT = 6;

/** Maximum text lengths, in UTF-16 code units. */
export const MAX_SIZE_LENGTH = 40;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 4000;

/** Rows that one query reads for a virtualised list. */
export const PAGE_SIZE = 20;
