import { useNavigation } from '@react-navigation/native';
import type { Task } from '@waypost/domain/task';
import type { SelectionAction } from '../../../components/bulk-actions/selected-tasks';
import type { SheetAction } from '../../../components/ui';
import { getFirstName } from '../../../format/text';
import { useExternalApps } from '../../../hooks/use-external-apps';
import type { ScreenProps } from '../../../navigation/routes';
import type { TaskActionName } from './task-actions';

export type TaskSheetName = SelectionAction | 'cancelFollowing' | 'menu';
export type TaskActions = Record<TaskActionName, SheetAction>;

export function useTaskActions(
  task: Task,
  assigneeName: string | undefined,
  openSheet: (name: TaskSheetName) => void,
): TaskActions {
  const navigation = useNavigation<ScreenProps<'TaskHistory'>['navigation']>();
  const { callPhone } = useExternalApps();
  const { id: taskId, assigneeId, clientPhone, replacedByTaskId } = task;

  return {
    review: {
      title: 'Review check-in',
      icon: 'shield-checkmark',
      onPress: () => navigation.navigate('CheckInReview', undefined, { pop: true }),
    },
    openReplacement: {
      title: 'Open the replacement',
      icon: 'arrow-forward',
      onPress() {
        if (replacedByTaskId) navigation.push('TaskHistory', { taskId: replacedByTaskId });
      },
    },
    edit: {
      title: 'Edit',
      icon: 'create',
      onPress: () => navigation.navigate('TaskEditor', { mode: 'edit', taskId }),
    },
    assign: {
      title: assigneeId ? 'Reassign' : 'Assign',
      icon: 'person-add',
      onPress: () => openSheet('assign'),
    },
    replace: {
      title: 'Give to someone else',
      subtitle: 'Cancels this task and creates a replacement',
      icon: 'swap-horizontal',
      onPress: () => openSheet('assign'),
    },
    reschedule: { title: 'Reschedule', icon: 'calendar', onPress: () => openSheet('reschedule') },
    message: {
      title: `Message ${assigneeName ? getFirstName(assigneeName) : 'the assignee'}`,
      icon: 'chatbubble',
      onPress() {
        if (assigneeId) navigation.navigate('Thread', { threadId: assigneeId });
      },
    },
    call: {
      title: 'Call the client',
      icon: 'call',
      onPress() {
        if (clientPhone) callPhone(clientPhone);
      },
    },
    duplicate: {
      title: 'Duplicate',
      icon: 'copy',
      onPress: () => navigation.navigate('TaskEditor', { mode: 'duplicate', taskId }),
    },
    cancel: {
      title: task.seriesId ? 'Cancel this visit' : 'Cancel task',
      icon: 'ban',
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
    cancelFollowing: {
      title: 'Cancel this and following visits',
      icon: 'stop-circle',
      isDestructive: true,
      onPress: () => openSheet('cancelFollowing'),
    },
  };
}
