import type { ReactNode } from 'react';
import { Column, createThemedStyles, radii, Row, Skeleton, spacing } from '../../../../components/ui';

const ROW_COUNT = 8;

export function TableSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Column flex gap="none" accessible role="progressbar" aria-label="Loading" style={styles.table}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Column flex gap="sm">
            <Skeleton width="90%" />
            <Skeleton width="45%" height={10} />
          </Column>
          <Skeleton width={26} height={26} borderRadius={radii.pill} />
          <Skeleton width={44} />
          <Skeleton width={96} height={24} borderRadius={radii.pill} />
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { overflow: 'hidden' },
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
