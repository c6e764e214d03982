import { listFormMediaIds } from '@waypost/domain/form-response';
import type { FormTemplate } from '@waypost/domain/form-template';
import type { Task } from '@waypost/domain/task';
import type { EmployeeTasksResponse, TaskDetail, TaskRecords } from '@waypost/domain/task-responses';
import { getLocalDate, getStartOfDate } from '@waypost/domain/time';
import type { UserContext } from '../../context';
import { listCheckInsOfTasks } from '../check-ins/check-ins.queries';
import { listFormResponses } from '../forms/form-responses.queries';
import { listTemplateVersions } from '../forms/templates.queries';
import { listMediaByIds } from '../media/media.queries';
import { getVisibleTask, hasFullAccess, redactTask } from './task-access';
import { listTaskEvents } from './task-events.queries';
import { listCurrentTasksOfAssignee } from './tasks.queries';

async function loadTaskRecords(context: UserContext, tasks: Task[]): Promise<TaskRecords> {
  const taskIds = tasks.map((task) => task.id);
  const fullAccessTaskIds = new Set(
    tasks.filter((task) => hasFullAccess(context, task)).map((task) => task.id),
  );
  const filterReadableEntries = <Entry extends { taskId: string; userId: string }>(
    entries: Entry[],
  ): Entry[] =>
    entries.filter((entry) => fullAccessTaskIds.has(entry.taskId) || entry.userId === context.user.id);

  const [events, checkIns, formResponses] = await Promise.all([
    listTaskEvents(context, taskIds).then(filterReadableEntries),
    listCheckInsOfTasks(context, taskIds).then(filterReadableEntries),
    listFormResponses(context, taskIds).then(filterReadableEntries),
  ]);

  const mediaIds = [
    ...events.flatMap((event) => event.mediaIds),
    ...formResponses.flatMap((response) => listFormMediaIds(response.values)),
  ];
  const versionIds = [...tasks, ...formResponses].flatMap((record) => record.templateVersionId ?? []);
  const [media, templates] = await Promise.all([
    mediaIds.length > 0 ? listMediaByIds(context, mediaIds) : Promise.resolve([]),
    versionIds.length > 0 ? listTemplateVersions(context, versionIds) : Promise.resolve<FormTemplate[]>([]),
  ]);
  return { events, checkIns, formResponses, media, templates };
}

export async function getTaskDetail(context: UserContext, taskId: string): Promise<TaskDetail> {
  const task = await getVisibleTask(context, taskId);
  const records = await loadTaskRecords(context, [task]);
  const template = records.templates.find(({ versionId }) => versionId === task.templateVersionId) ?? null;
  return { task: redactTask(context, task), template, ...records };
}

export async function getEmployeeTasks(context: UserContext): Promise<EmployeeTasksResponse> {
  const { user, company, now } = context;
  const startOfToday = getStartOfDate(getLocalDate(now, company.timezone), company.timezone);
  const tasks = await listCurrentTasksOfAssignee(context, user.id, startOfToday);
  return { tasks, ...(await loadTaskRecords(context, tasks)) };
}
