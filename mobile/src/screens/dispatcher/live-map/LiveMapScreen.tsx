import { findCurrentTask } from '@waypost/domain/live-map';
import { SECOND_MS } from '@waypost/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import { useHasMap } from '../../../components/map/use-map-components';
import { QueryContent, Screen, spacing, useBottomInset } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { EmployeeCard } from './EmployeeCard';
import { LiveList } from './LiveList';
import { LiveMap } from './LiveMap';
import { MapTaskCard } from './MapTaskCard';
import { useLiveMapData, type LiveMapData } from './use-live-map-data';

/** A position turns stale without any new data, so its age is checked at this interval. */
const AGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

function LiveCards({ data, now }: { data: LiveMapData; now: Date }): ReactNode {
  const { employees, tasks } = data;
  return (
    <View style={styles.list}>
      <LiveList
        data={data}
        bottomPadding={useBottomInset()}
        renderEmployee={(employee) => (
          <View style={styles.item}>
            <EmployeeCard employee={employee} currentTask={findCurrentTask(tasks, employee.id)} now={now} />
          </View>
        )}
        renderTask={(task) => (
          <View style={styles.item}>
            <MapTaskCard task={task} employees={employees} now={now} />
          </View>
        )}
      />
    </View>
  );
}

export function LiveMapScreen(): ReactNode {
  const hasMap = useHasMap();
  const now = useNow(AGE_CHECK_INTERVAL_MS);
  const query = useLiveMapData(useFormatter().getDate(now));

  if (hasMap && query.currentData) return <LiveMap data={query.currentData} now={now} />;
  return (
    <Screen>
      <TabHeader title="Live Map" subtitle={hasMap ? undefined : 'No map in this version of the app'} />
      <QueryContent query={query} errorTitle="Couldn't load the map">
        {(data) => <LiveCards data={data} now={now} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  item: { paddingBottom: spacing.md },
});
