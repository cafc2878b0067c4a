import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { DatePickerProps } from '@/services/app-services';
import { openDateDialog } from '@/services/device/date-dialog';

export function DatePicker(props: DatePickerProps): ReactNode {
  const handleChange = useEffectEvent(props.onChange);
  const handleClose = useEffectEvent(props.onClose);
  const openDialog = useEffectEvent(() =>
    openDateDialog({
      ...props,
      onChange: (date) => handleChange(date),
      onClose: () => handleClose(),
    }),
  );

  // The library's own component reopens the dialog whenever a callback's identity changes.
  useEffect(() => openDialog(), []);

  return null;
}
