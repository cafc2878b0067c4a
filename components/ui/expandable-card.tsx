import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowLayout } from '@/components/ui/row-layout';
import { Touchable } from '@/components/ui/touchable';
import { ANIMATION_DURATION_MS, SPACING } from '@/constants/theme';

type ExpandableCardProps = PropsWithChildren<{
  title: string;
  caption: string;
  isExpanded: boolean;
  onToggle: () => void;
}>;

export function ExpandableCard({
  title,
  caption,
  isExpanded,
  onToggle,
  children,
}: ExpandableCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        accessibilityHint={caption}
        onPress={onToggle}
      >
        <RowLayout
          title={<AppText variant="label">{title}</AppText>}
          caption={caption}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.content}>
          {children}
        </Animated.View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: SPACING.xs },
  content: { gap: SPACING.lg, paddingBottom: SPACING.md },
});
