export const PROFILE_KINDS = [
  'self',
  'partner',
  'child',
  'parent',
  'friend',
  'pet',
  'other',
] as const;
export type ProfileKind = (typeof PROFILE_KINDS)[number];

export const SELF_PROFILE_ID = 'self';

export const ITEM_TYPES = ['tops', 'bottoms', 'shoes', 'ring', 'glasses', 'bra', 'other'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** Ordered from tightest to loosest. */
export const FITS = [
  'tooTight',
  'slightlyTight',
  'justRight',
  'slightlyLoose',
  'tooLoose',
] as const;
export type Fit = (typeof FITS)[number];

export const CUT_TENDENCIES = ['runsSmall', 'trueToSize', 'runsLarge'] as const;
export type CutTendency = (typeof CUT_TENDENCIES)[number];

export const STYLE_CATEGORIES = ['haircut', 'colour', 'perm', 'nails', 'lashes', 'outfit'] as const;
export type StyleCategory = (typeof STYLE_CATEGORIES)[number];

export const SATISFACTION_LEVELS = [1, 2, 3, 4, 5];

/** The kinds of brand and styling record that a scenario can list. */
export const RECORD_TYPES = [...ITEM_TYPES, ...STYLE_CATEGORIES] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const PET_RECORD_TYPES: RecordType[] = ['tops', 'other', 'haircut', 'outfit'];

export const PREFERENCE_CATEGORIES = ['allergy', 'drink', 'food', 'gift', 'other'] as const;
export type PreferenceCategory = (typeof PREFERENCE_CATEGORIES)[number];

export const DETAIL_KEYS = [
  'name',
  'phone',
  'address',
  'birthday',
  'bloodType',
  'emergencyContact',
  'other',
] as const;
export type DetailKey = (typeof DETAIL_KEYS)[number];

/** How long before its expiry a document is flagged. */
export const NOTICE_PERIODS = ['60days', '6months', '9months'] as const;
export type NoticePeriod = (typeof NOTICE_PERIODS)[number];

/** The keys of a profile that hold its records. Each is also the name of a table. */
export const RECORD_LISTS = [
  'measurements',
  'preferences',
  'details',
  'documents',
  'brandRecords',
  'styleRecords',
] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

export const LENS_TYPES = ['glasses', 'contacts'] as const;
export type LensType = (typeof LENS_TYPES)[number];
