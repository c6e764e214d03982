import type { ReactNode } from 'react';
import { Column, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';

export function Definitions(): ReactNode {
  const definitionsByTerm = {
    'Arrived on time':
      'is the share of completed tasks whose confirmed check-in was at or before the end of the window. Tasks without a confirmed check-in are left out.',
    'Average on site':
      'is the time from that check-in to completion. Work done offline counts from when it was done, not when it was sent.',
    'Replaced tasks': 'were rescheduled or given to someone else, and are not counted as cancelled.',
    'Failed visits': "are tasks with a “Can't complete” report, whatever their status is now.",
    Dates: `follow the start of each task's window, in ${useFormatter().formatTimezone()}.`,
  };
  return (
    <Column gap="sm">
      {Object.entries(definitionsByTerm).map(([term, definition]) => (
        <Text key={term} variant="secondary">
          <Text variant="secondaryStrong">{term}</Text> {definition}
        </Text>
      ))}
    </Column>
  );
}
