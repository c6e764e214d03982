import type { TaskDetail } from '@waypost/domain/task-responses';
import { MINUTE_MS } from '@waypost/domain/time';
import type { ReactNode } from 'react';
import {
  Avatar,
  Card,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { formatDuration } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import type { TaskActions } from './use-task-actions';

const ICON_SIZE = 40;

interface TaskDetailsProps {
  detail: TaskDetail;
  assigneeName: string | undefined;
  actions: TaskActions;
}

export function TaskDetails({
  detail: { task },
  assigneeName,
  actions: { message, call },
}: TaskDetailsProps): ReactNode {
  const formatter = useFormatter();
  const radius = formatter.formatDistance(task.checkInRadiusM);
  const serviceDuration = formatDuration(task.serviceDurationMinutes * MINUTE_MS);
  return (
    <>
      <SectionHeader title="Details" />
      <ListCard>
        <ListRow
          title={task.address}
          subtitle={`Check-in within ${radius} · ${serviceDuration} on site`}
          leading={<IconTile name="location" size={ICON_SIZE} />}
        />
        {assigneeName ? (
          <ListRow
            title={assigneeName}
            subtitle="Assignee"
            leading={<Avatar name={assigneeName} size={ICON_SIZE} />}
            trailing={
              <IconButton icon={message.icon} label={`Message ${assigneeName}`} onPress={message.onPress} />
            }
          />
        ) : null}
        {task.clientName || task.clientPhone ? (
          <ListRow
            title={task.clientName || 'Client'}
            subtitle={task.clientPhone ?? undefined}
            leading={<IconTile name="business" size={ICON_SIZE} color="violet" />}
            trailing={
              task.clientPhone ? (
                <IconButton icon={call.icon} color="success" label={call.title} onPress={call.onPress} />
              ) : null
            }
          />
        ) : null}
        {task.reference ? (
          <ListRow
            title={task.reference}
            subtitle="Reference"
            leading={<IconTile name="pricetag" size={ICON_SIZE} color="info" />}
          />
        ) : null}
      </ListCard>
      {task.comments ? (
        <Card>
          <Text variant="overline">Comments for the employee</Text>
          <Text selectable>{task.comments}</Text>
        </Card>
      ) : null}
    </>
  );
}
