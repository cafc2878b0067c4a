import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';

type FormFieldProps = PropsWithChildren<{ label?: string; hint?: string; errorMessage?: string }>;

/** A control with its label above, and its error or hint below. */
export function FormField({ label, hint, errorMessage, children }: FormFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {errorMessage === undefined ? (
        hint !== undefined && <AppText variant="caption">{hint}</AppText>
      ) : (
        // React Native maps aria-live on a View, but not on a Text.
        <AppText variant="caption" color="red" accessibilityLiveRegion="polite">
          {insertNoBreakSpaces(errorMessage)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
