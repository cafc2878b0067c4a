import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useMeasurementActions } from '@/hooks/use-measurement-actions';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { formatMeasurement } from '@/lib/format/measurements';
import { joinList } from '@/lib/format/text';
import { listMainSizes } from '@/lib/main-sizes';
import { MASK } from '@/lib/masking';
import type { CurrentMeasurements, Measurement } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';
import { useTheme } from '@/providers/theme-provider';

type MainSizesProps = { profile: Profile; measurements: CurrentMeasurements };

export function MainSizes({ profile, measurements }: MainSizesProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const openEntry = useOpenEntry(profile.id);

  return (
    <View style={styles.tiles}>
      {listMainSizes(profile, measurements, format).map(({ fieldKey, label, measurement }) =>
        measurement ? (
          <RecordedSizeTile key={fieldKey} label={label} measurement={measurement} />
        ) : (
          <SizeTile
            key={fieldKey}
            label={label}
            accessibilityLabel={t('common.addNamed', { name: label })}
            onPress={() => openEntry({ kind: 'measurement', fieldKey })}
          >
            <AppText variant="heading" color="accent">
              {t('common.add')}
            </AppText>
          </SizeTile>
        ),
      )}
    </View>
  );
}

function RecordedSizeTile({
  label,
  measurement,
}: {
  label: string;
  measurement: Measurement;
}): ReactNode {
  const format = useFormat();
  const { isMasked, revealValue, copyValue, enlargeValue } = useMeasurementActions(measurement);
  const spokenValue = isMasked
    ? format.t('common.hidden')
    : formatMeasurement(measurement, format).text;

  return (
    <SizeTile
      label={label}
      accessibilityLabel={joinList([label, spokenValue], format.t)}
      onPress={isMasked ? revealValue : enlargeValue}
      onCopy={copyValue}
    >
      <AppText variant="heading" numberOfLines={1}>
        {isMasked ? MASK : formatMeasurement(measurement, format, 'short').text}
      </AppText>
    </SizeTile>
  );
}

type SizeTileProps = {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
  onCopy?: () => void;
  children: ReactNode;
};

function SizeTile({ label, accessibilityLabel, children, ...handlers }: SizeTileProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useCompactLayout();
  return (
    <Touchable
      {...handlers}
      aria-label={accessibilityLabel}
      style={[
        styles.tile,
        isCompact ? styles.halfWidth : styles.autoWidth,
        { backgroundColor: colors.mutedSurface },
      ]}
    >
      <AppText variant="caption">{label}</AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 6 },
  autoWidth: { flexGrow: 1, minWidth: 56 },
  halfWidth: { minWidth: '48.5%' },
  tile: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.iconTile,
  },
});
