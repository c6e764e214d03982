import type { TeamMember } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { Conversation } from '../../components/chat/Conversation';
import { BackButton, HeaderAvatar, StackHeader } from '../../components/layout/ScreenHeaders';
import { Screen } from '../../components/ui';
import { formatCount } from '../../format/text';
import type { ScreenProps } from '../../navigation/routes';
import { selectThread } from '../../store/chat/chat-selectors';
import { useAppSelector } from '../../store/hooks';
import { useListUsersQuery } from '../../store/users-api';

function describeMember({ active, role, shiftOn, openTaskCount }: TeamMember): string {
  if (!active) return 'Deactivated';
  if (role === 'dispatcher') return 'Dispatcher';
  return `${shiftOn ? 'On shift' : 'Off shift'} · ${formatCount(openTaskCount, 'open task')}`;
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { threadId } = route.params;
  const employeeName = useAppSelector((state) => selectThread(state, threadId)?.employeeName);
  const member = useListUsersQuery().data?.find(({ id }) => id === threadId);
  return (
    <Screen>
      <StackHeader
        title={employeeName ?? 'Chat'}
        subtitle={member && describeMember(member)}
        leading={
          <>
            <BackButton />
            {employeeName !== undefined && <HeaderAvatar name={employeeName} />}
          </>
        }
      />
      <Conversation
        threadId={threadId}
        emptyMessage="Send the first message. All dispatchers see this chat."
      />
    </Screen>
  );
}
