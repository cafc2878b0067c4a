import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type CoveredContentProps = PropsWithChildren<{ isCovered: boolean }>;

/** Keeps children mounted, but away from screen readers and touches, while an overlay covers them. */
export function CoveredContent({ isCovered, children }: CoveredContentProps): ReactNode {
  return (
    // A flattened view would be created on the first cover, which re-parents the native screens.
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.content, isCovered && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
