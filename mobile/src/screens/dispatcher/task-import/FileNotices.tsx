import type { ImportPreview, ImportRow } from '@waypost/domain/task-import';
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

/** Points out what can be wrong although no row has an error. */
export function FileNotices({
  preview,
  readyRows,
  onMatchColumns,
  onOpenSettings,
}: FileNoticesProps): ReactNode {
  const now = useNow().toISOString();
  const pastCount = readyRows.filter(({ task }) => task.windowEnd !== null && task.windowEnd < now).length;
  const ignoredCount = preview.columns.filter(({ field, example }) => !field && example).length;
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
    ignoredCount > 0 && {
      severity: 'info',
      message: `${formatCount(ignoredCount, 'column is', 'columns are')} not imported.`,
      actionLabel: 'Match',
      onPress: onMatchColumns,
    },
    preview.legacyEncoding !== null && {
      severity: 'info',
      message: 'This file doesn’t name its alphabet. Do any letters look wrong?',
      actionLabel: 'Change',
      onPress: onOpenSettings,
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
