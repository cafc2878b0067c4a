import type { OpticalField } from './field-types';

const OPTICAL = { valueType: 'optical', category: 'eyes', lensType: 'glasses' } as const;
const CONTACTS = { ...OPTICAL, lensType: 'contacts' } as const;
const SPHERE = { ...OPTICAL, unit: 'dioptre', min: -30, max: 30, step: 0.25 } as const;
const CYLINDER = { ...SPHERE, min: -10, max: 10 } as const;
const ADD = { ...SPHERE, min: 0.25, max: 5 } as const;
const AXIS = { ...OPTICAL, unit: 'degree', min: 0, max: 180, step: 0.5 } as const;
const EYE_DISTANCE = { ...OPTICAL, unit: 'mm', min: 17, max: 43, step: 0.25 } as const;
const CONTACT_POWER = { ...SPHERE, ...CONTACTS } as const;
const BASE_CURVE = { ...CONTACTS, unit: 'mm', min: 6, max: 10.5, step: 0.05 } as const;
const DIAMETER = { ...CONTACTS, unit: 'mm', min: 8, max: 25, step: 0.1 } as const;

export const opticalFields = {
  sphereRight: SPHERE,
  cylinderRight: CYLINDER,
  axisRight: AXIS,
  addRight: ADD,
  sphereLeft: SPHERE,
  cylinderLeft: CYLINDER,
  axisLeft: AXIS,
  addLeft: ADD,
  pupillaryDistance: { ...OPTICAL, unit: 'mm', min: 35, max: 85, step: 0.5 },
  pupillaryDistanceRight: EYE_DISTANCE,
  pupillaryDistanceLeft: EYE_DISTANCE,
  contactPowerRight: CONTACT_POWER,
  contactBaseCurveRight: BASE_CURVE,
  contactDiameterRight: DIAMETER,
  contactPowerLeft: CONTACT_POWER,
  contactBaseCurveLeft: BASE_CURVE,
  contactDiameterLeft: DIAMETER,
} satisfies Record<string, OpticalField>;
