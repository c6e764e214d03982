import { dateOrderSchema, type AmbiguousDate, type DateOrder } from '@waypost/domain/task-import';
import { useState, type ReactNode } from 'react';
import { Button, Column, IconTile, ListCard, OptionRow, ScrollContent, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

interface DateOrderQuestionProps {
  ambiguousDate: AmbiguousDate;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ ambiguousDate, onAnswer }: DateOrderQuestionProps): ReactNode {
  const formatter = useFormatter();
  const [selectedOrder, setSelectedOrder] = useState<DateOrder>();
  return (
    <ScrollContent
      footer={
        <Button
          label={selectedOrder ? 'Continue' : 'Choose a date'}
          isDisabled={!selectedOrder}
          onPress={() => {
            if (selectedOrder) onAnswer(selectedOrder);
          }}
        />
      }
    >
      <Column flex align="center" justify="center">
        <IconTile isRound name="calendar-outline" size={104} />
        <Text role="heading" variant="detailTitle" align="center">
          Which date is {ambiguousDate.text}?
        </Text>
        <Text color="secondaryText" align="center">
          Your answer applies to every date in this file.
        </Text>
      </Column>
      <ListCard>
        {dateOrderSchema.options.map((order) => (
          <OptionRow
            key={order}
            title={formatter.formatDate(ambiguousDate.dates[order], 'withYear')}
            subtitle={DATE_ORDER_LABELS[order]}
            isSelected={order === selectedOrder}
            onPress={() => setSelectedOrder(order)}
          />
        ))}
      </ListCard>
    </ScrollContent>
  );
}
