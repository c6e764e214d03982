import { findCurrentTask } from '@waypost/domain/live-map';
import type { ReactNode } from 'react';
import { useLocationProblem } from '../../../components/location/location-problems';
import { LocationBanner } from '../../../components/location/LocationBanner';
import { MapNotice } from '../../../components/map/MapNotice';
import { useSession } from '../../../session/session-context';
import { DestinationCard } from './DestinationCard';
import type { TaskMapProps } from './TaskMap';

/** One card at a time, so that most of the map stays visible on a small phone. */
export function TaskMapCard({ tasks, position, onOpenTask }: TaskMapProps): ReactNode {
  const locationProblem = useLocationProblem();
  const currentTask = findCurrentTask(tasks, useSession().userId);

  if (locationProblem) return <LocationBanner />;
  if (!currentTask)
    return <MapNotice icon="map" title="No places to visit" message="New tasks will appear here as pins." />;
  return <DestinationCard task={currentTask} position={position} onPress={() => onOpenTask(currentTask)} />;
}
