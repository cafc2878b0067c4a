import type { ReactNode } from 'react';

import { ExpiryPill } from '@/components/documents/expiry-pill';
import { HighlightedText } from '@/components/entries/highlighted-text';
import { StarRating } from '@/components/style-records/star-rating';
import { AppText } from '@/components/ui/app-text';
import { AddPrompt } from '@/components/values/add-prompt';
import type { EntryAccessory } from '@/lib/entry-summary';
import { MASK } from '@/lib/masking';

type AccessoryViewProps = { accessory: EntryAccessory; terms?: string[] };

export function AccessoryView({ accessory, terms }: AccessoryViewProps): ReactNode {
  switch (accessory.kind) {
    case 'value':
      return (
        <AppText variant="heading" numberOfLines={2}>
          <HighlightedText text={accessory.value} terms={terms} />
          {accessory.unit !== null && <AppText variant="caption">{` ${accessory.unit}`}</AppText>}
        </AppText>
      );
    case 'mask':
      return <AppText variant="heading">{MASK}</AppText>;
    case 'rating':
      return <StarRating satisfaction={accessory.satisfaction} />;
    case 'expiry':
      return <ExpiryPill document={accessory.document} />;
    case 'add':
      return <AddPrompt />;
  }
}
