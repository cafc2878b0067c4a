import type { Appearance } from './appearance';
import type { FieldKey } from './fields';
import type { ItemType } from './records';
import { BUILT_IN_SCENARIOS, type BuiltInScenarioId } from './scenarios';
import type { SizeCategory } from './sizes';

/** In default order. */
export const BUILT_IN_TEMPLATE_IDS = [
  'gift',
  'clothes',
  'drinks',
  'food',
  'stylist',
  'glasses',
  'emergency',
] as const;
export type BuiltInTemplateId = (typeof BUILT_IN_TEMPLATE_IDS)[number];

type TemplateDefinition = Appearance & {
  /** Each stands for the size fields of that category in every system. */
  sizeCategories: SizeCategory[];
  fieldKeys: FieldKey[];
  appliesToPets: boolean;
};

const EMPTY = { sizeCategories: [], fieldKeys: [], appliesToPets: true };

export const BUILT_IN_TEMPLATES: Record<BuiltInTemplateId, TemplateDefinition> = {
  gift: {
    icon: 'gift',
    tone: 'rose',
    sizeCategories: ['tops', 'bottoms', 'shoes', 'ring'],
    fieldKeys: ['harnessSize', 'neckGirth', 'giftPreference'],
    appliesToPets: true,
  },
  clothes: {
    icon: 'tshirt-crew',
    tone: 'blue',
    sizeCategories: ['tops', 'bottoms', 'dresses', 'bra', 'shoes'],
    fieldKeys: [...BUILT_IN_SCENARIOS.clothes.fieldKeys, ...BUILT_IN_SCENARIOS.shoes.fieldKeys],
    appliesToPets: true,
  },
  drinks: {
    ...EMPTY,
    icon: 'cup',
    tone: 'amber',
    fieldKeys: ['drinkPreference', 'allergyPreference'],
    appliesToPets: false,
  },
  food: {
    ...EMPTY,
    icon: 'silverware-fork-knife',
    tone: 'orange',
    fieldKeys: ['allergyPreference', 'foodPreference', 'drinkPreference', 'otherPreference'],
  },
  stylist: { ...EMPTY, icon: 'content-cut', tone: 'green' },
  glasses: {
    ...EMPTY,
    icon: 'glasses',
    tone: 'teal',
    fieldKeys: BUILT_IN_SCENARIOS.glasses.fieldKeys,
    appliesToPets: false,
  },
  emergency: {
    ...EMPTY,
    icon: 'medical-bag',
    tone: 'red',
    fieldKeys: ['bloodType', 'allergyPreference', 'emergencyContact'],
  },
};

export const SUGGESTED_TEMPLATE_IDS: Record<BuiltInScenarioId, BuiltInTemplateId> = {
  clothes: 'clothes',
  shoes: 'clothes',
  rings: 'gift',
  glasses: 'glasses',
  drinks: 'drinks',
  hair: 'stylist',
  nails: 'stylist',
  lashes: 'stylist',
  preferences: 'food',
  basics: 'emergency',
  travel: 'emergency',
};

export const CUSTOM_TEMPLATE_APPEARANCE: Appearance = { icon: 'text-box-outline', tone: 'amber' };

/** The brand records that the clothes template offers sizes from. */
export const BRAND_SIZE_ITEM_TYPES: ItemType[] = ['tops', 'bottoms', 'shoes', 'bra', 'other'];
export const MAX_BRAND_SIZE_COUNT = 12;

/** In points. At three pixels a point, capturing a card of this height needs a 50 MB bitmap. */
export const MAX_CARD_HEIGHT = 4000;
