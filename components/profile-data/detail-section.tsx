import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonalDetailRow } from '@/components/profile-data/personal-detail-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { AddRow } from '@/components/values/add-row';
import { DETAIL_FIELDS } from '@/constants/fields';
import type { DetailKey } from '@/constants/records';
import { useMask } from '@/hooks/use-mask';
import { getFieldLabel } from '@/lib/format/labels';
import { selectDetails } from '@/lib/profile-entries';
import type { Detail } from '@/lib/schemas/detail';

type DetailSectionProps = {
  profileId: string;
  title: string;
  detailKeys: DetailKey[];
  /** Every detail of the profile. */
  details: Detail[];
};

export function DetailSection({
  profileId,
  title,
  detailKeys,
  details,
}: DetailSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recorded = selectDetails(details, detailKeys);
  const sensitiveIds = recorded.filter(({ sensitive }) => sensitive).map(({ id }) => id);
  const { isMasked, revealValue } = useMask(sensitiveIds);
  const addableKeys = detailKeys.filter(
    (key) => DETAIL_FIELDS[key].isRepeatable || !recorded.some((detail) => detail.key === key),
  );

  return (
    <Section
      title={title}
      trailing={
        isMasked && (
          <TextButton
            icon="eye-outline"
            label={t(
              sensitiveIds.length > 1 ? 'profileData.details.showAll' : 'authentication.show',
            )}
            onPress={revealValue}
          />
        )
      }
    >
      <RowGroup>
        {recorded.map((detail) => (
          <PersonalDetailRow key={detail.id} detail={detail} />
        ))}
        {addableKeys.map((detailKey) => {
          const isOther = detailKey === 'other';
          return (
            <AddRow
              key={detailKey}
              label={isOther ? t('profileData.details.other') : getFieldLabel(detailKey, t)}
              caption={isOther ? t('profileData.details.otherExample') : undefined}
              onPress={() => navigation.navigate('DetailEditor', { profileId, detailKey })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
