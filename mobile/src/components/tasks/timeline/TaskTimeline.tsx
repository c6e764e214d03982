import type { CheckIn } from '@waypost/domain/check-in';
import type { TaskEvent } from '@waypost/domain/task-event';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../../format/text';
import { useNow } from '../../../hooks/use-now';
import type { Mutation } from '../../../store/queue/mutation';
import { Button, Column } from '../../ui';
import { TimelineEntry } from './TimelineEntry';

const EVENT_PAGE_SIZE = 30;

interface TaskTimelineProps {
  /** Oldest first. */
  events: TaskEvent[];
  checkIns: CheckIn[];
  /** The task's queued mutations. Their events are marked as unsent. */
  mutations?: Mutation[];
  /** Gives a "Show on map" button to each event that `isSelectable` accepts. */
  onSelectEvent?: (event: TaskEvent) => void;
  isSelectable?: (event: TaskEvent) => boolean;
}

function hasPosition(event: TaskEvent): boolean {
  return event.lat !== null;
}

export function TaskTimeline({
  events,
  checkIns,
  mutations = [],
  onSelectEvent,
  isSelectable = hasPosition,
}: TaskTimelineProps): ReactNode {
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(EVENT_PAGE_SIZE);
  const nextPageSize = Math.min(EVENT_PAGE_SIZE, events.length - visibleCount);

  return (
    <Column gap="xs">
      {nextPageSize > 0 && (
        <Button
          variant="link"
          label={`Show ${formatCount(nextPageSize, 'earlier entry', 'earlier entries')}`}
          onPress={() => setVisibleCount(visibleCount + EVENT_PAGE_SIZE)}
        />
      )}
      <Column role="list" aria-label="Timeline" gap="none">
        {events.slice(-visibleCount).map((event) => (
          <TimelineEntry
            key={event.clientId ?? event.id}
            event={event}
            checkIn={
              event.type === 'checkin' ? checkIns.find(({ id }) => id === event.details.checkInId) : undefined
            }
            mutation={mutations.find(({ clientId }) => clientId === event.id)}
            now={now}
            isLast={event === events.at(-1)}
            onSelect={onSelectEvent && isSelectable(event) ? () => onSelectEvent(event) : undefined}
          />
        ))}
      </Column>
    </Column>
  );
}
