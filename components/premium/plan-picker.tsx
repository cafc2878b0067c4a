import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { usePriceFormat } from '@/hooks/use-price-format';
import { joinCaption } from '@/lib/format/text';
import { useTheme } from '@/providers/theme-provider';
import type { Plan, PlanId } from '@/services/app-services';

const MONTHS_PER_YEAR = 12;
const MAX_ROW_FONT_SCALE = 1.2;

type PlanPickerProps = {
  plans: Plan[];
  selectedId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
};

export function PlanPicker({
  plans,
  selectedId,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label={t('premium.plans')} style={styles.plans}>
      {plans.map((plan) => (
        <View key={plan.id} style={isStacked ? styles.fullWidth : styles.column}>
          <PlanCard
            plan={plan}
            isSelected={plan.id === selectedId}
            isDisabled={isDisabled}
            onPress={() => onSelect(plan.id)}
          />
        </View>
      ))}
    </View>
  );
}

type PlanCardProps = { plan: Plan; isSelected: boolean; isDisabled: boolean; onPress: () => void };

function PlanCard({ plan, isSelected, isDisabled, onPress }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const cardStyle = useCardStyle();
  const formatPrice = usePriceFormat();
  const name = t(`premium.planNames.${plan.id}`);
  const price = formatPrice(plan.price, plan.currency);
  const billingCaption =
    plan.id === 'yearly'
      ? t('premium.pricePerMonth', {
          price: formatPrice(plan.price / MONTHS_PER_YEAR, plan.currency),
        })
      : t('premium.billedMonthly');
  const caption = plan.hasFreeTrial ? t('premium.afterTrial') : billingCaption;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinCaption([name, price, caption])}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        cardStyle,
        styles.card,
        isSelected && { borderColor: colors.accent, backgroundColor: tones.orange.background },
      ]}
    >
      <View style={styles.nameRow}>
        <AppText variant="label">{name}</AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'secondaryText'}
          size={20}
        />
      </View>
      <AppText variant="value" numberOfLines={1} adjustsFontSizeToFit>
        {price}
      </AppText>
      <AppText variant="caption">{caption}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flex: 1 },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1, gap: 0, padding: SPACING.md, borderWidth: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
