import { FlashList } from '@shopify/flash-list';
import type { PlanRoute, PlanTask } from '@waypost/domain/day-plan';
import type { TravelMode } from '@waypost/domain/travel';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, IconLine, spacing } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/use-formatter';
import { StopRow } from './StopRow';
import type { DisplayRoute } from './use-display-routes';

const START_SOURCE_TEXTS: Record<PlanRoute['startSource'], string> = {
  position: 'from their position',
  start_point: 'from the start point',
  first_stop: 'at the first stop',
};

interface StopListProps {
  route: DisplayRoute;
  travelMode: TravelMode;
  onSelectTask: (task: PlanTask) => void;
  onClose: () => void;
}

export function StopList({ route, travelMode, onSelectTask, onClose }: StopListProps): ReactNode {
  const formatter = useFormatter();
  if (route.stops.length === 0) {
    return (
      <View style={styles.content}>
        <Banner
          severity="info"
          message="This route has no stops left."
          actionLabel="All routes"
          onPress={onClose}
        />
      </View>
    );
  }
  return (
    <FlashList
      data={route.stops}
      keyExtractor={({ taskId }) => taskId}
      renderItem={({ item, index }) => (
        <StopRow
          stop={item}
          stopNumber={index + 1}
          color={route.color}
          travelMode={travelMode}
          onPress={() => onSelectTask(item.task)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.start}>
          <IconLine
            icon="radio-button-on"
            text={`Ready at ${formatter.formatTime(route.startTime)}, ${START_SOURCE_TEXTS[route.startSource]}`}
          />
        </View>
      }
      ListFooterComponent={
        <View style={styles.end}>
          <IconLine
            icon="flag"
            text={`Done by ${formatter.formatTime(route.endTime)}, without the trip home`}
          />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  start: { paddingLeft: 20 },
  end: { paddingLeft: 20, paddingTop: spacing.md },
});
