import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getSenderRole, type Message } from '@waypost/domain/chat';
import type { User } from '@waypost/domain/user';
import { selectUser } from '../account-slice';
import type { MessageMutation } from '../queue/mutation';
import { selectPendingMessages } from '../queue/queue-selectors';
import type { RootState } from '../root-reducer';
import { selectMessages, selectReadSequenceNumber } from './chat-selectors';

export type Delivery = 'pending' | 'failed' | 'refused' | 'sent' | 'read';

/** A stored or a queued message, as a thread shows it. */
export interface ThreadEntry extends Pick<
  Message,
  'clientId' | 'senderId' | 'senderName' | 'text' | 'mediaId' | 'sentAt'
> {
  /** Null for a message of the other side. */
  delivery: Delivery | null;
}

/** An unchanged message keeps its entry object, so that its row does not render again. */
const addDelivery = weakMapMemoize((message: Message, delivery: Delivery | null): ThreadEntry => ({
  ...message,
  delivery,
}));

function buildStoredEntry(message: Message, user: User, otherSideReadSequenceNumber: number): ThreadEntry {
  if (getSenderRole(message) !== user.role) return addDelivery(message, null);
  return addDelivery(message, message.sequenceNumber <= otherSideReadSequenceNumber ? 'read' : 'sent');
}

function getQueuedDelivery({ problem }: MessageMutation): Delivery {
  if (!problem) return 'pending';
  return problem.type === 'failed' ? 'failed' : 'refused';
}

function buildQueuedEntry(mutation: MessageMutation, user: User): ThreadEntry {
  return {
    clientId: mutation.clientId,
    senderId: user.id,
    senderName: user.displayName,
    text: mutation.body.text || null,
    mediaId: mutation.media[0]?.id ?? null,
    sentAt: mutation.at,
    delivery: getQueuedDelivery(mutation),
  };
}

function selectOtherSideReadSequenceNumber(state: RootState, threadId: string): number {
  const otherRole = selectUser(state).role === 'employee' ? 'dispatcher' : 'employee';
  return selectReadSequenceNumber(state, threadId, otherRole);
}

/** The stored messages in order, then the queued ones. */
export const selectThreadEntries = createSelector(
  [
    selectMessages,
    selectPendingMessages,
    selectOtherSideReadSequenceNumber,
    (state: RootState) => selectUser(state),
  ],
  (messages, mutations, otherSideReadSequenceNumber, user): ThreadEntry[] => {
    // A message whose acknowledgement was lost is both stored and still queued.
    const storedClientIds = new Set(messages.map((message) => message.clientId));
    const unstoredMutations = mutations.filter((mutation) => !storedClientIds.has(mutation.clientId));
    return [
      ...messages.map((message) => buildStoredEntry(message, user, otherSideReadSequenceNumber)),
      ...unstoredMutations.map((mutation) => buildQueuedEntry(mutation, user)),
    ];
  },
);
