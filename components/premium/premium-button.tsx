import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { PremiumPill } from '@/components/ui/premium-pill';
import type { IconName } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useSubscription } from '@/providers/app-data-provider';
import type { PremiumFeature } from '@/services/errors';

type PremiumButtonProps = {
  feature: PremiumFeature;
  label: string;
  icon: IconName;
  onPress: () => void;
};

/** On the free tier it carries the Premium pill and opens the Paywall instead. */
export function PremiumButton({ feature, label, icon, onPress }: PremiumButtonProps): ReactNode {
  const { isPremium } = useSubscription();
  const requirePremium = usePremiumGate();

  function handlePress(): void {
    if (requirePremium(feature)) onPress();
  }

  return (
    <View>
      {!isPremium && (
        <View style={styles.pill}>
          <PremiumPill />
        </View>
      )}
      <Button label={label} icon={icon} onPress={handlePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    zIndex: 1,
    alignSelf: 'flex-end',
    marginTop: -SPACING.xs,
    marginRight: SPACING.md,
    marginBottom: -SPACING.xs,
    pointerEvents: 'none',
  },
});
