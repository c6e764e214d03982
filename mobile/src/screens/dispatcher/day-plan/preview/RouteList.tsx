import { FlashList } from '@shopify/flash-list';
import { countViolations, type EditablePlan } from '@waypost/domain/plan-edits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, IconLine, spacing } from '../../../../components/ui';
import { formatCount, formatList } from '../../../../format/text';
import { RouteCard } from './RouteCard';
import type { DisplayRoute } from './use-display-routes';

const MAX_NAMED_COUNT = 3;

function describeEmptyRoutes(routes: DisplayRoute[]): string {
  const names = routes.map(({ employeeName }) => employeeName);
  return `No stops for ${names.length > MAX_NAMED_COUNT ? `${names.length} employees` : formatList(names)}.`;
}

interface RouteListProps {
  plan: EditablePlan;
  routes: DisplayRoute[];
  onOpenRoute: (userId: string) => void;
  onOpenUnassigned: () => void;
}

export function RouteList({ plan, routes, onOpenRoute, onOpenUnassigned }: RouteListProps): ReactNode {
  const listedRoutes = routes
    .filter(({ stops }) => stops.length > 0)
    .sort((first, second) => countViolations([second]) - countViolations([first]));
  const emptyRoutes = routes.filter(({ stops }) => stops.length === 0);
  const unassignedCount = plan.unassignedTasks.length;
  return (
    <FlashList
      data={listedRoutes}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => (
        <RouteCard route={item} settings={plan.settings} onPress={() => onOpenRoute(item.userId)} />
      )}
      ListHeaderComponent={
        unassignedCount > 0 ? (
          <View style={styles.header}>
            <Banner
              severity="warning"
              title={`${formatCount(unassignedCount, 'task')} left out`}
              actionLabel="See why"
              onPress={onOpenUnassigned}
            />
          </View>
        ) : null
      }
      ListFooterComponent={
        emptyRoutes.length > 0 ? (
          <View style={styles.footer}>
            <IconLine icon="people-outline" text={describeEmptyRoutes(emptyRoutes)} />
          </View>
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { paddingBottom: spacing.sm },
  footer: { padding: spacing.xs },
});
