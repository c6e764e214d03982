import { getMaxItems, type FieldDefinition } from '@waypost/domain/form-template';
import { MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { FieldInput } from '../../forms/form-inputs';
import type { MediaSource } from '../../media/pick-media';
import { FilePicker } from '../media/FilePicker';
import type { FileSummary } from '../media/FileRow';
import { PhotoPicker } from '../media/PhotoPicker';
import { TextField } from '../ui';
import { Checkbox } from './Checkbox';
import { Dropdown } from './Dropdown';
import { SignatureField } from './SignatureField';

// The numeric keypads of iOS have no minus key.
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface FieldControlProps {
  field: FieldDefinition;
  input: FieldInput;
  error: string | undefined;
  /** Must include the files that `input` refers to. */
  media: FileSummary[];
  onChange: (input: FieldInput) => void;
  onAddMedia: (source: MediaSource, maxCount: number) => Promise<void>;
}

export function FieldControl({
  field,
  input,
  error,
  media,
  onChange,
  onAddMedia,
}: FieldControlProps): ReactNode {
  const fieldProps = { label: field.required ? `${field.label} *` : field.label, error };
  const text = typeof input === 'string' ? input : '';
  const mediaIds = Array.isArray(input) ? input : [];
  const removeMedia = (mediaId: string): void => onChange(mediaIds.filter((id) => id !== mediaId));

  switch (field.type) {
    case 'text':
      return (
        <TextField
          {...fieldProps}
          multiline
          maxLength={MAX_TEXT_LENGTH}
          value={text}
          onChangeText={onChange}
        />
      );
    case 'number':
      return (
        <TextField
          {...fieldProps}
          keyboardType={NUMBER_KEYBOARD_TYPE}
          autoCorrect={false}
          value={text}
          onChangeText={onChange}
        />
      );
    case 'checkbox':
      return <Checkbox {...fieldProps} isChecked={input === true} onChange={onChange} />;
    case 'select':
      return (
        <Dropdown
          {...fieldProps}
          options={field.options ?? []}
          value={text}
          isClearable={!field.required}
          onChange={onChange}
        />
      );
    case 'signature':
      return <SignatureField {...fieldProps} path={text} onChange={onChange} />;
    case 'image':
      return (
        <PhotoPicker
          {...fieldProps}
          maxCount={getMaxItems(field)}
          photoList={{ mediaIds, addPhotos: onAddMedia, removePhoto: removeMedia }}
        />
      );
    case 'file':
      return (
        <FilePicker
          {...fieldProps}
          maxCount={getMaxItems(field)}
          files={mediaIds.flatMap((id) => media.find((file) => file.id === id) ?? [])}
          onAdd={() => onAddMedia('documents', 1)}
          onRemove={removeMedia}
        />
      );
  }
}
