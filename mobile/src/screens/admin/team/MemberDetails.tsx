import type { TeamMember } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { IconTile, ListCard, ListRow } from '../../../components/ui';
import { formatAge, formatCount } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';

function getLastContactTime({ lastSeenAt, lastFixAt }: TeamMember): string | null {
  return lastFixAt !== null && lastFixAt > (lastSeenAt ?? '') ? lastFixAt : lastSeenAt;
}

export function MemberDetails({
  member,
  onOpenTasks,
}: {
  member: TeamMember;
  onOpenTasks?: () => void;
}): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const hasOpenTasks = member.openTaskCount > 0;
  const lastContactAt = getLastContactTime(member);
  return (
    <ListCard>
      {(hasOpenTasks || member.role === 'employee') && (
        <ListRow
          leading={<IconTile name="clipboard" size={38} />}
          title={hasOpenTasks ? formatCount(member.openTaskCount, 'open task') : 'No open tasks'}
          onPress={hasOpenTasks ? onOpenTasks : undefined}
        />
      )}
      <ListRow
        leading={<IconTile name="time" size={38} />}
        title={lastContactAt ? `Last contact ${formatAge(lastContactAt, now)}` : 'Has never signed in'}
        subtitle={lastContactAt ? formatter.formatDateTime(lastContactAt, now) : undefined}
      />
    </ListCard>
  );
}
