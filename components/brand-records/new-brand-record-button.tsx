import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { ItemType } from '@/constants/records';
import { usePremiumGate } from '@/hooks/use-premium-gate';

type NewBrandRecordButtonProps = { profileId: string; itemType?: ItemType };

export function NewBrandRecordButton({
  profileId,
  itemType,
}: NewBrandRecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();

  function openEditor(): void {
    if (requirePremium('brandRecords'))
      navigation.navigate('BrandRecordEditor', { profileId, itemType });
  }
  return <Button icon="plus" label={t('brands.newRecord')} onPress={openEditor} />;
}
