import type { Control } from 'react-hook-form';

import type { BrandRecordFields, BrandRecordInput } from '@/lib/schemas/brand-record';

export type BrandFormControl = Control<BrandRecordInput, unknown, BrandRecordFields>;
