import { describeError } from '../../api/describe-error';
import { getAction } from '../../store/queue/conflict';
import type { CommentMutation, Mutation, Refusal } from '../../store/queue/mutation';
import { STATUS_APPEARANCES } from '../tasks/task-appearance';
import type { ChipProps } from '../ui';

const ACTION_APPEARANCES = {
  accept: { ...STATUS_APPEARANCES.accepted, label: 'Acceptance' },
  decline: { ...STATUS_APPEARANCES.declined, label: 'Decline' },
  check_in: { label: 'Check-in', icon: 'location', color: 'accent' },
  complete: { ...STATUS_APPEARANCES.completed, label: 'Completion' },
} satisfies Record<string, ChipProps>;

function describeComment({ attemptedAction, failedVisitReason, text }: CommentMutation['body']): ChipProps {
  if (attemptedAction) return ACTION_APPEARANCES[attemptedAction];
  if (failedVisitReason) return { label: 'Failed visit', icon: 'hand-left', color: 'error' };
  return text
    ? { label: 'Comment', icon: 'chatbubble', color: 'info' }
    : { label: 'Photos', icon: 'camera', color: 'info' };
}

/** The label is a noun, which also fits in a sentence such as "Discard your check-in?". */
export function describeMutation(mutation: Mutation): ChipProps {
  switch (mutation.type) {
    case 'status':
    case 'check_in':
      return ACTION_APPEARANCES[getAction(mutation)];
    case 'comment':
      return describeComment(mutation.body);
    case 'form_response':
      return { label: 'Form answers', icon: 'document-text', color: 'violet' };
    case 'message':
      return { label: 'Message', icon: 'chatbubbles', color: 'violet' };
  }
}

export function describeRefusal({ media }: Mutation, { code, mediaId }: Refusal): string {
  const file = media.find(({ id }) => id === mediaId);
  if (!file) return describeError({ code, message: '' });

  const photoNumber = media.filter(({ kind }) => kind === 'photo').indexOf(file) + 1;
  const name = file.kind === 'photo' ? `Photo ${photoNumber}` : file.fileName;
  if (code === 'file_missing') return `${name} is no longer on this phone.`;
  return code === 'payload_too_large'
    ? `${name} is too large to send.`
    : `${name} was not accepted. It may be damaged.`;
}
