import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { Appearance } from '@/constants/appearance';
import type { TimelineFilter } from '@/lib/timeline/entries';
import { NEW_ENTRY_APPEARANCES, type NewEntryKind } from '@/lib/timeline/new-entries';

const TIMELINE_APPEARANCE: Appearance = { icon: 'history', tone: 'orange' };

const KINDS_BY_FILTER: Partial<Record<TimelineFilter, NewEntryKind>> = {
  styling: 'styleRecord',
  bought: 'brandRecord',
  measured: 'measurement',
  documents: 'document',
};

type TimelineEmptyStateProps = { filter: TimelineFilter; onAdd: (kind?: NewEntryKind) => void };

export function TimelineEmptyState({ filter, onAdd }: TimelineEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const kind = KINDS_BY_FILTER[filter];
  return (
    <EmptyState
      {...(kind ? NEW_ENTRY_APPEARANCES[kind] : TIMELINE_APPEARANCE)}
      title={t(`timeline.empty.${filter}.title`)}
      message={t(`timeline.empty.${filter}.message`)}
      action={{
        icon: 'plus',
        label: t(`timeline.empty.${filter}.action`),
        onPress: () => onAdd(kind),
      }}
    />
  );
}
