import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { InsetPanel } from '@/components/ui/inset-panel';
import { RowLayout } from '@/components/ui/row-layout';
import { Touchable } from '@/components/ui/touchable';
import { FIELD_CATEGORY_APPEARANCES } from '@/constants/appearance';
import { SIZES, SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { getExpiry } from '@/lib/document-expiry';
import { formatDate } from '@/lib/format/dates';
import {
  formatDocument,
  formatDocumentNumber,
  formatExpiry,
  formatExpiryDate,
} from '@/lib/format/documents';
import { joinCaption } from '@/lib/format/text';
import type { FullScreenItem } from '@/lib/full-screen-item';
import type { DocumentRecord } from '@/lib/schemas/document';
import { useFormat } from '@/providers/format-provider';

export function DocumentCard({ document }: { document: DocumentRecord }): ReactNode {
  const { id, profileId, label, last4 } = document;
  const format = useFormat();
  const { t, today } = format;
  const navigation = useNavigation();
  const copyText = useCopy();

  const expiry = getExpiry(document, today);
  const isFlagged = expiry.status !== 'valid';
  const tone = isFlagged ? 'red' : 'green';
  const number = formatDocumentNumber(document);
  const date = formatDate(document.expiresAt, format);
  const dateText = formatExpiryDate(document, format);

  function enlargeDocument(): void {
    const items: FullScreenItem[] = [{ label: t('profileData.documents.expiresAt'), value: date }];
    if (last4 !== null) items.push({ label: t('profileData.documents.last4'), value: last4 });
    navigation.navigate('ValueCard', { profileId, title: label, items, isSensitive: true });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinCaption([label, number, formatExpiry(expiry, t), dateText])}
        accessibilityHint={t('common.editHint')}
        onPress={() => navigation.navigate('DocumentEditor', { profileId, recordId: id })}
        onCopy={() => copyText(formatDocument(document, format), true)}
      >
        <View style={styles.heading}>
          <RowLayout
            appearance={{ icon: FIELD_CATEGORY_APPEARANCES.documents.icon, tone }}
            title={label}
            caption={number}
            numberOfLines={2}
          />
        </View>
        <InsetPanel tone={isFlagged ? 'red' : undefined} style={styles.expiry}>
          <View style={styles.status}>
            {isFlagged && <Icon name="alert-circle" color="red" size={20} />}
            <AppText variant="value" color={isFlagged ? 'red' : 'text'} style={styles.statusText}>
              {formatExpiry(expiry, t)}
            </AppText>
          </View>
          <AppText variant="caption" color={isFlagged ? 'red' : undefined}>
            {dateText}
          </AppText>
        </InsetPanel>
      </Touchable>
      <View style={styles.enlargeButton}>
        <IconButton
          icon="arrow-expand"
          color="secondaryText"
          size={18}
          accessibilityLabel={t('fullScreen.showNamed', { name: label })}
          onPress={enlargeDocument}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  heading: { paddingRight: SIZES.touchTarget - SPACING.md },
  expiry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
  enlargeButton: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
});
