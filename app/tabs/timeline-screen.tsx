import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { TimelineList } from '@/components/timeline/timeline-list';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useAddEntry } from '@/hooks/use-add-entry';
import { useActiveProfile } from '@/hooks/use-profiles';
import { TIMELINE_FILTERS, type TimelineFilter } from '@/lib/timeline/entries';

export function TimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const addEntry = useAddEntry(profile);

  return (
    <Screen
      isTab
      title={t('common.tabs.Timeline')}
      profileId={profile.id}
      headerAction={
        <IconButton icon="plus" accessibilityLabel={t('timeline.add.title')} onPress={addEntry} />
      }
    >
      <View style={styles.filters}>
        <ChoiceChips
          isScrollable
          accessibilityLabel={t('timeline.filter')}
          values={TIMELINE_FILTERS}
          selectedValue={filter}
          getLabel={(value) => t(`timeline.filters.${value}`)}
          onSelect={setFilter}
        />
      </View>
      <TimelineList profile={profile} filter={filter} onAdd={addEntry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
