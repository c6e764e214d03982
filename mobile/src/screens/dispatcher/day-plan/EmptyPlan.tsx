import type { ReactNode } from 'react';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import { Button, EmptyState, Screen } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';

export function EmptyPlan({
  date,
  onChangeSettings,
}: {
  date: string;
  onChangeSettings: () => void;
}): ReactNode {
  const formatter = useFormatter();
  return (
    <Screen>
      <StackHeader title="Plan the day" subtitle={formatter.formatDate(date, 'long')} />
      <EmptyState
        icon="calendar-clear-outline"
        title="Nothing to plan"
        message="This date has no unassigned tasks, and no open ones for these employees."
      >
        <Button label="Choose another date" icon="calendar-outline" onPress={onChangeSettings} />
      </EmptyState>
    </Screen>
  );
}
