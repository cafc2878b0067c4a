import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCopy } from '@/hooks/use-copy';
import { getPreferenceFullScreenItems } from '@/lib/profile-entries';
import type { Preference } from '@/lib/schemas/preference';

type PreferenceActions = {
  openEditor: () => void;
  copyValue: () => void;
  enlargeValue: () => void;
};

/** preferences holds every preference of the profile, for the allergies on the full-screen card. */
export function usePreferenceActions(
  preference: Preference,
  preferences: Preference[],
): PreferenceActions {
  const { id, profileId, category, text } = preference;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopy();

  return {
    openEditor: () =>
      navigation.navigate('PreferenceEditor', { profileId, recordId: id, category }),
    copyValue: () => copyText(text),
    enlargeValue: () =>
      navigation.navigate('ValueCard', {
        profileId,
        title: t(`profileData.preferences.names.${category}`),
        items: getPreferenceFullScreenItems(preference, preferences, t),
      }),
  };
}
