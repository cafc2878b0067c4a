const GROUPS = ['A', 'B', 'AB', 'O'];

/** In much of East Asia a blood type is given without its Rh factor. */
export const BLOOD_TYPES = [...GROUPS.flatMap((group) => [`${group}+`, `${group}-`]), ...GROUPS];
