import { useNavigation } from '@react-navigation/native';
import type { FieldDefinition } from '@waypost/domain/form-template';
import { formatTaskLabel } from '@waypost/domain/task-labels';
import { useState, type ReactNode } from 'react';
import { NoteSheet, type TaskSheetProps } from '../../../components/tasks/actions/NoteSheet';
import { Button, Icon, IconTile, ListCard, ListRow, Sheet, Text } from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { selectMissingFields } from '../../../store/form-selectors';
import { useAppSelector } from '../../../store/hooks';
import { enqueueStatusChange } from '../../../store/queue/enqueue';
import { sendFormDrafts } from '../../../store/send-drafts';
import type { VisitSheetProps } from './VisitSheets';

function MissingFieldsSheet({
  task,
  fields,
  onClose,
}: TaskSheetProps & { fields: FieldDefinition[] }): ReactNode {
  const navigation = useNavigation();

  function openForm(): void {
    onClose();
    navigation.navigate('Form', { taskId: task.id, showsMissingFields: true });
  }

  return (
    <Sheet
      title="Finish the form first"
      subtitle={formatTaskLabel(task)}
      leading={<IconTile name="document-text" color="warning" />}
      footer={<Button label="Fill in the form" onPress={openForm} />}
      onClose={onClose}
    >
      <Text color="secondaryText">
        Fill in {formatCount(fields.length, 'required field')} to complete this task.
      </Text>
      <ListCard>
        {fields.map(({ key, label }) => (
          <ListRow key={key} title={label} leading={<Icon name="alert-circle" color="warning" />} />
        ))}
      </ListCard>
    </Sheet>
  );
}

export function CompleteSheet({ task, position, onClose }: VisitSheetProps): ReactNode {
  // Read once: a form that the dispatcher swaps meanwhile must not take the typed text off the screen.
  const [missingFields] = useState(useAppSelector((state) => selectMissingFields(state, task.id)));
  if (missingFields.length > 0)
    return <MissingFieldsSheet task={task} fields={missingFields} onClose={onClose} />;

  return (
    <NoteSheet
      task={task}
      title="Complete this task"
      placeholder="How did it go?"
      submitButton={{ label: 'Complete task', icon: 'checkmark-circle' }}
      prepareAction={({ text, photos }) => ({
        successMessage: 'Task completed',
        async enqueue(dispatch) {
          await dispatch(sendFormDrafts(task.id));
          await dispatch(
            enqueueStatusChange(
              task,
              { status: 'completed', text, lat: position?.lat, lng: position?.lng },
              photos,
            ),
          );
        },
      })}
      onClose={onClose}
    />
  );
}
