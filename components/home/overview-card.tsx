import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MainSizes } from '@/components/home/main-sizes';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useUpdateSettings } from '@/hooks/use-settings';
import { isSizeKey } from '@/lib/fields';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { useAppData } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';
import { useTheme } from '@/providers/theme-provider';

type OverviewCardProps = { profile: Profile; measurements: CurrentMeasurements };

export function OverviewCard({ profile, measurements }: OverviewCardProps): ReactNode {
  const { settings } = useAppData();
  const hasSizes = Object.keys(measurements).some(isSizeKey);
  const shouldOfferQuickStart =
    !hasSizes && !settings.quickStartDismissed && profile.kind !== 'pet';

  return (
    <Card style={styles.card}>
      <SearchButton />
      {shouldOfferQuickStart ? (
        <QuickStartRow profileId={profile.id} />
      ) : (
        <MainSizes profile={profile} measurements={measurements} />
      )}
      {shouldOfferQuickStart && profile.kind === 'self' && <ImportButton />}
    </Card>
  );
}

function SearchButton(): ReactNode {
  const { t } = useFormat();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
      style={[styles.search, { backgroundColor: colors.mutedSurface, borderColor: colors.border }]}
    >
      <Icon name="magnify" />
      <AppText color="secondaryText" numberOfLines={1} style={styles.fill}>
        {t('home.search')}
      </AppText>
    </Touchable>
  );
}

function QuickStartRow({ profileId }: { profileId: string }): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const dismissQuickStart = useAction(() => updateSettings({ quickStartDismissed: true }));

  return (
    <View style={styles.quickStart}>
      <View style={styles.fill}>
        <ListRow
          appearance={{ icon: 'tape-measure', tone: 'orange' }}
          title={t('quickStart.title')}
          caption={t('quickStart.caption')}
          trailing={null}
          onPress={() => navigation.navigate('QuickStart', { profileId })}
        />
      </View>
      <IconButton
        icon="close"
        color="secondaryText"
        size={20}
        accessibilityLabel={t('quickStart.dismiss')}
        onPress={dismissQuickStart}
      />
    </View>
  );
}

function ImportButton(): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  return (
    <View style={styles.importButton}>
      <TextButton
        label={t('quickStart.importBackup')}
        onPress={() => navigation.navigate('Import', { shouldChooseFile: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  search: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  quickStart: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
    marginLeft: SPACING.xs,
    marginRight: -SPACING.sm,
  },
  importButton: { marginVertical: -SPACING.sm },
  fill: { flex: 1 },
});
