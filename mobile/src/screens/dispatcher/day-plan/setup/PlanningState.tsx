import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column, SkeletonList, spacing, Text, useTheme } from '../../../../components/ui';

export function PlanningState(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Column aria-live="polite" align="center" gap="sm" style={styles.status}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.spinner} />
        <Text role="heading" variant="detailTitle">
          Finding the best routes…
        </Text>
        <Text color="secondaryText" align="center">
          This takes a few seconds. Nothing changes until you apply the plan.
        </Text>
      </Column>
      <SkeletonList />
    </>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.xxl, paddingBottom: spacing.lg },
  spinner: { marginVertical: spacing.md },
});
