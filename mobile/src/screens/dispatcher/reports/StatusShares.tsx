import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, Row, useTheme } from '../../../components/ui';
import type { TaskCount } from './report-figures';

/** A bar divided by status. Decorative: the counts are always written beside it. */
export function StatusShares({ counts }: { counts: TaskCount[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xxs" align="stretch" style={styles.bar}>
      {counts.map(({ label, count, color }) => (
        <View key={label} style={[styles.share, { flexGrow: count, backgroundColor: colors[color] }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  share: { minWidth: 4 },
});
