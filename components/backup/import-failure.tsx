import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SPACING } from '@/constants/theme';
import type { BackupFailure, BackupIssue } from '@/lib/backup/backup-error';
import {
  MAX_ARCHIVE_BYTES,
  MAX_DOCUMENT_BYTES,
  MAX_NESTING_DEPTH,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
  MAX_RECORD_COUNT,
} from '@/lib/backup/limits';

const LIMIT_VALUES = {
  documentMegabytes: MAX_DOCUMENT_BYTES / 1e6,
  photoMegabytes: MAX_PHOTO_BYTES / 1e6,
  archiveGigabytes: MAX_ARCHIVE_BYTES / 1e9,
  maxRecords: MAX_RECORD_COUNT,
  maxPhotos: MAX_PHOTO_COUNT,
  maxDepth: MAX_NESTING_DEPTH,
};

export function ImportFailure({ failure }: { failure: BackupFailure }): ReactNode {
  const { t } = useTranslation();
  const replace = { ...LIMIT_VALUES, ...failure };
  return (
    <>
      <EmptyState
        icon="file-alert-outline"
        tone="red"
        title={t(`backup.failures.${failure.cause}.title`, { replace })}
        message={t(`backup.failures.${failure.cause}.message`, { replace })}
      />
      {failure.cause === 'invalid' && <IssueList {...failure} />}
      <Notice icon="shield-check-outline" tone="green" message={t('backup.import.unchanged')} />
    </>
  );
}

type IssueListProps = { issues: BackupIssue[]; issueCount: number };

function IssueList({ issues, issueCount }: IssueListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {issues.map(({ location, message }, index) => (
        <View accessible key={index} style={styles.issue}>
          <AppText variant="caption">{location.join(' › ')}</AppText>
          <AppText variant="label">{message}</AppText>
        </View>
      ))}
      {issueCount > issues.length && (
        <AppText variant="caption" style={styles.issue}>
          {t('backup.import.moreIssues', { count: issueCount - issues.length })}
        </AppText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  issue: { gap: 2, paddingVertical: SPACING.md },
});
