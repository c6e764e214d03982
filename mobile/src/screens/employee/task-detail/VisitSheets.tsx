import type { Point } from '@waypost/domain/geo';
import { failedVisitReasonSchema, type FailedVisitReason } from '@waypost/domain/task-event';
import { FAILED_VISIT_LABELS } from '@waypost/domain/task-labels';
import { useState, type ReactNode } from 'react';
import {
  HALF_WIDTH_CHIP_STYLE,
  NoteSheet,
  type TaskSheetProps,
} from '../../../components/tasks/actions/NoteSheet';
import { Field, FilterChip, Row } from '../../../components/ui';
import { enqueueComment } from '../../../store/queue/enqueue';
import { useCheckIn } from './use-check-in';

export interface VisitSheetProps extends TaskSheetProps {
  /** Recorded with the action, when the phone has one. */
  position: Point | null;
}

export function CheckInSheet({ task, onClose }: TaskSheetProps): ReactNode {
  const prepareCheckIn = useCheckIn(task);
  return (
    <NoteSheet
      task={task}
      title="Check in with photos"
      submitButton={{ label: 'Check in now', icon: 'location' }}
      prepareAction={prepareCheckIn}
      onClose={onClose}
    />
  );
}

export function CommentSheet({ task, onClose }: TaskSheetProps): ReactNode {
  return (
    <NoteSheet
      task={task}
      title="Add a comment"
      textLabel="Comment"
      placeholder="What should the dispatcher know?"
      submitButton={{ label: 'Save comment' }}
      validateNote={({ text, photos }) =>
        text || photos.length > 0 ? undefined : 'Write a comment or add a photo'
      }
      prepareAction={({ text, photos }) => ({
        enqueue: enqueueComment(task, { text }, photos),
        successMessage: 'Comment added',
      })}
      onClose={onClose}
    />
  );
}

export function FailedVisitSheet({ task, position, onClose }: VisitSheetProps): ReactNode {
  const [failedVisitReason, setFailedVisitReason] = useState<FailedVisitReason>();
  const needsText = failedVisitReason === 'other';
  return (
    <NoteSheet
      task={task}
      title="Can't complete"
      textLabel={needsText ? 'Comment' : undefined}
      submitButton={{
        label: failedVisitReason ? 'Tell the dispatcher' : 'Choose a reason',
        isDisabled: !failedVisitReason,
      }}
      validateNote={({ text }) => (needsText && !text ? 'Say what happened' : undefined)}
      prepareAction={({ text, photos }) => ({
        enqueue: enqueueComment(
          task,
          { failedVisitReason, text, lat: position?.lat, lng: position?.lng },
          photos,
        ),
        successMessage: 'Failed visit recorded',
      })}
      onClose={onClose}
    >
      <Field label="Reason" hint="The task stays open, so you can still complete it.">
        <Row wrap role="radiogroup" aria-label="Reason">
          {failedVisitReasonSchema.options.map((reason) => (
            <FilterChip
              key={reason}
              style={HALF_WIDTH_CHIP_STYLE}
              role="radio"
              aria-checked={reason === failedVisitReason}
              label={FAILED_VISIT_LABELS[reason]}
              isSelected={reason === failedVisitReason}
              onPress={() => setFailedVisitReason(reason)}
            />
          ))}
        </Row>
      </Field>
    </NoteSheet>
  );
}
