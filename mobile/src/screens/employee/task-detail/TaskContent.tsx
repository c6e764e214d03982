import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { LocationBanner } from '../../../components/location/LocationBanner';
import { UnsentChangesBanner } from '../../../components/queue/UnsentChangesBanner';
import { useTaskPhotoDraft } from '../../../components/tasks/actions/NoteSheet';
import { TaskTimeline } from '../../../components/tasks/timeline/TaskTimeline';
import { Banner, Button, Row, SectionHeader } from '../../../components/ui';
import { formatCount } from '../../../format/text';
import type { TaskEntry } from '../../../store/employee-tasks/task-entry';
import { useAppSelector } from '../../../store/hooks';
import { selectTaskMutations } from '../../../store/queue/queue-selectors';
import type { SheetName } from './task-sheets';
import { TaskNotice } from './TaskNotice';
import { TaskContacts, TaskSummary } from './TaskSummary';

interface TaskContentProps {
  entry: TaskEntry;
  isSheetOpen: boolean;
  onOpenSheet: (name: SheetName) => void;
}

export function TaskContent({ entry, isSheetOpen, onOpenSheet }: TaskContentProps): ReactNode {
  const { task, events, checkIns } = entry;
  const mutations = useAppSelector((state) => selectTaskMutations(state, task.id));
  const draftPhotoCount = useTaskPhotoDraft(task.id).photos.length;
  const canFailVisit = task.status === 'accepted' || task.status === 'in_progress';

  return (
    <>
      <TaskSummary task={task} />
      <TaskNotice entry={entry} />
      <UnsentChangesBanner taskId={task.id} />
      {draftPhotoCount > 0 && !isSheetOpen && (
        <Banner
          severity="warning"
          icon="camera"
          title={`${formatCount(draftPhotoCount, 'photo')} not added yet`}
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
