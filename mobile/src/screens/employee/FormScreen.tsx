import type { ReactNode } from 'react';
import { TaskForm } from '../../components/forms/TaskForm';
import { StackHeader } from '../../components/layout/ScreenHeaders';
import { Button, EmptyState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { selectEmployeeTask, selectTaskTemplate } from '../../store/employee-tasks/task-selectors';
import { useAppSelector } from '../../store/hooks';

export function FormScreen({ navigation, route }: ScreenProps<'Form'>): ReactNode {
  const { taskId, showsMissingFields = false } = route.params;
  const taskTitle = useAppSelector((state) => selectEmployeeTask(state, taskId)?.title);
  const template = useAppSelector((state) => selectTaskTemplate(state, taskId));

  return (
    <Screen>
      <StackHeader title={template?.name ?? 'Form'} subtitle={taskTitle} />
      {template ? (
        <TaskForm
          key={`${taskId}/${template.versionId}`}
          taskId={taskId}
          template={template}
          showsMissingFields={showsMissingFields}
        />
      ) : (
        <EmptyState
          icon="shield-checkmark-outline"
          color="success"
          title="This form is no longer needed"
          message="The dispatcher changed the task. Anything you filled in is saved and goes to the task's history."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
