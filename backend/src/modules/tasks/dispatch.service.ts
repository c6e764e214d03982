import type { NewTaskFields, Task } from '@waypost/domain/task';
import type { EditTaskRequest } from '@waypost/domain/task-requests';
import type { UserContext } from '../../context';
import { buildCreation, buildEdit, buildReplacement } from './dispatch-changes';
import { lockTaskAtVersion } from './task-access';
import { saveTaskChanges } from './task-changes';
import { loadTaskReferences } from './task-references';
import { allocateTaskNumbers } from './tasks.queries';

export async function createTask(transaction: UserContext, fields: NewTaskFields): Promise<Task> {
  const references = await loadTaskReferences(transaction, [fields]);
  const taskNumber = await allocateTaskNumbers(transaction, 1);
  const creation = buildCreation(transaction, references, fields, taskNumber);
  await saveTaskChanges(transaction, [creation]);
  return creation.task;
}

export async function editTask(
  transaction: UserContext,
  taskId: string,
  request: EditTaskRequest,
): Promise<Task> {
  const task = await lockTaskAtVersion(transaction, taskId, request.version);
  const references = await loadTaskReferences(transaction, [request]);
  const edit = buildEdit(transaction, references, task, request);
  if (!edit) return task;
  await saveTaskChanges(transaction, [edit]);
  return edit.task;
}

export async function replaceTask(
  transaction: UserContext,
  taskId: string,
  request: EditTaskRequest,
): Promise<Task> {
  const task = await lockTaskAtVersion(transaction, taskId, request.version);
  const references = await loadTaskReferences(transaction, [task, request]);
  const taskNumber = await allocateTaskNumbers(transaction, 1);
  const [cancellation, creation] = buildReplacement(transaction, references, task, request, taskNumber);
  await saveTaskChanges(transaction, [cancellation, creation]);
  return creation.task;
}
