import type { LengthField } from './field-types';

const BODY = {
  valueType: 'length',
  category: 'body',
  metricUnit: 'cm',
  isWidgetAllowed: true,
} as const;
const FEET = { ...BODY, category: 'feet', metricUnit: 'mm' } as const;
const HANDS = { ...BODY, category: 'hands', metricUnit: 'mm' } as const;
const PET = { ...BODY, appliesTo: 'pets', isWidgetAllowed: false } as const;

export const lengthFields = {
  height: { ...BODY, minMm: 300, maxMm: 2500, adultMinMm: 1200 },
  chest: { ...BODY, minMm: 200, maxMm: 2200, adultMinMm: 600 },
  underbust: { ...BODY, minMm: 450, maxMm: 1800, adultMinMm: 550 },
  waist: { ...BODY, minMm: 200, maxMm: 2300, adultMinMm: 480 },
  hips: { ...BODY, minMm: 200, maxMm: 2300, adultMinMm: 620 },
  shoulderWidth: { ...BODY, minMm: 100, maxMm: 750, adultMinMm: 260 },
  sleeveLength: { ...BODY, minMm: 100, maxMm: 1100, adultMinMm: 390 },
  inseam: { ...BODY, minMm: 100, maxMm: 1200, adultMinMm: 450 },
  neck: { ...BODY, minMm: 150, maxMm: 700, adultMinMm: 250 },
  footLength: { ...FEET, minMm: 100, maxMm: 350 },
  footWidth: { ...FEET, minMm: 35, maxMm: 150 },
  ringCircumference: { ...HANDS, minMm: 30, maxMm: 90 },
  neckGirth: { ...PET, minMm: 80, maxMm: 1000 },
  chestGirth: { ...PET, minMm: 120, maxMm: 1500 },
  backLength: { ...PET, minMm: 100, maxMm: 1300 },
} satisfies Record<string, LengthField>;
