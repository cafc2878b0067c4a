import type { Appearance, IconName } from './appearance';
import type { FieldKey } from './fields';
import type { RecordType } from './records';
import type { SizeCategory } from './sizes';
import type { Tone } from './theme';

/** In default order. */
export const BUILT_IN_SCENARIO_IDS = [
  'clothes',
  'shoes',
  'rings',
  'glasses',
  'drinks',
  'hair',
  'nails',
  'lashes',
  'preferences',
  'basics',
  'travel',
] as const;
export type BuiltInScenarioId = (typeof BUILT_IN_SCENARIO_IDS)[number];

export type ScenarioDefinition = Appearance & {
  fieldKeys: FieldKey[];
  /** Each stands for the size fields of that category in every system. */
  sizeCategories: SizeCategory[];
  recordTypes: RecordType[];
  appliesToPets: boolean;
};

const EMPTY = { fieldKeys: [], sizeCategories: [], recordTypes: [], appliesToPets: false };

export const BUILT_IN_SCENARIOS: Record<BuiltInScenarioId, ScenarioDefinition> = {
  clothes: {
    icon: 'tshirt-crew',
    tone: 'blue',
    fieldKeys: [
      'height',
      'chest',
      'underbust',
      'waist',
      'hips',
      'shoulderWidth',
      'sleeveLength',
      'inseam',
      'neck',
      'harnessSize',
      'neckGirth',
      'chestGirth',
      'backLength',
    ],
    sizeCategories: ['tops', 'bottoms', 'dresses', 'bra'],
    recordTypes: ['tops', 'bottoms', 'bra', 'other', 'outfit'],
    appliesToPets: true,
  },
  shoes: {
    ...EMPTY,
    icon: 'shoe-sneaker',
    tone: 'orange',
    fieldKeys: ['footLength', 'footWidth'],
    sizeCategories: ['shoes'],
    recordTypes: ['shoes'],
  },
  rings: {
    ...EMPTY,
    icon: 'ring',
    tone: 'rose',
    fieldKeys: ['ringCircumference'],
    sizeCategories: ['ring'],
    recordTypes: ['ring'],
  },
  glasses: {
    ...EMPTY,
    icon: 'glasses',
    tone: 'teal',
    fieldKeys: [
      'sphereRight',
      'cylinderRight',
      'axisRight',
      'addRight',
      'sphereLeft',
      'cylinderLeft',
      'axisLeft',
      'addLeft',
      'pupillaryDistance',
      'pupillaryDistanceRight',
      'pupillaryDistanceLeft',
      'frameSize',
      'contactPowerRight',
      'contactBaseCurveRight',
      'contactDiameterRight',
      'contactPowerLeft',
      'contactBaseCurveLeft',
      'contactDiameterLeft',
    ],
    recordTypes: ['glasses'],
  },
  drinks: {
    ...EMPTY,
    icon: 'cup',
    tone: 'amber',
    fieldKeys: ['allergyPreference', 'drinkPreference'],
  },
  hair: {
    ...EMPTY,
    icon: 'content-cut',
    tone: 'green',
    recordTypes: ['haircut', 'colour', 'perm'],
    appliesToPets: true,
  },
  nails: { ...EMPTY, icon: 'hand-back-right', tone: 'rose', recordTypes: ['nails'] },
  lashes: { ...EMPTY, icon: 'eye', tone: 'teal', recordTypes: ['lashes'] },
  preferences: {
    ...EMPTY,
    icon: 'message-text',
    tone: 'orange',
    fieldKeys: [
      'allergyPreference',
      'foodPreference',
      'drinkPreference',
      'giftPreference',
      'otherPreference',
    ],
    sizeCategories: ['tops', 'bottoms', 'shoes', 'ring'],
    appliesToPets: true,
  },
  basics: {
    ...EMPTY,
    icon: 'card-account-details',
    tone: 'blue',
    fieldKeys: ['name', 'phone', 'address', 'birthday', 'bloodType', 'emergencyContact', 'other'],
    appliesToPets: true,
  },
  travel: {
    ...EMPTY,
    icon: 'airplane',
    tone: 'green',
    fieldKeys: ['docExpiry', 'emergencyContact', 'bloodType', 'allergyPreference'],
    sizeCategories: ['shoes', 'tops', 'bottoms', 'dresses'],
    appliesToPets: true,
  },
};

export const CUSTOM_SCENARIO_ICONS = [
  'star',
  'gift',
  'run',
  'bike',
  'ski',
  'swim',
  'hiking',
  'briefcase',
  'school',
  'hospital-box',
  'party-popper',
  'paw',
] as const satisfies IconName[];
export type CustomScenarioIcon = (typeof CUSTOM_SCENARIO_ICONS)[number];

export const CUSTOM_SCENARIO_TONE: Tone = 'amber';
