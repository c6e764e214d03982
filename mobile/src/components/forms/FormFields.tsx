import type { FieldDefinition } from '@waypost/domain/form-template';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { findInputError, type FormInputs } from '../../forms/form-inputs';
import type { MediaSource } from '../../media/pick-media';
import type { LocalMedia } from '../../services/file-store';
import { useServices } from '../../services/services-context';
import type { FileSummary } from '../media/FileRow';
import { FieldControl } from './FieldControl';

/** Where the fields keep their inputs and files. */
export interface FormBinding {
  form: UseFormReturn<FormInputs>;
  /** Must include the files that the form refers to. */
  media: FileSummary[];
  pickMedia: (field: FieldDefinition, source: MediaSource, maxCount: number) => Promise<LocalMedia[]>;
}

interface SharedFieldProps extends FormBinding {
  /** Reports a field's vertical offset in the parent. */
  onFieldLayout?: (index: number, offsetY: number) => void;
}

function FormField({
  field,
  index,
  form,
  media,
  pickMedia,
  onFieldLayout,
}: SharedFieldProps & { field: FieldDefinition; index: number }): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const { field: binding, fieldState } = useController({
    control: form.control,
    name: `inputs.${index}`,
    rules: { validate: (input) => findInputError(field, input, decimalSeparator) },
  });

  async function addMedia(source: MediaSource, maxCount: number): Promise<void> {
    const pickedMedia = await pickMedia(field, source, maxCount);
    if (pickedMedia.length === 0) return;
    // Read again, because the user can remove a photo while new ones are being compressed.
    const mediaIds = form.getValues(binding.name);
    if (Array.isArray(mediaIds)) binding.onChange([...mediaIds, ...pickedMedia.map(({ id }) => id)]);
  }

  return (
    <View onLayout={(event) => onFieldLayout?.(index, event.nativeEvent.layout.y)}>
      <FieldControl
        field={field}
        input={binding.value}
        error={fieldState.error?.message}
        media={media}
        onChange={binding.onChange}
        onAddMedia={addMedia}
      />
    </View>
  );
}

export function FormFields({
  fields,
  ...sharedProps
}: SharedFieldProps & { fields: FieldDefinition[] }): ReactNode {
  return fields.map((field, index) => (
    <FormField key={field.key} field={field} index={index} {...sharedProps} />
  ));
}
