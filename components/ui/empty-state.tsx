import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import type { Appearance, IconName } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';

type EmptyStateProps = Appearance & {
  title?: string;
  message: string;
  /** Omit it when the footer already holds the same action. */
  action?: { label: string; icon?: IconName; onPress: () => void };
};

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} isLarge />
      {title !== undefined && (
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color="secondaryText" style={styles.text}>
        {insertNoBreakSpaces(message)}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xxl },
  action: { alignSelf: 'stretch', marginTop: SPACING.xs },
  text: { textAlign: 'center' },
});
