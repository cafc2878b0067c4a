import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';

type ListHeadingProps = { title: string; trailing?: ReactNode };

/** The heading of a PagedList's items. A negative margin cancels the gap below it. */
export function ListHeading(props: ListHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Section {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -SPACING.md },
});
