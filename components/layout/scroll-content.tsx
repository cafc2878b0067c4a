import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

/** The height of the home bar where a page scrolls under it, and 0 above a footer or the tabs. */
export const BottomInsetContext = createContext(0);

export function usePageStyle(): StyleProp<ViewStyle> {
  return [pageStyles.content, { paddingBottom: SPACING.xxl + use(BottomInsetContext) }];
}

export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const pageStyle = usePageStyle();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageStyle}>
      {children}
    </ScrollView>
  );
}

/** The padding and card gap of every scrolling page. */
export const pageStyles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
  },
});
