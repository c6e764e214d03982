import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { LocationBanner } from '../../../components/location/LocationBanner';
import { UnsentChangesBanner } from '../../../components/queue/UnsentChangesBanner';
import { TaskTimeline } from '../../../components/tasks/timeline/TaskTimeline';
import { Banner, Button, Row, SectionHeader } from '../../../components/ui';
import { formatCount, formatList } from '../../../format/text';
import { selectInterruptedNote, type NoteDraft } from '../../../store/drafts-slice';
import type { TaskEntry } from '../../../store/employee-tasks/task-entry';
import { useAppSelector } from '../../../store/hooks';
import { selectTaskMutations } from '../../../store/queue/queue-selectors';
import type { SheetName } from './task-sheets';
import { TaskNotice } from './TaskNotice';
import { TaskContacts, TaskSummary } from './TaskSummary';

interface TaskContentProps {
  entry: TaskEntry;
  onOpenSheet: (name: SheetName) => void;
}

/** "comment and 2 photos" */
function describeNote({ text, media }: NoteDraft): string {
  const parts = [];
  if (text.trim()) parts.push('comment');
  if (media.length > 0) parts.push(formatCount(media.length, 'photo'));
  return formatList(parts);
}

export function TaskContent({ entry, onOpenSheet }: TaskContentProps): ReactNode {
  const { task, events, checkIns } = entry;
  const mutations = useAppSelector((state) => selectTaskMutations(state, task.id));
  const interruptedNote = useAppSelector((state) => selectInterruptedNote(state, task.id));
  const canFailVisit = task.status === 'accepted' || task.status === 'in_progress';

  return (
    <>
      <TaskSummary task={task} />
      <TaskNotice entry={entry} />
      <UnsentChangesBanner taskId={task.id} />
      {interruptedNote && (
        <Banner
          severity="warning"
          icon="create"
          title={`Unsent draft: ${describeNote(interruptedNote)}`}
          actionLabel="Review"
          onPress={() => onOpenSheet('comment')}
        />
      )}
      {task.status === 'accepted' && <LocationBanner />}
      <TaskContacts task={task} />
      {task.comments ? <Banner severity="warning" icon="information-circle" message={task.comments} /> : null}
      <FormCard taskId={task.id} />
      <Row>
        <Button
          flex
          isCompact
          variant="secondary"
          label="Add comment"
          onPress={() => onOpenSheet('comment')}
        />
        {canFailVisit && (
          <Button
            flex
            isCompact
            variant="secondary"
            label="Can't complete"
            onPress={() => onOpenSheet('failedVisit')}
          />
        )}
      </Row>
      <SectionHeader title="Timeline" />
      <TaskTimeline events={events} checkIns={checkIns} mutations={mutations} />
    </>
  );
}
