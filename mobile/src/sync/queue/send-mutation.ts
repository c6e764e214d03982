import type { ApiRequest } from '../../api/api-client';
import { getErrorCode, type FailureCode } from '../../api/request-errors';
import type { SessionScope } from '../../session/user-session';
import { selectUser } from '../../store/account-slice';
import { messagesReceived } from '../../store/chat/chat-slice';
import type { AppThunk } from '../../store/create-store';
import { taskReassigned } from '../../store/employee-tasks/employee-tasks-slice';
import { fetchTask } from '../../store/employee-tasks/fetch-tasks';
import { buildConflict } from '../../store/queue/conflict';
import {
  isVersioned,
  type Mutation,
  type MutationResponse,
  type TaskMutation,
  type VersionedMutation,
} from '../../store/queue/mutation';
import { selectTaskMutations } from '../../store/queue/queue-selectors';
import { conflictDetected, mutationAcknowledged } from '../../store/queue/queue-slice';

/** A dispatcher's change can give the task the very version that a queued successor expects. */
const CONFLICT_CODES: FailureCode[] = ['version_conflict', 'transition_invalid'];

const TASK_ROUTES = {
  status: { method: 'POST', path: 'status' },
  check_in: { method: 'POST', path: 'check-ins' },
  comment: { method: 'POST', path: 'comments' },
  form_response: { method: 'PUT', path: 'form-response' },
} as const;

function buildTaskRequest(mutation: TaskMutation): ApiRequest {
  const { type, taskId, clientId, at, media, body } = mutation;
  const { method, path } = TASK_ROUTES[type];
  const version = isVersioned(mutation) ? mutation.version : undefined;
  const mediaIds = type === 'form_response' ? undefined : media.map(({ id }) => id);
  return { method, url: `/tasks/${taskId}/${path}`, data: { ...body, clientId, at, version, mediaIds } };
}

async function requestWrite({ api, socket }: SessionScope, mutation: Mutation): Promise<MutationResponse> {
  if (mutation.type === 'message') {
    const { clientId, threadId, body, media } = mutation;
    return { message: await socket.sendMessage({ ...body, clientId, threadId, mediaId: media[0]?.id }) };
  }
  return api.fetchJson<MutationResponse>(buildTaskRequest(mutation));
}

function recordConflict(mutation: VersionedMutation): AppThunk {
  return async (dispatch, getState) => {
    const detail = await dispatch(fetchTask(mutation.taskId));
    const queuedMutations = selectTaskMutations(getState(), mutation.taskId);
    dispatch(conflictDetected(buildConflict(mutation, queuedMutations, detail, selectUser(getState()))));
  };
}

/** Sends a mutation whose files are uploaded. Resolves when it is acknowledged or its conflict is recorded. */
export function sendMutation(mutation: Mutation): AppThunk {
  return async (dispatch, _getState, session) => {
    try {
      const response = await requestWrite(session, mutation);
      // The server also takes the comments of a former assignee.
      if (response.task && response.task.assigneeId !== session.userId)
        dispatch(taskReassigned(response.task));
      if (response.message) dispatch(messagesReceived([response.message]));
      dispatch(mutationAcknowledged({ mutation, response }));
    } catch (error) {
      if (!isVersioned(mutation) || !CONFLICT_CODES.includes(getErrorCode(error))) throw error;
      await dispatch(recordConflict(mutation));
    }
  };
}
