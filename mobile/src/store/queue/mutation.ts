import type { Message } from '@waypost/domain/chat';
import type { CheckIn, CheckInRequest } from '@waypost/domain/check-in';
import type { FormResponse } from '@waypost/domain/form-response';
import type { Task } from '@waypost/domain/task';
import type { TaskEvent } from '@waypost/domain/task-event';
import type { CommentRequest } from '@waypost/domain/task-requests';
import { isTransitionAllowed, type TaskStatus } from '@waypost/domain/task-status';
import type { FailureCode } from '../../api/request-errors';
import type { LocalMedia } from '../../services/file-store';

export interface Refusal {
  type: 'refused';
  code: FailureCode | 'file_missing';
  /** Set when one file was refused, and not the write itself. */
  mediaId?: string;
}

/** Why a mutation is not being sent. `failed` clears by itself; the others wait for the user's decision. */
export type MutationProblem = { type: 'failed' } | { type: 'conflict' } | Refusal;

export interface MutationFields {
  clientId: string;
  /** When the user acted, by the server's clock. */
  at: string;
  /** Uploaded before the write is sent. */
  media: LocalMedia[];
  problem: MutationProblem | null;
}

export interface TaskMutationFields extends MutationFields {
  taskId: string;
  /** Names the task after it has left the phone. */
  taskLabel: string;
}

export interface StatusMutation extends TaskMutationFields {
  type: 'status';
  version: number;
  body: { status: 'accepted' | 'declined' | 'completed' } & Pick<CommentRequest, 'text' | 'lat' | 'lng'>;
}

export interface CheckInMutation extends TaskMutationFields {
  type: 'check_in';
  version: number;
  body: Pick<CheckInRequest, 'text' | 'lat' | 'lng' | 'accuracyM' | 'isMocked'>;
}

export interface CommentMutation extends TaskMutationFields {
  type: 'comment';
  body: Pick<CommentRequest, 'text' | 'lat' | 'lng' | 'attemptedAction' | 'failedVisitReason'>;
}

export interface FormResponseMutation extends TaskMutationFields {
  type: 'form_response';
  body: Pick<FormResponse, 'templateVersionId' | 'values'>;
}

export interface MessageMutation extends MutationFields {
  type: 'message';
  threadId: string;
  body: { text?: string | null };
}

export type VersionedMutation = StatusMutation | CheckInMutation;
export type TaskMutation = VersionedMutation | CommentMutation | FormResponseMutation;
export type Mutation = TaskMutation | MessageMutation;

/** The records that the server returns. Which ones depends on the mutation's type. */
export interface MutationResponse {
  task?: Task;
  event?: TaskEvent;
  checkIn?: CheckIn;
  formResponse?: FormResponse;
  message?: Message;
}

/** Mutations with the same key are sent strictly in order. */
export function getOrderingKey(mutation: Mutation): string {
  return mutation.type === 'message' ? mutation.threadId : mutation.taskId;
}

export function isTaskMutation(mutation: Mutation): mutation is TaskMutation {
  return mutation.type !== 'message';
}

export function isVersioned(mutation: Mutation): mutation is VersionedMutation {
  return mutation.type === 'status' || mutation.type === 'check_in';
}

export function listVersionedMutations(mutations: Mutation[], taskId: string): VersionedMutation[] {
  return mutations.filter(isVersioned).filter((mutation) => mutation.taskId === taskId);
}

export function getTargetStatus(
  mutation: VersionedMutation,
): StatusMutation['body']['status'] | 'in_progress' {
  return mutation.type === 'check_in' ? 'in_progress' : mutation.body.status;
}

export function isAllowedInStatus(mutation: VersionedMutation, status: TaskStatus): boolean {
  const trigger = mutation.type === 'check_in' ? 'check_in' : 'request';
  return isTransitionAllowed(status, getTargetStatus(mutation), 'employee', trigger);
}
