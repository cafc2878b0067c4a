import type { ReactNode } from 'react';

import type { IconName } from '@/constants/appearance';
import { IconSet } from '@/constants/icon-set';
import { getForegroundColor, type ForegroundColor } from '@/lib/theme-color';
import { useTheme } from '@/providers/theme-provider';

type IconProps = { name: IconName; size?: number; color?: ForegroundColor };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'secondaryText' }: IconProps): ReactNode {
  const theme = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={getForegroundColor(theme, color)} />;
}
