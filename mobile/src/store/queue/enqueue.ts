// Each thunk adds its mutation to the store at once, and resolves when it is on disk.
// When the phone cannot store it, the thunk takes the mutation back and rejects.
import { listFormMediaIds } from '@waypost/domain/form-response';
import type { Task } from '@waypost/domain/task';
import { formatTaskLabel } from '@waypost/domain/task-labels';
import type { LocalMedia } from '../../services/file-store';
import type { AppThunk, ThunkExtra } from '../create-store';
import type { NoteDraft } from '../drafts-slice';
import { selectEmployeeTask } from '../employee-tasks/task-selectors';
import type { RootState } from '../root-reducer';
import {
  isVersioned,
  type CheckInMutation,
  type CommentMutation,
  type FormResponseMutation,
  type MessageMutation,
  type Mutation,
  type MutationFields,
  type StatusMutation,
  type TaskMutationFields,
} from './mutation';
import { saveEnded } from './queue-progress-slice';
import { selectQueuedMedia, selectTaskMutations } from './queue-selectors';
import { enqueueFailed, mutationsEnqueued } from './queue-slice';

const REMOVED_TASK_LABEL = 'A task that is no longer on your list';

function buildFields({ services, clock }: ThunkExtra, media: LocalMedia[]): MutationFields {
  return { clientId: services.createId(), at: clock.getNow().toISOString(), media, problem: null };
}

function buildTaskFields(session: ThunkExtra, task: Task, media: LocalMedia[]): TaskMutationFields {
  return { ...buildFields(session, media), taskId: task.id, taskLabel: formatTaskLabel(task) };
}

function selectTaskLabel(state: RootState, taskId: string): string {
  const task = selectEmployeeTask(state, taskId);
  return task ? formatTaskLabel(task) : REMOVED_TASK_LABEL;
}

/** Never the version of a later refetch, which would hide a dispatcher's change from the user. */
function selectNextVersion(state: RootState, displayedTask: Task): number {
  const lastMutation = selectTaskMutations(state, displayedTask.id).findLast(isVersioned);
  return lastMutation ? lastMutation.version + 1 : displayedTask.version;
}

function enqueueMutations(buildMutations: (session: ThunkExtra, state: RootState) => Mutation[]): AppThunk {
  return async (dispatch, getState, session) => {
    const mutations = buildMutations(session, getState());
    const clientIds = mutations.map(({ clientId }) => clientId);
    dispatch(mutationsEnqueued(mutations));
    try {
      await session.flushStorage();
    } catch (error) {
      dispatch(enqueueFailed(clientIds));
      throw error;
    } finally {
      dispatch(saveEnded(clientIds));
    }
  };
}

/** `task` is the task as the user saw it when acting. */
export function enqueueStatusChange(
  task: Task,
  body: StatusMutation['body'],
  media: LocalMedia[] = [],
): AppThunk {
  return enqueueMutations((session, state) => [
    {
      ...buildTaskFields(session, task, media),
      type: 'status',
      version: selectNextVersion(state, task),
      body,
    },
  ]);
}

export function enqueueAcceptances(tasks: Task[]): AppThunk {
  return enqueueMutations((session, state) =>
    tasks.map((task) => ({
      ...buildTaskFields(session, task, []),
      type: 'status',
      version: selectNextVersion(state, task),
      body: { status: 'accepted' },
    })),
  );
}

export function enqueueCheckIn(
  task: Task,
  body: CheckInMutation['body'],
  media: LocalMedia[] = [],
): AppThunk {
  return enqueueMutations((session, state) => [
    {
      ...buildTaskFields(session, task, media),
      type: 'check_in',
      version: selectNextVersion(state, task),
      body,
    },
  ]);
}

export function enqueueComment(
  task: Task,
  body: CommentMutation['body'],
  media: LocalMedia[] = [],
): AppThunk {
  return enqueueMutations((session) => [{ ...buildTaskFields(session, task, media), type: 'comment', body }]);
}

/** Sends the draft as a comment. Also works for a task that has left the phone. */
export function enqueueNoteDraft({ taskId, text, media }: NoteDraft): AppThunk {
  return enqueueMutations((session, state) => [
    {
      ...buildFields(session, media),
      type: 'comment',
      taskId,
      taskLabel: selectTaskLabel(state, taskId),
      body: { text: text.trim() },
    },
  ]);
}

/** Also works for a task that has left the phone. */
export function enqueueFormResponse(
  { taskId, templateVersionId, values }: { taskId: string } & FormResponseMutation['body'],
  newMedia: LocalMedia[] = [],
): AppThunk {
  return enqueueMutations((session, state) => {
    // The files of an earlier queued response are included, in case that one is discarded or replaced.
    const localMedia = [...newMedia, ...selectQueuedMedia(state)];
    const media = listFormMediaIds(values).flatMap(
      (mediaId) => localMedia.find(({ id }) => id === mediaId) ?? [],
    );
    return [
      {
        ...buildFields(session, media),
        type: 'form_response',
        taskId,
        taskLabel: selectTaskLabel(state, taskId),
        body: { templateVersionId, values },
      },
    ];
  });
}

/** `media` holds at most one photo. */
export function enqueueMessage(
  { threadId, text }: { threadId: string } & MessageMutation['body'],
  media: LocalMedia[] = [],
): AppThunk {
  return enqueueMutations((session) => [
    { ...buildFields(session, media), type: 'message', threadId, body: { text } },
  ]);
}
