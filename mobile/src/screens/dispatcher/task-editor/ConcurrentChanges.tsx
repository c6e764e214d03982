import type { TaskEvent } from '@waypost/domain/task-event';
import { useState, type ReactNode } from 'react';
import { describeChanges } from '../../../components/tasks/timeline/describe-changes';
import { describeEvent } from '../../../components/tasks/timeline/describe-event';
import { Avatar, Banner, Button, ListCard, ListRow, Sheet } from '../../../components/ui';
import type { Formatter } from '../../../format/formatter';
import { formatList } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { getEditedDetail, getEditedSeries, type EditorTarget } from './editor-target';

const MAX_SUMMARY_LENGTH = 90;
const KEPT_INPUT_MESSAGE = 'What you typed is kept. The other fields are up to date.';

function listEventLines(event: TaskEvent, formatter: Formatter, now: Date): string[] {
  const changeLines = describeChanges(event, formatter, now);
  const isPlainEdit = !event.toStatus && !event.details.assigneeName && changeLines.length > 0;
  return isPlainEdit ? changeLines : [describeEvent(event).label, ...changeLines];
}

function TaskChangesBanner({ events }: { events: TaskEvent[] }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const authorNames = formatList([...new Set(events.map((event) => event.userName))]);
  const summary = events.flatMap((event) => listEventLines(event, formatter, now)).join(' · ');

  return (
    <>
      <Banner
        severity="warning"
        title={`${authorNames} changed this task`}
        message={summary.length > MAX_SUMMARY_LENGTH ? `${summary.slice(0, MAX_SUMMARY_LENGTH)}…` : summary}
        actionLabel="View"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Changed while you were editing"
          subtitle={KEPT_INPUT_MESSAGE}
          footer={<Button label="Keep editing" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <ListCard>
            {events.map((event) => (
              <ListRow
                key={event.id}
                title={`${event.userName} · ${formatter.formatDateTime(event.at, now)}`}
                subtitle={listEventLines(event, formatter, now).join('\n')}
                leading={<Avatar name={event.userName} size={36} />}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

/** Tells what has changed on the server since the editor was opened. */
export function ConcurrentChanges({
  target,
  isHidden,
}: {
  target: EditorTarget;
  isHidden: boolean;
}): ReactNode {
  const [initialTarget] = useState(target);
  const initialVersion = getEditedDetail(initialTarget)?.task.version ?? 0;
  const events = (getEditedDetail(target)?.events ?? []).filter(
    ({ taskVersion, type, toStatus }) =>
      taskVersion > initialVersion && (type === 'edit' || toStatus !== null),
  );
  if (isHidden) return null;
  if (events.length > 0) return <TaskChangesBanner events={events} />;
  if (getEditedSeries(target)?.version === getEditedSeries(initialTarget)?.version) return null;
  return (
    <Banner
      severity="warning"
      title="Someone else changed this recurring visit"
      message={KEPT_INPUT_MESSAGE}
    />
  );
}
