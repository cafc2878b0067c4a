import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { splitByMatches } from '@/lib/search/highlight';
import { useTheme } from '@/providers/theme-provider';

type HighlightedTextProps = { text: string; terms?: string[] };

/** The content of an AppText, whose font it inherits. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  const { foreground, background } = useTheme().tones.amber;
  if (terms === undefined) return text;

  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={{ color: foreground, backgroundColor: background }}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
