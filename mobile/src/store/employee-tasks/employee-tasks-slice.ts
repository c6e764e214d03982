// The server's state of the employee's tasks. Queued mutations are applied over it by the selectors.
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { FormTemplate } from '@waypost/domain/form-template';
import type { Task } from '@waypost/domain/task';
import type { EmployeeTasksResponse, TaskDetail } from '@waypost/domain/task-responses';
import type { RequestFailure } from '../../api/request-errors';
import type { MutationResponse, TaskMutation } from '../queue/mutation';
import { mutationAcknowledged } from '../queue/queue-slice';
import { mergeEntries, splitIntoEntries, type TaskEntry } from './task-entry';

export interface TaskCache {
  entriesByTaskId: Record<string, TaskEntry>;
  templatesByVersionId: Record<string, FormTemplate>;
  isLoaded: boolean;
}

interface EmployeeTasksState {
  cache: TaskCache;
  /** Why the last GET /me/tasks failed. */
  fetchFailure: RequestFailure | null;
}

const initialState: EmployeeTasksState = {
  cache: { entriesByTaskId: {}, templatesByVersionId: {}, isLoaded: false },
  fetchFailure: null,
};

/** Reads past Immer's draft, whose proxies are slow over thousands of tasks. */
function getStoredCache(state: EmployeeTasksState): TaskCache {
  return original(state.cache);
}

function indexTemplates(templates: FormTemplate[]): TaskCache['templatesByVersionId'] {
  return Object.fromEntries(templates.map((template) => [template.versionId, template]));
}

/** What has not changed keeps its identity, so that its row does not render again. */
function mergeWithCache(cache: TaskCache, entry: TaskEntry): TaskEntry {
  const storedEntry = cache.entriesByTaskId[entry.task.id];
  return storedEntry ? copyWithStructuralSharing(storedEntry, mergeEntries(storedEntry, entry)) : entry;
}

function storeEntry(state: EmployeeTasksState, entry: TaskEntry): void {
  state.cache.entriesByTaskId[entry.task.id] = mergeWithCache(getStoredCache(state), entry);
}

function storeResponse(
  state: EmployeeTasksState,
  { taskId, media }: TaskMutation,
  response: MutationResponse,
): void {
  const storedEntry = getStoredCache(state).entriesByTaskId[taskId];
  if (!storedEntry) return;
  storeEntry(state, {
    task: response.task ?? storedEntry.task,
    events: response.event ? [response.event] : [],
    checkIns: response.checkIn ? [response.checkIn] : [],
    formResponses: response.formResponse ? [response.formResponse] : [],
    media: media.map((file) => ({ ...file, taskId, uploaded: true })),
  });
}

export const employeeTasksSlice = createSlice({
  name: 'employeeTasks',
  initialState,
  reducers: {
    taskListReceived(state, { payload: response }: PayloadAction<EmployeeTasksResponse>) {
      const cache = getStoredCache(state);
      const entries = splitIntoEntries(response).map((entry) => mergeWithCache(cache, entry));
      state.cache = {
        entriesByTaskId: Object.fromEntries(entries.map((entry) => [entry.task.id, entry])),
        templatesByVersionId: copyWithStructuralSharing(
          cache.templatesByVersionId,
          indexTemplates(response.templates),
        ),
        isLoaded: true,
      };
    },
    taskListFetchEnded(state, { payload: failure }: PayloadAction<RequestFailure | null>) {
      state.fetchFailure = failure;
    },
    taskReceived(state, { payload: { template, templates, ...entry } }: PayloadAction<TaskDetail>) {
      storeEntry(state, entry);
      for (const version of templates) state.cache.templatesByVersionId[version.versionId] ??= version;
    },
    taskReassigned(state, { payload: task }: PayloadAction<Task>) {
      const { [task.id]: storedEntry, ...otherEntries } = getStoredCache(state).entriesByTaskId;
      if (!storedEntry || storedEntry.task.version > task.version) return;
      state.cache.entriesByTaskId = otherEntries;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(mutationAcknowledged, (state, { payload: { mutation, response } }) => {
      if (mutation.type !== 'message') storeResponse(state, mutation, response);
    }),
});

export const { taskListReceived, taskListFetchEnded, taskReceived, taskReassigned } =
  employeeTasksSlice.actions;
