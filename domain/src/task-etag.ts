import { taskSchema, type Task } from './task';

const TASK_KEYS = taskSchema.keyof().options;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

interface TaskListContent {
  tasks: Task[];
  events: { id: string }[];
  formResponses: { id: string }[];
}

/** 32-bit FNV-1a, because Hermes has no crypto module. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash >>> 0;
}

/**
 * The ETag of GET /me/tasks and GET /tasks/:id. The phone computes it from its own copy, so tasks that changed
 * only through the employee's own writes are not downloaded again. Events and form responses never change,
 * so their ids suffice.
 */
export function calculateTaskListEtag({ tasks, events, formResponses }: TaskListContent): string {
  const taskLines = tasks.map((task) => JSON.stringify(TASK_KEYS.map((key) => task[key])));
  const recordIds = [...events, ...formResponses].map(({ id }) => id);
  return `W/"${hashText([...taskLines, ...recordIds].sort().join()).toString(16)}"`;
}
