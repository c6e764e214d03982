import type { Account } from '@waypost/domain/auth';
import type { ReactNode } from 'react';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { Avatar, Banner, Button, IconTile, ListCard, ListRow } from '../../components/ui';
import { useSessionManager } from '../../session/session-context';
import { describeDiscardedChanges } from './SessionEndBanner';

interface NotEligibleScreenProps {
  account: Account;
  unsentChangeCount?: number;
}

export function NotEligibleScreen({
  account: { user, company },
  unsentChangeCount = 0,
}: NotEligibleScreenProps): ReactNode {
  const sessionManager = useSessionManager();
  return (
    <MessageScreen
      icon="lock-closed-outline"
      color="warning"
      title="Subscription needed"
      message={`Waypost comes with your mobile operator's workforce service, and ${company.name} has no active subscription.`}
      footer={
        <Button label="Sign out" icon="log-out-outline" onPress={() => void sessionManager.signOut()} />
      }
    >
      {unsentChangeCount > 0 && (
        <Banner severity="warning" message={describeDiscardedChanges(unsentChangeCount)} />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile name="call" size={40} />}
          title={user.isAdmin ? 'Contact your mobile operator' : "Tell your company's admin"}
          subtitle="Sign in again once the service is on."
        />
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
        />
      </ListCard>
    </MessageScreen>
  );
}
