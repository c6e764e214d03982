import type { Point } from '@waypost/domain/geo';
import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { TaskCard } from '../../../components/tasks/TaskCard';
import { Button } from '../../../components/ui';
import { useExternalApps } from '../../../hooks/use-external-apps';
import { useFormatter } from '../../../hooks/use-formatter';
import { useSession } from '../../../session/session-context';

interface DestinationCardProps {
  task: Task;
  position: Point | null;
  onPress: () => void;
}

export function DestinationCard(props: DestinationCardProps): ReactNode {
  const { task } = props;
  const { openDirections } = useExternalApps();
  const { clock } = useSession();
  const formatter = useFormatter();
  const isToday = formatter.getDate(task.windowStart) === formatter.getDate(clock.getNow());
  return (
    <TaskCard showsDate={!isToday} {...props}>
      <Button
        flex
        isCompact
        variant="secondary"
        icon="navigate"
        label="Navigate"
        accessibilityLabel={`Navigate to ${task.title}`}
        onPress={() => openDirections(task)}
      />
    </TaskCard>
  );
}
