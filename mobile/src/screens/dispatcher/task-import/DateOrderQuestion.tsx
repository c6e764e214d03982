import { dateOrderSchema, type AmbiguousDate, type DateOrder } from '@waypost/domain/task-import';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../hooks/use-formatter';
import { FileQuestion } from './FileQuestion';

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
  return (
    <FileQuestion
      icon="calendar-outline"
      title={`Which date is ${ambiguousDate.text}?`}
      message="Your answer applies to every date in this file."
      promptLabel="Choose a date"
      options={dateOrderSchema.options.map((order) => ({
        value: order,
        title: formatter.formatDate(ambiguousDate.dates[order], 'withYear'),
        subtitle: DATE_ORDER_LABELS[order],
      }))}
      onAnswer={onAnswer}
    />
  );
}
