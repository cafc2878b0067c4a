import type { DetailKey, PreferenceCategory } from '@/constants/records';

import type { DetailField, DocumentField, PreferenceField } from './field-types';

const DETAIL = { valueType: 'detail', category: 'basics' } as const;
const PREFERENCE = { valueType: 'preference', category: 'food', appliesTo: 'all' } as const;

export const DETAIL_FIELDS: Record<DetailKey, DetailField> = {
  name: { ...DETAIL, inputType: 'text', isSensitive: true, appliesTo: 'all' },
  phone: { ...DETAIL, inputType: 'text', isSensitive: true },
  address: { ...DETAIL, inputType: 'multiline', isSensitive: true },
  birthday: { ...DETAIL, inputType: 'date', isSensitive: true, appliesTo: 'all' },
  bloodType: { ...DETAIL, category: 'travel', inputType: 'bloodType' },
  emergencyContact: {
    ...DETAIL,
    category: 'travel',
    inputType: 'multiline',
    isSensitive: true,
    appliesTo: 'all',
  },
  other: { ...DETAIL, inputType: 'multiline', isRepeatable: true, appliesTo: 'all' },
};

export const PREFERENCE_FIELDS: Record<`${PreferenceCategory}Preference`, PreferenceField> = {
  allergyPreference: { ...PREFERENCE, preferenceCategory: 'allergy' },
  drinkPreference: {
    ...PREFERENCE,
    preferenceCategory: 'drink',
    category: 'drinks',
    appliesTo: 'people',
  },
  foodPreference: { ...PREFERENCE, preferenceCategory: 'food' },
  giftPreference: { ...PREFERENCE, preferenceCategory: 'gift', category: 'basics' },
  otherPreference: { ...PREFERENCE, preferenceCategory: 'other', category: 'basics' },
};

export const DOCUMENT_FIELDS = {
  docExpiry: { valueType: 'document', category: 'documents', isSensitive: true, appliesTo: 'all' },
} satisfies Record<string, DocumentField>;
