import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useCopy } from '@/hooks/use-copy';
import { formatDetailList } from '@/lib/format/details';
import type { Detail } from '@/lib/schemas/detail';
import { useFormat } from '@/providers/format-provider';

export function CopyDetailsButton({ details }: { details: Detail[] }): ReactNode {
  const format = useFormat();
  const copyText = useCopy();
  const isSensitive = details.some(({ sensitive }) => sensitive);

  return (
    <Button
      icon="content-copy"
      label={format.t('profileData.details.copyAll')}
      onPress={() => copyText(formatDetailList(details, format), isSensitive)}
    />
  );
}
