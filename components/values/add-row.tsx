import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { AddPrompt } from '@/components/values/add-prompt';
import { useFormat } from '@/providers/format-provider';

type AddRowProps = { label: string; caption?: string; onPress: () => void };

/** The row of a field that has no value yet. */
export function AddRow({ label, caption, onPress }: AddRowProps): ReactNode {
  const { t } = useFormat();
  return (
    <ListRow
      title={label}
      caption={caption}
      accessibilityLabel={t('common.addNamed', { name: label })}
      onPress={onPress}
      trailing={<AddPrompt />}
    />
  );
}
