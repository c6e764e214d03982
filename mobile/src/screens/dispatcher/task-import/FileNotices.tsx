import type { ImportColumn, ImportPreview, ImportRow } from '@waypost/domain/task-import';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, spacing, type BannerProps } from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useNow } from '../../../hooks/use-now';

interface FileNoticesProps {
  preview: ImportPreview;
  readyRows: ImportRow[];
  onMatchColumns: () => void;
  onOpenSettings: () => void;
}

const MAX_NAMED_COLUMN_COUNT = 3;

function describeIgnoredColumns(columns: ImportColumn[]): string {
  return columns.length > MAX_NAMED_COLUMN_COUNT
    ? `${columns.length} columns are not imported.`
    : `Not imported: ${columns.map(({ name }) => `“${name}”`).join(', ')}.`;
}

/** Points out what can be wrong although no row has an error. */
export function FileNotices({
  preview,
  readyRows,
  onMatchColumns,
  onOpenSettings,
}: FileNoticesProps): ReactNode {
  const now = useNow().toISOString();
  const pastCount = readyRows.filter(({ task }) => task.windowEnd !== null && task.windowEnd < now).length;
  const ignoredColumns = preview.columns.filter(({ field, example }) => !field && example);
  const notices: (BannerProps | false)[] = [
    pastCount > 0 && {
      severity: 'warning',
      message: `${formatCount(pastCount, 'task is', 'tasks are')} in the past. Check the dates.`,
    },
    preview.sheetNames.length > 1 && {
      severity: 'info',
      message: `Only the sheet “${preview.sheetName ?? ''}” is imported.`,
      actionLabel: 'Change',
      onPress: onOpenSettings,
    },
    ignoredColumns.length > 0 && {
      severity: 'info',
      message: describeIgnoredColumns(ignoredColumns),
      actionLabel: 'Match',
      onPress: onMatchColumns,
    },
  ];
  return notices
    .filter((notice) => notice !== false)
    .map((notice) => (
      <View key={notice.message} style={styles.notice}>
        <Banner {...notice} />
      </View>
    ));
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
