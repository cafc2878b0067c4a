import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { usePreferenceActions } from '@/hooks/use-preference-actions';
import { formatLabelledValue } from '@/lib/format/text';
import type { Preference } from '@/lib/schemas/preference';
import { useTheme } from '@/providers/theme-provider';

type AllergyCardProps = { profileId: string; allergies: Preference[] };

export function AllergyCard({ profileId, allergies }: AllergyCardProps): ReactNode {
  const { t } = useTranslation();
  const { red } = useTheme().tones;
  const navigation = useNavigation();

  function enlargeAllergies(): void {
    navigation.navigate('ValueCard', {
      profileId,
      title: t('profileData.preferences.allergicTo'),
      items: allergies.map(({ text }) => ({ kind: 'allergy', value: text })),
    });
  }

  return (
    <Card style={[styles.card, { backgroundColor: red.background, borderColor: red.foreground }]}>
      <View style={styles.list}>
        {allergies.map((allergy) => (
          <AllergyRow key={allergy.id} allergy={allergy} />
        ))}
      </View>
      <IconButton
        icon="arrow-expand"
        color="red"
        size={18}
        accessibilityLabel={t('fullScreen.showNamed', {
          name: t('profileData.preferences.titles.allergy'),
        })}
        onPress={enlargeAllergies}
      />
    </Card>
  );
}

/** Never truncated: the end of the text may be the part that matters. */
function AllergyRow({ allergy }: { allergy: Preference }): ReactNode {
  const { t } = useTranslation();
  const { openEditor, copyValue } = usePreferenceActions(allergy, []);
  return (
    <Touchable
      aria-label={formatLabelledValue(t('profileData.preferences.names.allergy'), allergy.text, t)}
      accessibilityHint={t('common.editHint')}
      onPress={openEditor}
      onCopy={copyValue}
      style={styles.row}
    >
      <Icon name="alert" color="red" />
      <AppText variant="value" color="red" style={styles.text}>
        {allergy.text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  list: { flex: 1 },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
