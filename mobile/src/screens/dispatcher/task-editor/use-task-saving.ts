import { isReplacedByAssignment } from '@waypost/domain/bulk-actions';
import { getLocalWindow } from '@waypost/domain/local-window';
import type { Series } from '@waypost/domain/series';
import type { Task } from '@waypost/domain/task';
import { isClosedStatus } from '@waypost/domain/task-status';
import { useOverlay } from '../../../components/ui';
import { pickChangedValues } from '../../../forms/changed-values';
import { useClientId } from '../../../hooks/use-client-id';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { useCreateSeriesMutation, useEditSeriesMutation } from '../../../store/series-api';
import { useCreateTaskMutation, useEditTaskMutation, useReplaceTaskMutation } from '../../../store/tasks-api';
import { getEditedDetail, getEditedSeries, type EditorTarget } from './editor-target';
import { pickSeriesChanges, pickTaskChanges } from './input-changes';
import { convertToTaskFields, getWindowDate, type TaskInputs } from './task-inputs';

/** What an edit of a recurring visit applies to. */
export type EditScope = 'visit' | 'following';

const REPLACEMENT_DIALOG = {
  title: 'Create a replacement?',
  message:
    'This task has already been accepted. It will be cancelled and created again for the new assignee, and both employees will be told.',
  confirmLabel: 'Replace task',
  cancelLabel: 'Keep editing',
};

/** Resolves with the message to show, or with null when the dispatcher went back to editing. */
type SaveInputs = (inputs: TaskInputs, scope: EditScope) => Promise<string | null>;

export function useTaskSaving(target: EditorTarget, baseInputs: TaskInputs): SaveInputs {
  const formatter = useFormatter();
  const { timezone } = formatter;
  const today = formatter.getDate(useNow());
  const { requestConfirmation } = useOverlay();
  const addClientId = useClientId();
  const [sendCreation] = useCreateTaskMutation();
  const [sendEdit] = useEditTaskMutation();
  const [sendReplacement] = useReplaceTaskMutation();
  const [sendSeriesCreation] = useCreateSeriesMutation();
  const [sendSeriesEdit] = useEditSeriesMutation();

  async function createTask(inputs: TaskInputs): Promise<string> {
    const { task } = await sendCreation(addClientId(convertToTaskFields(inputs))).unwrap();
    const date = formatter.getDate(task.windowStart);
    const dateText = date === today ? '' : ` for ${formatter.formatDate(date, 'short')}`;
    return `Task #${task.number}${dateText} ${task.assigneeId ? 'assigned' : 'saved as a draft'}`;
  }

  async function createTaskOrSeries(inputs: TaskInputs): Promise<string> {
    if (!inputs.repeat) return createTask(inputs);
    const { windowStart, windowEnd, ...fields } = convertToTaskFields(inputs);
    const schedule = { ...inputs.repeat, startDate: getWindowDate(inputs, timezone) };
    await sendSeriesCreation(
      addClientId({ ...fields, ...schedule, ...getLocalWindow(inputs.window, timezone) }),
    ).unwrap();
    return 'Recurring visit created';
  }

  async function replaceTask(task: Task, inputs: TaskInputs): Promise<string> {
    const changes = pickChangedValues(task, convertToTaskFields(inputs));
    const response = await sendReplacement(
      addClientId({ ...changes, taskId: task.id, version: task.version }),
    ).unwrap();
    return `Replaced by task #${response.task.number}`;
  }

  async function editTask(task: Task, inputs: TaskInputs): Promise<string | null> {
    if (isReplacedByAssignment(task, inputs.assigneeId)) {
      return (await requestConfirmation(REPLACEMENT_DIALOG)) ? replaceTask(task, inputs) : null;
    }
    const changes = pickTaskChanges(baseInputs, inputs);
    await sendEdit(addClientId({ ...changes, taskId: task.id, version: task.version })).unwrap();
    return `Task #${task.number} saved`;
  }

  async function editSeries(
    { id: seriesId, version }: Series,
    task: Task | undefined,
    inputs: TaskInputs,
  ): Promise<string> {
    const changes = pickSeriesChanges(baseInputs, inputs, timezone);
    const fromTask = task && { id: task.id, version: task.version };
    await sendSeriesEdit(addClientId({ ...changes, seriesId, version, fromTask })).unwrap();
    return 'Visits updated';
  }

  return (inputs, scope) => {
    const task = getEditedDetail(target)?.task;
    const series = getEditedSeries(target);
    if (series && (!task || scope === 'following')) return editSeries(series, task, inputs);
    if (!task) return createTaskOrSeries(inputs);
    if (isClosedStatus(task.status)) return createTask(inputs);
    return editTask(task, inputs);
  };
}
