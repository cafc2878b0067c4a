import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { InsetPanel } from '@/components/ui/inset-panel';
import type { Appearance } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';

/** children holds an optional action under the message. */
type NoticeProps = PropsWithChildren<Appearance & { message: string }>;

export function Notice({ icon, tone, message, children }: NoticeProps): ReactNode {
  return (
    <InsetPanel tone={tone} style={[styles.notice, Boolean(children) && styles.withAction]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <AppText variant="caption" color={tone} accessibilityLiveRegion="polite">
          {insertNoBreakSpaces(message)}
        </AppText>
        {Boolean(children) && <View style={styles.action}>{children}</View>}
      </View>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  withAction: { alignItems: 'flex-start' },
  action: { maxWidth: '100%', marginLeft: -SPACING.xs, marginBottom: -SPACING.sm },
  content: { flex: 1, alignItems: 'flex-start' },
});
