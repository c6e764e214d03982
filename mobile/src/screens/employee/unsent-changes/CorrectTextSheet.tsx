import { MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import { useState, type ReactNode } from 'react';
import { Button, Sheet, TextField } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { mutationTextCorrected } from '../../../store/queue/queue-slice';

interface CorrectTextSheetProps {
  clientId: string;
  initialText: string;
  onClose: () => void;
}

export function CorrectTextSheet({ clientId, initialText, onClose }: CorrectTextSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initialText);

  function sendCorrection(): void {
    dispatch(mutationTextCorrected({ clientId, text }));
    onClose();
  }

  return (
    <Sheet
      title="Correct your text"
      hasUnsavedInput={text !== initialText}
      footer={<Button label="Send again" onPress={sendCorrection} />}
      onClose={onClose}
    >
      <TextField multiline label="Text" maxLength={MAX_TEXT_LENGTH} value={text} onChangeText={setText} />
    </Sheet>
  );
}
