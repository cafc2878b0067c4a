import { PROFILE_KINDS, RECORD_LISTS, type ProfileKind } from '@/constants/records';

export const PROFILE_CONTENT_KINDS = [...RECORD_LISTS, 'photos'] as const;

/** measurements counts fields, not the rows of their history. */
export type ProfileContentCounts = Record<(typeof PROFILE_CONTENT_KINDS)[number], number>;

/**
 * The kinds that a profile may have, given its stored kind or undefined for a new one.
 * Pets and people have different fields, so a change between them would hide saved values.
 */
export function getAllowedKinds(storedKind: ProfileKind | undefined): ProfileKind[] {
  if (storedKind === 'self' || storedKind === 'pet') return [storedKind];
  const creatableKinds = PROFILE_KINDS.filter((kind) => kind !== 'self');
  return storedKind === undefined
    ? creatableKinds
    : creatableKinds.filter((kind) => kind !== 'pet');
}
