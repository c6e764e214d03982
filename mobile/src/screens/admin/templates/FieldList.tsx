import type { FieldDefinition } from '@waypost/domain/form-template';
import { MAX_TEMPLATE_FIELD_COUNT } from '@waypost/domain/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeField, FIELD_APPEARANCES } from '../../../components/forms/field-appearance';
import { AddButton } from '../../../components/media/AddButton';
import {
  Column,
  Field,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Row,
  spacing,
  useOverlay,
} from '../../../components/ui';
import { useServices } from '../../../services/services-context';
import { FieldSheet } from './FieldSheet';

interface FieldListProps {
  fields: FieldDefinition[];
  error: string | undefined;
  onChange: (fields: FieldDefinition[]) => void;
}

export function FieldList({ fields, error, onChange }: FieldListProps): ReactNode {
  const { createId } = useServices();
  const { requestConfirmation } = useOverlay();
  const [editedField, setEditedField] = useState<FieldDefinition | null>(null);
  const isEditedFieldNew = !fields.some(({ key }) => key === editedField?.key);

  function saveField(savedField: FieldDefinition): void {
    onChange(
      isEditedFieldNew
        ? [...fields, savedField]
        : fields.map((field) => (field.key === savedField.key ? savedField : field)),
    );
    setEditedField(null);
  }

  async function removeField({ key, label }: FieldDefinition): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this field?',
      message: `New tasks won't ask for “${label}”. Existing tasks and their answers stay as they are.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onChange(fields.filter((field) => field.key !== key));
    setEditedField(null);
  }

  function moveField(field: FieldDefinition, targetIndex: number): void {
    const reorderedFields = fields.filter(({ key }) => key !== field.key);
    reorderedFields.splice(targetIndex, 0, field);
    onChange(reorderedFields);
  }

  return (
    <Field
      label="Fields"
      hint={fields.length === 0 ? 'Ask for text, numbers, choices, photos, files or a signature.' : undefined}
      error={error}
    >
      {fields.length > 0 && (
        <ListCard>
          {fields.map((field, index) => {
            const { icon, color } = FIELD_APPEARANCES[field.type];
            return (
              <Row key={field.key} gap="none" style={styles.row}>
                <Column flex>
                  <ListRow
                    title={field.label}
                    subtitle={describeField(field)}
                    leading={<IconTile name={icon} color={color} size={38} />}
                    trailing={null}
                    onPress={() => setEditedField(field)}
                  />
                </Column>
                <IconButton
                  variant="plain"
                  icon="arrow-up"
                  label={`Move ${field.label} up`}
                  isDisabled={index === 0}
                  onPress={() => moveField(field, index - 1)}
                />
                <IconButton
                  variant="plain"
                  icon="arrow-down"
                  label={`Move ${field.label} down`}
                  isDisabled={index === fields.length - 1}
                  onPress={() => moveField(field, index + 1)}
                />
              </Row>
            );
          })}
        </ListCard>
      )}
      {fields.length < MAX_TEMPLATE_FIELD_COUNT && (
        <AddButton
          icon="add"
          label="Add field"
          isInvalid={Boolean(error)}
          onPress={() => setEditedField({ key: createId(), label: '', type: 'text', required: false })}
        />
      )}
      {editedField && (
        <FieldSheet
          field={editedField}
          onSave={saveField}
          onRemove={isEditedFieldNew ? undefined : () => void removeField(editedField)}
          onClose={() => setEditedField(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -spacing.md } });
