import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '../../hooks/use-observable';
import { useServices } from '../../services/services-context';
import { Banner, spacing } from '../ui';

/** Renders nothing while notifications are allowed. */
export function NotificationsBanner(): ReactNode {
  const { notifications, linking, crashReporter } = useServices();
  if (!useObservable(notifications.isPermissionDenied)) return null;
  return (
    <View style={styles.container}>
      <Banner
        severity="info"
        icon="notifications-off"
        title="Notifications are off"
        message="You may miss tasks and messages."
        actionLabel="Settings"
        onPress={() => void linking.openSettings().catch(crashReporter.recordError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
