import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { describeRefusal } from '../../../components/queue/describe-mutation';
import { useDiscardMutation } from '../../../components/queue/use-discard-mutation';
import { Button, Column, ErrorText, Row } from '../../../components/ui';
import { selectTaskTemplate } from '../../../store/employee-tasks/task-selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Mutation, Refusal, TaskMutation } from '../../../store/queue/mutation';
import { mutationRetried, queuedFileRemoved } from '../../../store/queue/queue-slice';
import { CorrectTextSheet } from './CorrectTextSheet';

interface RefusalProps {
  mutation: Mutation;
  refusal: Refusal;
}

/** True for a comment or message that would be empty without its one file. */
function hasOnlyOneFile(mutation: Mutation): boolean {
  if (mutation.type !== 'comment' && mutation.type !== 'message') return false;
  return mutation.media.length === 1 && !Object.values(mutation.body).some(Boolean);
}

/** The answers that the form then sends resolve the refusal. */
function CorrectFormButton({ mutation }: { mutation: TaskMutation }): ReactNode {
  const { taskId } = mutation;
  const navigation = useNavigation();
  const versionId = useAppSelector((state) => selectTaskTemplate(state, taskId)?.versionId);
  const isFormReplaced = mutation.type === 'form_response' && mutation.body.templateVersionId !== versionId;
  if (!versionId || isFormReplaced) return null;
  return (
    <Button
      isCompact
      label="Correct the form"
      onPress={() => navigation.navigate('Form', { taskId, showsMissingFields: true })}
    />
  );
}

function CorrectTextButton({ clientId, text }: { clientId: string; text: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button isCompact label="Correct the text" onPress={() => setIsOpen(true)} />
      {isOpen && <CorrectTextSheet clientId={clientId} initialText={text} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CorrectionButton({ mutation, refusal: { code, mediaId } }: RefusalProps): ReactNode {
  const dispatch = useAppDispatch();
  if (mediaId) {
    return (
      !hasOnlyOneFile(mutation) && (
        <Button
          isCompact
          label="Send without this file"
          onPress={() => dispatch(queuedFileRemoved(mediaId))}
        />
      )
    );
  }
  if (mutation.type === 'form_response') return <CorrectFormButton mutation={mutation} />;
  if (mutation.type === 'status' && code === 'form_incomplete')
    return <CorrectFormButton mutation={mutation} />;
  return (
    code === 'validation_failed' && (
      <CorrectTextButton clientId={mutation.clientId} text={mutation.body.text ?? ''} />
    )
  );
}

/** Why the server refused a mutation, and what the user can do about it. */
export function RefusalActions({ mutation, refusal }: RefusalProps): ReactNode {
  const dispatch = useAppDispatch();
  const discardMutation = useDiscardMutation();
  return (
    <Column>
      <ErrorText message={describeRefusal(mutation, refusal)} />
      <CorrectionButton mutation={mutation} refusal={refusal} />
      <Row>
        <Button flex isCompact variant="danger" label="Discard" onPress={() => discardMutation(mutation)} />
        <Button
          flex
          isCompact
          variant="secondary"
          label="Retry"
          onPress={() => dispatch(mutationRetried(mutation.clientId))}
        />
      </Row>
    </Column>
  );
}
