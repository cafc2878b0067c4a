import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateBadge, EstimateCard } from '@/components/estimates/estimate-card';
import { EstimateGrid } from '@/components/estimates/estimate-grid';
import { EstimatePrompt, SizingGroupPrompt } from '@/components/estimates/estimate-prompts';
import { AppText } from '@/components/ui/app-text';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import type { SizeCategory } from '@/constants/sizes';
import { SPACING } from '@/constants/theme';
import { describeEstimateSources } from '@/lib/format/estimates';
import { getReferenceSizes } from '@/lib/reference-sizes';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';

type EstimateSectionProps = {
  profile: Profile;
  measurements: CurrentMeasurements;
  categories: SizeCategory[];
};

export function EstimateSection({
  profile,
  measurements,
  categories,
}: EstimateSectionProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const [selectedCategory, setSelectedCategory] = useState<SizeCategory | null>(null);

  const groups = categories
    .map((category) => ({
      category,
      estimates: getReferenceSizes(measurements, category, profile.sizingGroup),
    }))
    .filter(({ estimates }) => estimates.length > 0);
  const group = groups.find(({ category }) => category === selectedCategory) ?? groups[0];
  const needsSizingGroup =
    profile.sizingGroup === null && categories.some((category) => category !== 'ring');

  return (
    <Section title={t('estimates.title')} trailing={<EstimateBadge />}>
      <EstimateCard>
        {groups.length > 1 && (
          <ChoiceChips
            isScrollable
            accessibilityLabel={t('estimates.title')}
            values={groups.map(({ category }) => category)}
            selectedValue={group?.category}
            getLabel={(category) => t(`sizes.categories.${category}`)}
            onSelect={setSelectedCategory}
          />
        )}
        {group && (
          <View style={styles.group}>
            {groups.length === 1 && categories.length > 1 && (
              <AppText variant="label">{t(`sizes.categories.${group.category}`)}</AppText>
            )}
            <EstimateGrid profileId={profile.id} estimates={group.estimates} />
            <AppText variant="caption">{describeEstimateSources(group.estimates, format)}</AppText>
          </View>
        )}
        {!group && (
          <EstimatePrompt profile={profile} measurements={measurements} categories={categories} />
        )}
        {needsSizingGroup && <SizingGroupPrompt profileId={profile.id} />}
        <View style={styles.footer}>
          <AppText variant="caption" style={styles.disclaimer}>
            {t('estimates.disclaimer')}
          </AppText>
          <TextButton
            icon="swap-horizontal"
            color="violet"
            label={t('converter.open')}
            accessibilityLabel={t('converter.title')}
            onPress={() =>
              navigation.navigate('SizeConverter', { profileId: profile.id, categories })
            }
          />
        </View>
      </EstimateCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  disclaimer: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
