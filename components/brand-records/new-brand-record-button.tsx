import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { ItemType } from '@/constants/records';
import { useNewBrandRecord } from '@/hooks/use-new-record';
import { useFormat } from '@/providers/format-provider';

type NewBrandRecordButtonProps = { profileId: string; itemType?: ItemType };

export function NewBrandRecordButton({
  profileId,
  itemType,
}: NewBrandRecordButtonProps): ReactNode {
  const { t } = useFormat();
  const openNewRecord = useNewBrandRecord(profileId);
  return (
    <Button icon="plus" label={t('brands.newRecord')} onPress={() => openNewRecord({ itemType })} />
  );
}
