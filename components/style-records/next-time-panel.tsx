import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { InsetPanel } from '@/components/ui/inset-panel';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { formatLabelledValue } from '@/lib/format/text';

const MAX_LINE_COUNT = 6;

type NextTimePanelProps = { profileId: string; label: string; text: string };

/** What to change at the next visit. A tap shows the whole text full screen, for the stylist. */
export function NextTimePanel({ profileId, label, text }: NextTimePanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopy();

  return (
    <Touchable
      aria-label={formatLabelledValue(label, text, t)}
      accessibilityHint={t('styling.fullScreenHint')}
      onPress={() =>
        navigation.navigate('ValueCard', { profileId, title: label, items: [{ value: text }] })
      }
      onCopy={() => copyText(text)}
    >
      <InsetPanel tone="amber">
        <View style={styles.heading}>
          <AppText variant="captionLabel" color="amber" style={styles.label}>
            {label}
          </AppText>
          <Icon name="arrow-expand" color="amber" size={16} />
        </View>
        <AppText numberOfLines={MAX_LINE_COUNT}>{text}</AppText>
      </InsetPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
