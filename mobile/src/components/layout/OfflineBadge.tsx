import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/use-observable';
import { darkColors, Icon, radii, Row, Text } from '../ui';

/** Renders nothing while online. `isCompact` shows only the icon, where the header has other controls. */
export function OfflineBadge({ isCompact }: { isCompact?: boolean }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Row
      accessible
      role="status"
      aria-label="Offline"
      gap="xs"
      style={[styles.badge, !isCompact && styles.labelled]}
    >
      <Icon name="cloud-offline" size={15} color="onPrimary" />
      {!isCompact && (
        <Text variant="label" color="onPrimary">
          Offline
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The header gradient is the same in both themes, and so is this badge.
  badge: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: darkColors.warning,
  },
  labelled: { paddingHorizontal: 9 },
});
