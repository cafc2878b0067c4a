import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';

type SheetHeadingProps = { title: string; message?: string };

export function SheetHeading({ title, message }: SheetHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="value">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText">{insertNoBreakSpaces(message)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
