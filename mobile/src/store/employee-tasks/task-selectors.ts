// The employee's tasks as the screens show them: the server's state with the queued mutations applied.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { FormTemplate } from '@waypost/domain/form-template';
import type { Task } from '@waypost/domain/task';
import type { RequestFailure } from '../../api/request-errors';
import { selectUser } from '../account-slice';
import type { TaskMutation } from '../queue/mutation';
import { selectMutationsByTaskId, selectTaskMutations } from '../queue/queue-selectors';
import type { RootState } from '../root-reducer';
import { applyMutation, type Author } from './apply-mutations';
import type { TaskEntry } from './task-entry';

const selectAuthor = createSelector(
  [(state: RootState) => selectUser(state).id, (state: RootState) => selectUser(state).displayName],
  (userId, userName): Author => ({ userId, userName }),
);

/** Memoised on each mutation, so that a task keeps its identity when the queue changes for other tasks. */
const applyMutations = weakMapMemoize((entry: TaskEntry, author: Author, ...mutations: TaskMutation[]) =>
  mutations.reduce((result, mutation) => applyMutation(result, mutation, author), entry),
);

export const selectEmployeeTasks = createSelector(
  [(state: RootState) => state.employeeTasks.cache.entriesByTaskId, selectMutationsByTaskId, selectAuthor],
  (entriesByTaskId, mutationsByTaskId, author) =>
    Object.values(entriesByTaskId).map(
      (entry) => applyMutations(entry, author, ...(mutationsByTaskId.get(entry.task.id) ?? [])).task,
    ),
);

/** Undefined for a task that is not on the employee's list. */
export function selectTaskEntry(state: RootState, taskId: string): TaskEntry | undefined {
  const entry = state.employeeTasks.cache.entriesByTaskId[taskId];
  return entry && applyMutations(entry, selectAuthor(state), ...selectTaskMutations(state, taskId));
}

export function selectEmployeeTask(state: RootState, taskId: string): Task | undefined {
  return selectTaskEntry(state, taskId)?.task;
}

export function selectTaskTemplate(state: RootState, taskId: string): FormTemplate | undefined {
  const versionId = selectEmployeeTask(state, taskId)?.templateVersionId;
  return versionId ? state.employeeTasks.cache.templatesByVersionId[versionId] : undefined;
}

/** False until the list has been fetched once, and after its cache could not be read. */
export function selectAreTasksLoaded(state: RootState): boolean {
  return state.employeeTasks.cache.isLoaded;
}

export function selectTaskFetchFailure(state: RootState): RequestFailure | null {
  return state.employeeTasks.fetchFailure;
}
