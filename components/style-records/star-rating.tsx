import type { ReactNode } from 'react';
import { Text } from 'react-native';

import glyphs from '@/constants/icon-glyphs.json';
import { IconSet } from '@/constants/icon-set';
import { SATISFACTION_LEVELS } from '@/constants/records';
import { useFormat } from '@/providers/format-provider';
import { useTheme } from '@/providers/theme-provider';

type StarRatingProps = { satisfaction: number | null; size?: number };

/** One text of icon glyphs: five Icons would add five native views to each row of a list. */
export function StarRating({ satisfaction, size = 15 }: StarRatingProps): ReactNode {
  const { t } = useFormat();
  const color = useTheme().tones.amber.foreground;
  if (satisfaction === null) return null;

  const codePoints = SATISFACTION_LEVELS.map(
    (level) => glyphs[level <= satisfaction ? 'star' : 'star-outline'],
  );
  return (
    <Text
      accessible
      role="img"
      aria-label={t('styling.rating', { satisfaction })}
      allowFontScaling={false}
      numberOfLines={1}
      style={{ color, fontFamily: IconSet.getFontFamily(), fontSize: size }}
    >
      {String.fromCodePoint(...codePoints)}
    </Text>
  );
}
