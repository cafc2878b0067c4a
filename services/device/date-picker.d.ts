import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/services/app-services';

export function DatePicker(props: DatePickerProps): ReactNode;
