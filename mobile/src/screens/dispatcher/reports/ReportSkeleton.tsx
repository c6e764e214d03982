import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Skeleton, spacing } from '../../../components/ui';

export function ReportSkeleton(): ReactNode {
  const figureCard = (
    <Card style={styles.figure}>
      <Skeleton width="50%" height={24} />
      <Skeleton width="80%" />
    </Card>
  );
  const chartCard = (
    <Card>
      <Skeleton width="45%" height={18} />
      <Skeleton height={116} />
    </Card>
  );
  return (
    <Column flex accessible role="progressbar" aria-label="Loading" style={styles.content}>
      <Row gap="md">
        {figureCard}
        {figureCard}
      </Row>
      {chartCard}
      {chartCard}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, overflow: 'hidden' },
  figure: { flex: 1 },
});
