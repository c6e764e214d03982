import { useState, type ReactNode } from 'react';
import { getErrorCode } from '../../api/request-errors';
import { useAsyncAction } from '../../hooks/use-async-action';
import { Field } from '../ui';
import { AddButton } from './AddButton';
import { FileRow, type FileSummary } from './FileRow';

interface FilePickerProps {
  label: string;
  error?: string;
  files: FileSummary[];
  maxCount: number;
  onAdd: () => Promise<unknown>;
  onRemove: (mediaId: string) => void;
}

export function FilePicker({ label, error, files, maxCount, onAdd, onRemove }: FilePickerProps): ReactNode {
  const [isTooLarge, setIsTooLarge] = useState(false);
  const addFile = useAsyncAction(async () => {
    setIsTooLarge(false);
    try {
      await onAdd();
    } catch (addError) {
      if (getErrorCode(addError) !== 'payload_too_large') throw addError;
      setIsTooLarge(true);
    }
  });
  const addErrorMessage = isTooLarge
    ? 'That file is larger than 20 MB. Choose a smaller one.'
    : addFile.errorMessage;

  return (
    <Field label={label} error={addErrorMessage ?? error}>
      {files.map((file) => (
        <FileRow key={file.id} file={file} onRemove={() => onRemove(file.id)} />
      ))}
      {files.length < maxCount && (
        <AddButton
          icon="attach"
          label="Attach a file"
          isInvalid={Boolean(error)}
          isLoading={addFile.isRunning}
          onPress={addFile.run}
        />
      )}
    </Field>
  );
}
