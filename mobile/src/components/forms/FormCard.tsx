import { useNavigation } from '@react-navigation/native';
import { isValueFilled, type FormValues } from '@waypost/domain/form-response';
import type { FieldDefinition } from '@waypost/domain/form-template';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/text';
import { selectFormDrafts } from '../../store/drafts-slice';
import { selectTaskTemplate } from '../../store/employee-tasks/task-selectors';
import { selectFormValues, selectMissingFields } from '../../store/form-selectors';
import { useAppSelector } from '../../store/hooks';
import { selectTaskMutations } from '../../store/queue/queue-selectors';
import { DeliveryChip } from '../queue/DeliveryChip';
import { Chip, Column, Icon, IconTile, Row, Text, TouchableCard } from '../ui';

function describeProgress(fields: FieldDefinition[], values: FormValues, missingCount: number): string {
  const requiredCount = fields.filter((field) => field.required).length;
  if (requiredCount > 0)
    return `${requiredCount - missingCount} of ${formatCount(requiredCount, 'required field')} filled`;
  const filledCount = Object.values(values).filter(isValueFilled).length;
  return `${filledCount} of ${formatCount(fields.length, 'optional field')} filled`;
}

/** Shows how far the task's form is filled in, and opens it. A task without a form has no card. */
export function FormCard({ taskId }: { taskId: string }): ReactNode {
  const navigation = useNavigation();
  const template = useAppSelector((state) => selectTaskTemplate(state, taskId));
  const values = useAppSelector((state) => selectFormValues(state, taskId));
  const missingCount = useAppSelector((state) => selectMissingFields(state, taskId).length);
  const hasDraft = useAppSelector((state) =>
    selectFormDrafts(state).some((draft) => draft.taskId === taskId),
  );
  const queuedResponse = useAppSelector((state) =>
    selectTaskMutations(state, taskId).find(({ type }) => type === 'form_response'),
  );
  if (!template) return null;

  const progress = describeProgress(template.fields, values, missingCount);
  const isFilledIn = missingCount === 0 && Object.values(values).some(isValueFilled);
  return (
    <TouchableCard
      label={`${template.name}, ${progress}`}
      onPress={() => navigation.navigate('Form', { taskId })}
    >
      <Row gap="md">
        <IconTile
          name={isFilledIn ? 'checkmark-circle' : 'document-text'}
          color={isFilledIn ? 'success' : 'violet'}
        />
        <Column flex gap="xxs">
          <Row>
            <Text variant="cardTitle" numberOfLines={2}>
              {template.name}
            </Text>
            {hasDraft && <Chip label="Draft" icon="create" color="secondaryText" />}
            {!hasDraft && queuedResponse && <DeliveryChip mutation={queuedResponse} />}
          </Row>
          <Text variant="secondary">{progress}</Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </TouchableCard>
  );
}
