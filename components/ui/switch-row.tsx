import type { ReactNode } from 'react';

import { RowLayout } from '@/components/ui/row-layout';
import { SwitchTrack } from '@/components/ui/switch-track';
import { Touchable } from '@/components/ui/touchable';
import type { Appearance } from '@/constants/appearance';

type SwitchRowProps = {
  title: string;
  caption?: string;
  appearance?: Appearance;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...layoutProps }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={layoutProps.title}
      accessibilityHint={layoutProps.caption}
      onPress={() => onChange(!isOn)}
    >
      <RowLayout {...layoutProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}
