import type { Control } from 'react-hook-form';

import type { StyleRecordFields, StyleRecordInput } from '@/lib/schemas/style-record';

export type StyleFormControl = Control<StyleRecordInput, unknown, StyleRecordFields>;
