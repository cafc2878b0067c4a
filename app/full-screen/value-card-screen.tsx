import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RouteProps } from '@/app/routes';
import { EstimateBadge } from '@/components/estimates/estimate-card';
import {
  FullScreenFrame,
  MAX_FULL_SCREEN_FONT_SCALE,
} from '@/components/full-screen/full-screen-frame';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { ESTIMATE_SIGN } from '@/lib/format/estimates';
import { formatLabelledValue } from '@/lib/format/text';
import { getFullScreenFontSize, type FullScreenItem } from '@/lib/full-screen-item';

const KIND_COLORS = { estimate: 'violet', allergy: 'red' } as const;

export function ValueCardScreen({ route }: RouteProps<'ValueCard'>): ReactNode {
  const { items, ...frameProps } = route.params;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontSize = getFullScreenFontSize(items.map(getDisplayText), width - 2 * SPACING.xl);

  return (
    <FullScreenFrame
      {...frameProps}
      clipboardText={items.map((item) => getClipboardText(item, t)).join('\n')}
    >
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          {item.label !== undefined && (
            <AppText
              variant={items.length === 1 ? 'display' : 'value'}
              color={item.kind === 'allergy' ? 'red' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_FULL_SCREEN_FONT_SCALE}
              style={styles.text}
            >
              {item.label}
            </AppText>
          )}
          <AppText
            variant="display"
            color={item.kind && KIND_COLORS[item.kind]}
            allowFontScaling={false}
            style={[styles.text, { fontSize, lineHeight: fontSize * 1.25 }]}
          >
            {getDisplayText(item)}
          </AppText>
          {item.kind === 'estimate' && <EstimateBadge />}
        </View>
      ))}
    </FullScreenFrame>
  );
}

function getDisplayText({ value, kind }: FullScreenItem): string {
  return kind === 'estimate' ? `${ESTIMATE_SIGN}${value}` : value;
}

function getClipboardText({ label, value, kind }: FullScreenItem, t: TFunction): string {
  const text = kind === 'estimate' ? t('estimates.markedSize', { size: value }) : value;
  return label === undefined ? text : formatLabelledValue(label, text, t);
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: SPACING.xs },
  text: { maxWidth: '100%', textAlign: 'center' },
});
