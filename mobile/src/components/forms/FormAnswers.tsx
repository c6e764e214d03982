import { getFormValue, isValueFilled, type FormValue, type FormValues } from '@waypost/domain/form-response';
import type { FieldDefinition } from '@waypost/domain/form-template';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumberInput } from '../../forms/number-input';
import { useServices } from '../../services/services-context';
import { FileRow, type FileSummary } from '../media/FileRow';
import { PhotoGrid } from '../media/PhotoGrid';
import { Column, Icon, ListCard, Row, spacing, Text } from '../ui';
import { SignatureImage } from './SignatureImage';

interface AnswerProps {
  field: FieldDefinition;
  value: FormValue | undefined;
  media: FileSummary[];
}

function Answer({ field, value, media }: AnswerProps): ReactNode {
  const { decimalSeparator } = useServices().locale;
  if (field.type === 'checkbox') {
    return (
      <Row gap="xs">
        <Icon
          name={value ? 'checkmark-circle' : 'ellipse-outline'}
          color={value ? 'success' : 'secondaryText'}
        />
        <Text>{value ? 'Yes' : 'Not ticked'}</Text>
      </Row>
    );
  }
  if (!isValueFilled(value)) return <Text color="secondaryText">Not answered</Text>;

  if (Array.isArray(value)) {
    if (field.type === 'image') return <PhotoGrid mediaIds={value} />;
    return media.filter(({ id }) => value.includes(id)).map((file) => <FileRow key={file.id} file={file} />);
  }
  if (field.type === 'signature') {
    return (
      <View style={styles.signature}>
        <SignatureImage path={String(value)} />
      </View>
    );
  }
  return (
    <Text selectable>{typeof value === 'number' ? formatNumberInput(value, decimalSeparator) : value}</Text>
  );
}

interface FormAnswersProps {
  fields: FieldDefinition[];
  values: FormValues;
  /** Must include the files that `values` refer to. */
  media: FileSummary[];
}

/** A card with the read-only answers of one response. */
export function FormAnswers({ fields, values, media }: FormAnswersProps): ReactNode {
  return (
    <ListCard>
      {fields.map((field) => (
        <Column key={field.key} style={styles.answer}>
          <Text variant="secondary">{field.label}</Text>
          <Answer field={field} value={getFormValue(values, field.key)} media={media} />
        </Column>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 6, paddingVertical: spacing.md },
  signature: { width: 220 },
});
