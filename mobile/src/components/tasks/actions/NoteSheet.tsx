import { MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import type { Task } from '@waypost/domain/task';
import { formatTaskLabel } from '@waypost/domain/task-labels';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { LocalMedia } from '../../../services/file-store';
import { PhotoPicker } from '../../media/PhotoPicker';
import { Button, FilterChip, playHaptic, Row, Sheet, TextField, type ButtonProps } from '../../ui';
import { useNoteEditor } from './use-note-editor';
import { useTaskAction, type TaskAction } from './use-task-action';

/** The text and photos that go with an action. */
export interface Note {
  text: string;
  photos: LocalMedia[];
}

export const EMPTY_NOTE: Note = { text: '', photos: [] };

/** Lays the chips of a wrapping Row out in two equal columns. */
export const HALF_WIDTH_CHIP_STYLE = { flexGrow: 1, flexBasis: '45%', paddingHorizontal: 0 } as const;

export interface TaskSheetProps {
  /** The task as it was when the sheet opened, so that a live update neither closes the sheet nor goes unseen. */
  task: Task;
  onClose: () => void;
}

interface NoteSheetProps extends TaskSheetProps {
  title: string;
  textLabel?: string;
  placeholder?: string;
  /** Texts that one tap fills in. */
  suggestions?: string[];
  submitButton: Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'isDisabled'>;
  /** Returns the text field's error, if `note` cannot be submitted. */
  validateNote?: (note: Note) => string | undefined;
  prepareAction: (note: Note) => TaskAction | null | Promise<TaskAction | null>;
}

/** Takes the text and photos of an action on a task. `children` go above them. */
export function NoteSheet({
  task,
  title,
  textLabel = 'Comment (optional)',
  placeholder,
  suggestions,
  submitButton,
  validateNote,
  prepareAction,
  onClose,
  children,
}: PropsWithChildren<NoteSheetProps>): ReactNode {
  const { text, photos, photoList, isAddingPhotos, setText, clearNote } = useNoteEditor(task.id);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const note: Note = { text: text.trim(), photos };
  const error = validateNote?.(note);

  function closeSheet(): void {
    clearNote();
    onClose();
  }

  const submission = useTaskAction(() => {
    setIsSubmitted(true);
    if (!error) return prepareAction(note);
    playHaptic('warning');
    return null;
  }, closeSheet);

  return (
    <Sheet
      title={title}
      subtitle={formatTaskLabel(task)}
      hasUnsavedInput={note.text !== '' || note.photos.length > 0}
      onClose={closeSheet}
      footer={
        <Button
          {...submitButton}
          isLoading={submission.isRunning || isAddingPhotos}
          onPress={submission.run}
        />
      }
    >
      {children}
      <TextField
        multiline
        label={textLabel}
        placeholder={placeholder}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        error={isSubmitted ? error : undefined}
      />
      {suggestions && text === '' && (
        <Row wrap>
          {suggestions.map((suggestion) => (
            <FilterChip
              key={suggestion}
              label={suggestion}
              isSelected={false}
              style={HALF_WIDTH_CHIP_STYLE}
              onPress={() => setText(suggestion)}
            />
          ))}
        </Row>
      )}
      <PhotoPicker photoList={photoList} />
    </Sheet>
  );
}
