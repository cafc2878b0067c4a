import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SATISFACTION_LEVELS } from '@/lib/schemas/style-record';
import { useFormat } from '@/providers/format-provider';

type StarRatingProps = { satisfaction: number | null; size?: number };

export function StarRating({ satisfaction, size = 15 }: StarRatingProps): ReactNode {
  const { t } = useFormat();
  if (satisfaction === null) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('styling.rating', { satisfaction })}
      style={styles.stars}
    >
      {SATISFACTION_LEVELS.map((level) => (
        <Icon
          key={level}
          name={level <= satisfaction ? 'star' : 'star-outline'}
          color="amber"
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
