import { PET_RECORD_TYPES, type ProfileKind, type RecordType } from '@/constants/records';

/** The types that apply to the profile. storedType stays, so that a record keeps the type it has. */
export function filterRecordTypes<Type extends RecordType>(
  types: readonly Type[],
  profileKind: ProfileKind,
  storedType?: Type,
): Type[] {
  return types.filter(
    (type) => profileKind !== 'pet' || type === storedType || PET_RECORD_TYPES.includes(type),
  );
}
