import { useIsFocused } from '@react-navigation/native';
import type { TaskEvent } from '@waypost/domain/task-event';
import type { TaskDetail } from '@waypost/domain/task-responses';
import { MINUTE_MS } from '@waypost/domain/time';
import type { Track } from '@waypost/domain/tracking';
import { useState, type ReactNode } from 'react';
import { useHasMap } from '../../../components/map/use-map-components';
import { TaskTimeline } from '../../../components/tasks/timeline/TaskTimeline';
import { Banner, SectionHeader } from '../../../components/ui';
import { useGetTaskTrackQuery } from '../../../store/tracks-api';
import { RouteSheet } from './RouteSheet';
import { locateEvent } from './visit-route';
import { VisitRouteCard } from './VisitRouteCard';

const EMPTY_TRACK: Track = { segments: [], distanceM: 0 };

export function RouteAndTimeline({ detail }: { detail: TaskDetail }): ReactNode {
  const { task, events, checkIns } = detail;
  const hasMap = useHasMap();
  const [openMap, setOpenMap] = useState<{ event?: TaskEvent } | null>(null);
  // New fixes extend the track without changing the task, so no event announces them.
  const isTrackGrowing = useIsFocused() && (task.status === 'accepted' || task.status === 'in_progress');
  const trackQuery = useGetTaskTrackQuery(task.id, { pollingInterval: isTrackGrowing ? MINUTE_MS : 0 });
  const track = trackQuery.currentData ?? EMPTY_TRACK;
  const isTrackLoaded = trackQuery.currentData !== undefined;

  return (
    <>
      <VisitRouteCard
        detail={detail}
        track={track}
        isTrackLoaded={isTrackLoaded}
        onExpand={() => setOpenMap({})}
      />
      {trackQuery.isError && !isTrackLoaded && (
        <Banner
          severity="warning"
          message="Couldn't load the route."
          actionLabel="Retry"
          onPress={() => void trackQuery.refetch()}
        />
      )}
      <SectionHeader title="Timeline" />
      <TaskTimeline
        events={events}
        checkIns={checkIns}
        isSelectable={(event) => hasMap && locateEvent(event, detail, track) !== null}
        onSelectEvent={(event) => setOpenMap({ event })}
      />
      {openMap && (
        <RouteSheet detail={detail} track={track} event={openMap.event} onClose={() => setOpenMap(null)} />
      )}
    </>
  );
}
