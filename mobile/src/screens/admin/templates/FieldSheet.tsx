import { FIELD_TYPES, isMediaFieldType, type FieldDefinition } from '@waypost/domain/form-template';
import { MAX_NAME_LENGTH } from '@waypost/domain/limits';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FIELD_APPEARANCES } from '../../../components/forms/field-appearance';
import {
  Button,
  ControlledTextField,
  Field,
  Row,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from '../../../components/ui';
import { convertToFieldInputs, resolveFieldInputs } from './template-inputs';

const TYPE_SEGMENTS = FIELD_TYPES.map((type) => ({ value: type, label: FIELD_APPEARANCES[type].label }));

interface FieldSheetProps {
  field: FieldDefinition;
  onSave: (field: FieldDefinition) => void;
  /** Absent for a field that is not in the template yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function FieldSheet({ field, onSave, onRemove, onClose }: FieldSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: convertToFieldInputs(field),
    resolver: resolveFieldInputs,
  });
  const type = useController({ control, name: 'type' }).field;
  const required = useController({ control, name: 'required' }).field;

  return (
    <Sheet
      title={onRemove ? 'Edit field' : 'New field'}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <Row>
          {onRemove && (
            <Button variant="danger" label="Remove" accessibilityLabel="Remove field" onPress={onRemove} />
          )}
          <Button flex label="Done" onPress={() => void handleSubmit(onSave)()} />
        </Row>
      }
    >
      <ControlledTextField
        control={control}
        name="label"
        label="Label"
        placeholder="What should be filled in?"
        maxLength={MAX_NAME_LENGTH}
      />
      <Field label="Answer type">
        <SegmentedControl
          label="Answer type"
          segments={TYPE_SEGMENTS}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      {type.value === 'select' && (
        <ControlledTextField
          control={control}
          name="options"
          label="Options"
          hint="One option per line"
          multiline
          rows={5}
        />
      )}
      {isMediaFieldType(type.value) && (
        <ControlledTextField
          control={control}
          name="maxItems"
          label={type.value === 'image' ? 'Most photos allowed' : 'Most files allowed'}
          inputMode="numeric"
        />
      )}
      <SwitchRow
        title="Required"
        subtitle="The task can't be completed without it"
        value={required.value}
        onChange={required.onChange}
      />
    </Sheet>
  );
}
