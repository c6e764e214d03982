import type { ReactNode } from 'react';
import { Conversation } from '../../components/chat/Conversation';
import { NotificationsBanner } from '../../components/chat/NotificationsBanner';
import { TabHeader } from '../../components/layout/ScreenHeaders';
import { IconTile, Screen } from '../../components/ui';
import { useSession } from '../../session/session-context';
import { selectCompany } from '../../store/account-slice';
import { useAppSelector } from '../../store/hooks';

export function EmployeeChatScreen(): ReactNode {
  const { userId } = useSession();
  const companyName = useAppSelector((state) => selectCompany(state).name);
  return (
    <Screen>
      <TabHeader
        title="Dispatch"
        subtitle={companyName}
        leading={<IconTile name="headset" size={46} color="onHeader" />}
      />
      <NotificationsBanner />
      <Conversation
        threadId={userId}
        emptyMessage="Ask a question or send a photo. All of your dispatchers see this chat."
      />
    </Screen>
  );
}
