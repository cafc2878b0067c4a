import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import type { Appearance } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';

type PrivacyFactProps = Appearance & { title: string; text: string };

/** Unlike a list row, it holds a paragraph, so its icon stays beside the title. */
export function PrivacyFact({ icon, tone, title, text }: PrivacyFactProps): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
