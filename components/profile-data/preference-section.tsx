import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergyCard } from '@/components/profile-data/allergy-card';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { EnlargeableRow } from '@/components/values/enlargeable-row';
import { EntrySection } from '@/components/values/entry-section';
import type { PreferenceCategory } from '@/constants/records';
import { usePreferenceActions } from '@/hooks/use-preference-actions';
import { selectPreferences } from '@/lib/profile-entries';
import type { Preference } from '@/lib/schemas/preference';

type PreferenceSectionProps = {
  profileId: string;
  category: PreferenceCategory;
  /** Every preference of the profile. */
  preferences: Preference[];
};

export function PreferenceSection({
  profileId,
  category,
  preferences,
}: PreferenceSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = selectPreferences(preferences, category);

  return (
    <EntrySection
      title={t(`profileData.preferences.titles.${category}`)}
      titleColor={category === 'allergy' ? 'red' : undefined}
      entryName={t(`profileData.preferences.names.${category}`)}
      example={t(`profileData.preferences.examples.${category}`)}
      isEmpty={entries.length === 0}
      onAdd={() => navigation.navigate('PreferenceEditor', { profileId, category })}
    >
      {category === 'allergy' ? (
        <AllergyCard profileId={profileId} allergies={entries} />
      ) : (
        <RowGroup>
          {entries.map((entry) => (
            <PreferenceRow key={entry.id} preference={entry} preferences={preferences} />
          ))}
        </RowGroup>
      )}
    </EntrySection>
  );
}

type PreferenceRowProps = { preference: Preference; preferences: Preference[] };

function PreferenceRow({ preference, preferences }: PreferenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { openEditor, copyValue, enlargeValue } = usePreferenceActions(preference, preferences);
  return (
    <EnlargeableRow label={preference.text} onEnlarge={enlargeValue}>
      <ListRow
        title={<AppText variant="title">{preference.text}</AppText>}
        numberOfLines={4}
        trailing={null}
        accessibilityLabel={preference.text}
        accessibilityHint={t('common.editHint')}
        onPress={openEditor}
        onCopy={copyValue}
      />
    </EnlargeableRow>
  );
}
