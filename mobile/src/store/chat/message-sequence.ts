// Operations on the messages that the phone holds of one thread: sorted by sequenceNumber, possibly with gaps.
import { MESSAGE_PAGE_SIZE, type Message } from '@waypost/domain/chat';

interface SequenceGap {
  afterSequenceNumber: number;
  beforeSequenceNumber: number;
}

/** Returns `messages` itself when `newMessages` adds nothing. */
export function mergeMessages(messages: Message[], newMessages: Message[]): Message[] {
  const sequenceNumbers = new Set(messages.map((message) => message.sequenceNumber));
  const addedMessages = newMessages.filter((message) => !sequenceNumbers.has(message.sequenceNumber));
  if (addedMessages.length === 0) return messages;
  return [...messages, ...addedMessages].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** The range that follows the highest contiguous sequenceNumber, if a later message is known. */
export function findFirstGap(messages: Message[]): SequenceGap | null {
  for (const [index, { sequenceNumber }] of messages.entries()) {
    const nextMessage = messages[index + 1];
    if (nextMessage && nextMessage.sequenceNumber > sequenceNumber + 1) {
      return { afterSequenceNumber: sequenceNumber, beforeSequenceNumber: nextMessage.sequenceNumber };
    }
  }
  return null;
}

export function hasOlderMessages([oldestMessage]: Message[]): boolean {
  return oldestMessage !== undefined && oldestMessage.sequenceNumber > 1;
}

/** Whether there is a gap, or less than a page although the thread is longer. */
export function hasMissingMessages(messages: Message[]): boolean {
  return (
    findFirstGap(messages) !== null || (messages.length < MESSAGE_PAGE_SIZE && hasOlderMessages(messages))
  );
}

/** Sorts the newest message first, and a missing message last. */
export function compareByRecency(first: Message | undefined, second: Message | undefined): number {
  const firstSentAt = first?.sentAt ?? '';
  const secondSentAt = second?.sentAt ?? '';
  if (firstSentAt === secondSentAt) return 0;
  return firstSentAt > secondSentAt ? -1 : 1;
}
