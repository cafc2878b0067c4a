import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import {
  CardBrandSizes,
  CardEstimates,
  CardParagraph,
  CardTable,
  CardTiles,
} from '@/components/share/card-blocks';
import { CardText } from '@/components/share/card-text';
import { Divider } from '@/components/ui/divider';
import { Hero } from '@/components/ui/hero';
import { Icon } from '@/components/ui/icon';
import { TapeTicks } from '@/components/ui/tape-ticks';
import { SPACING } from '@/constants/theme';
import type { ShareContent } from '@/lib/share/content';
import { useTheme } from '@/providers/theme-provider';

type ShareCardProps = {
  ref: Ref<View>;
  content: ShareContent;
  onLayout: (event: LayoutChangeEvent) => void;
  onPhotoLoadEnd: () => void;
};

/** The captured view. It is square-cornered and opaque: some apps show transparency as black. */
export function ShareCard({ ref, content, onLayout, onPhotoLoadEnd }: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, subtitle, photoName, tables, tiles, paragraphs, estimates, brandSizes } = content;

  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={onLayout}
      style={{ backgroundColor: colors.surface }}
    >
      <Hero style={styles.hero}>
        <View>
          <CardText role="heading" variant="display" color="onHero">
            {title}
          </CardText>
          <CardText variant="captionLabel" color="onHero">
            {subtitle}
          </CardText>
        </View>
        <TapeTicks />
      </Hero>
      {photoName !== null && (
        <PhotoImage photoName={photoName} style={styles.photo} onLoadEnd={onPhotoLoadEnd} />
      )}
      <View style={styles.body}>
        {tables.map((table) => (
          <CardTable key={table.id} table={table} />
        ))}
        {tiles.length > 0 && <CardTiles tiles={tiles} />}
        {estimates.length > 0 && <CardEstimates estimates={estimates} />}
        {brandSizes.length > 0 && <CardBrandSizes brandSizes={brandSizes} />}
        {paragraphs.map((paragraph) => (
          <CardParagraph key={paragraph.label} {...paragraph} />
        ))}
        <Divider />
        <View style={styles.signature}>
          <Icon name="tape-measure" color="accent" size={18} />
          <CardText variant="caption">{t('common.appName')}</CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.xl, gap: SPACING.xl },
  photo: { width: '100%', aspectRatio: 4 / 5 },
  body: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.lg },
  signature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
