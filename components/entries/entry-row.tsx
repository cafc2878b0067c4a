import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessoryView } from '@/components/entries/accessory-view';
import { HighlightedText } from '@/components/entries/highlighted-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RowLayout } from '@/components/ui/row-layout';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { EntryAccessory, EntrySummary, EntryTarget } from '@/lib/entry-summary';
import { formatEntryLabel } from '@/lib/format/entry-label';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';
import { useFormat } from '@/providers/format-provider';

const MAX_INLINE_VALUE_LENGTH = { regular: 12, compact: 6 };

/** A list creates these once for all of its rows, with useOpenEntry and useCopy. */
export type EntryHandlers = {
  onOpen: (target: EntryTarget) => void;
  onCopy: (text: string, isSensitive: boolean) => void;
};

type EntryRowProps = EntryHandlers & {
  summary: EntrySummary;
  /** The search terms to highlight. */
  terms?: string[];
};

export function EntryRow({ summary, terms, onOpen, onCopy }: EntryRowProps): ReactNode {
  const format = useFormat();
  const isCompact = useCompactLayout();
  const { title, caption, notes = [], appearance, accessory, target, clipboard } = summary;

  const trailing = accessory ? (
    <AccessoryView accessory={accessory} terms={terms} />
  ) : (
    <Icon name="chevron-right" />
  );
  const isStacked = accessory !== undefined && isTooWide(accessory, isCompact);

  return (
    <Touchable
      aria-label={formatEntryLabel(summary, format)}
      onPress={() => onOpen(target)}
      onCopy={clipboard && (() => onCopy(clipboard.text, clipboard.isSensitive))}
    >
      <RowLayout
        appearance={appearance}
        title={<HighlightedText text={title} terms={terms} />}
        caption={caption && <HighlightedText text={insertNoBreakSpaces(caption)} terms={terms} />}
        numberOfLines={2}
        trailing={isStacked ? null : trailing}
      />
      {(isStacked || notes.length > 0) && (
        <View style={styles.footer}>
          {isStacked && trailing}
          {notes.map((note, index) => (
            <AppText key={index} variant="caption" color="text" numberOfLines={2}>
              <HighlightedText text={note} terms={terms} />
            </AppText>
          ))}
        </View>
      )}
    </Touchable>
  );
}

/** A wide accessory goes under the caption, where it leaves room for the title. */
function isTooWide(accessory: EntryAccessory, isCompact: boolean): boolean {
  if (accessory.kind !== 'value') {
    return isCompact && (accessory.kind === 'expiry' || accessory.kind === 'rating');
  }
  return accessory.value.length > MAX_INLINE_VALUE_LENGTH[isCompact ? 'compact' : 'regular'];
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'flex-start',
    gap: 2,
    marginTop: -6,
    paddingLeft: SIZES.iconTile + SPACING.md,
    paddingBottom: SPACING.md,
  },
});
