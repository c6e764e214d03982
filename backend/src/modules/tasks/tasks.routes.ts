import { idParamsSchema } from '@waypost/domain/primitives';
import { calculateTaskListEtag } from '@waypost/domain/task-etag';
import {
  commentRequestSchema,
  createTaskRequestSchema,
  editTaskRequestSchema,
  statusRequestSchema,
} from '@waypost/domain/task-requests';
import {
  employeeTasksResponseSchema,
  taskActionResponseSchema,
  taskDetailSchema,
  taskResponseSchema,
} from '@waypost/domain/task-responses';
import { defineRoute, type Route } from '../../http/route';
import { runIdempotently } from '../../middleware/idempotency';
import { createTask, editTask, replaceTask } from './dispatch.service';
import { addComment, changeTaskStatus } from './task-actions.service';
import { getEmployeeTasks, getTaskDetail } from './task-detail.service';

export const taskRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/tasks',
    summary: "Read the employee's current tasks with all that they need offline",
    access: 'employee',
    response: employeeTasksResponseSchema,
    async handle(context, { response }) {
      const employeeTasks = await getEmployeeTasks(context);
      response.setHeader('ETag', calculateTaskListEtag(employeeTasks));
      return employeeTasks;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/tasks',
    summary: 'Create a task',
    access: 'dispatcher',
    body: createTaskRequestSchema,
    response: taskResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, async (transaction) => ({
        task: await createTask(transaction, body),
      })),
  }),
  defineRoute({
    method: 'get',
    path: '/tasks/:id',
    summary: 'Read a task with its history',
    access: 'member',
    params: idParamsSchema,
    response: taskDetailSchema,
    async handle(context, { params, response }) {
      const detail = await getTaskDetail(context, params.id);
      response.setHeader('ETag', calculateTaskListEtag({ ...detail, tasks: [detail.task] }));
      return detail;
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/tasks/:id',
    summary: 'Edit or assign a task',
    access: 'dispatcher',
    params: idParamsSchema,
    body: editTaskRequestSchema,
    response: taskResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, async (transaction) => ({
        task: await editTask(transaction, params.id, body),
      })),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/:id/replacement',
    summary: 'Cancel a task and create a linked replacement',
    access: 'dispatcher',
    params: idParamsSchema,
    body: editTaskRequestSchema,
    response: taskResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, async (transaction) => ({
        task: await replaceTask(transaction, params.id, body),
      })),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/:id/status',
    summary: 'Accept, decline, complete or cancel a task',
    access: 'member',
    params: idParamsSchema,
    body: statusRequestSchema,
    response: taskActionResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, (transaction) =>
        changeTaskStatus(transaction, params.id, body),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/:id/comments',
    summary: 'Add a comment, photos or a failed visit to a task',
    access: 'member',
    params: idParamsSchema,
    body: commentRequestSchema,
    response: taskActionResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, (transaction) => addComment(transaction, params.id, body)),
  }),
];
