import { useIsFocused } from '@react-navigation/native';
import { getPlanTask, type PlanTask } from '@waypost/domain/day-plan';
import type { EditablePlan } from '@waypost/domain/plan-edits';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StackHeader } from '../../../../components/layout/ScreenHeaders';
import { useHasMap } from '../../../../components/map/use-map-components';
import { createThemedStyles, IconButton } from '../../../../components/ui';
import { formatCount } from '../../../../format/text';
import { useBackButton } from '../../../../hooks/use-back-button';
import { useFormatter } from '../../../../hooks/use-formatter';
import { formatPlanTotals, formatRouteTotals } from '../plan-text';
import { PlanMap } from './PlanMap';
import { RouteList } from './RouteList';
import { StopList } from './StopList';
import { UnassignedList } from './UnassignedList';
import type { DisplayRoute } from './use-display-routes';

type Section = { name: 'overview' } | { name: 'unassigned' } | { name: 'route'; userId: string };

interface PlanBrowserProps {
  date: string;
  plan: EditablePlan;
  routes: DisplayRoute[];
  onSelectTask: (task: PlanTask) => void;
  onChangeSettings: () => void;
}

/** The header, map and list of one section of the plan: all routes, one route, or the unassigned tasks. */
export function PlanBrowser({
  date,
  plan,
  routes,
  onSelectTask,
  onChangeSettings,
}: PlanBrowserProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const hasMap = useHasMap();
  const [section, setSection] = useState<Section>({ name: 'overview' });
  const isOverview = section.name === 'overview';
  const openRoute = routes.find(({ userId }) => section.name === 'route' && section.userId === userId);
  const visibleRoutes = routes.filter((route) => (isOverview ? route.stops.length > 0 : route === openRoute));

  const showOverview = (): void => setSection({ name: 'overview' });
  useBackButton(useIsFocused() && !isOverview ? showOverview : null);

  return (
    <>
      <View style={styles.header}>
        {isOverview ? (
          <StackHeader
            title={`Plan for ${formatter.formatDate(date)}`}
            subtitle={formatPlanTotals(visibleRoutes, formatter)}
            actions={
              <IconButton
                variant="header"
                icon="options-outline"
                label="Change settings"
                onPress={onChangeSettings}
              />
            }
          />
        ) : (
          <StackHeader
            title={openRoute?.employeeName ?? 'Left out'}
            subtitle={
              openRoute
                ? formatRouteTotals(openRoute, formatter)
                : `${formatCount(plan.unassignedTasks.length, 'task')} on no route`
            }
            leading={
              <IconButton
                variant="header"
                icon="arrow-back"
                label="Back to all routes"
                onPress={showOverview}
              />
            }
          />
        )}
      </View>
      {hasMap && (
        <PlanMap
          routes={visibleRoutes}
          unassignedTasks={
            openRoute ? [] : plan.unassignedTasks.map(({ taskId }) => getPlanTask(plan, taskId))
          }
          focusKey={section.name}
          onSelectTask={onSelectTask}
        />
      )}
      <View style={styles.list}>
        {/* Stays mounted under the other sections, to keep its scroll offset. */}
        <View aria-hidden={!isOverview} style={styles.list}>
          <RouteList
            plan={plan}
            routes={routes}
            onOpenRoute={(userId) => setSection({ name: 'route', userId })}
            onOpenUnassigned={() => setSection({ name: 'unassigned' })}
          />
        </View>
        {!isOverview && (
          <View style={styles.overlay}>
            {openRoute ? (
              <StopList
                route={openRoute}
                travelMode={plan.settings.travelMode}
                onSelectTask={onSelectTask}
                onClose={showOverview}
              />
            ) : (
              <UnassignedList plan={plan} onSelectTask={onSelectTask} onClose={showOverview} />
            )}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { zIndex: 1 },
  list: { flex: 1 },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.background },
}));
