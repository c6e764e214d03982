import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import {
  Button,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  ScrollContent,
  useOverlay,
} from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useRefetchOnFocus } from '../../../hooks/use-refetch-on-focus';
import type { DispatcherTabProps } from '../../../navigation/routes';
import { useInviteUserMutation, useListUsersQuery } from '../../../store/users-api';
import { isLastAdmin } from './member-state';
import { MemberFormSheet, type MemberInputs } from './MemberFormSheet';
import { MemberList } from './MemberList';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

function summarizeTeam(members: TeamMember[]): string {
  const activeMembers = members.filter(({ active }) => active);
  const onShiftCount = activeMembers.filter(({ shiftOn }) => shiftOn).length;
  return `${formatCount(activeMembers.length, 'person', 'people')} · ${onShiftCount} on shift`;
}

export function TeamScreen({ navigation, route }: DispatcherTabProps<'Team'>): ReactNode {
  const query = useListUsersQuery();
  const { showToast } = useOverlay();
  const [inviteUser] = useInviteUserMutation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = query.data?.find(({ id }) => id === selectedId);
  // No event announces a first sign-in or a new last contact.
  useRefetchOnFocus(query.refetch);

  const setIsInviting = (isInviting: boolean): void => navigation.setParams({ isInviting });

  async function sendInvitation(inputs: MemberInputs): Promise<void> {
    await inviteUser(inputs).unwrap();
    showToast(`Invitation sent to ${inputs.email}`);
    setIsInviting(false);
  }

  return (
    <Screen>
      <TabHeader
        title="Team"
        subtitle={query.data ? summarizeTeam(query.data) : 'People in your company'}
        actions={
          <IconButton variant="header" icon="person-add" label="Invite" onPress={() => setIsInviting(true)} />
        }
      />
      <QueryContent query={query} errorTitle="Couldn't load the team">
        {(members) =>
          members.length > 1 ? (
            <MemberList members={members} onSelect={setSelectedId} onRefresh={query.refetch} />
          ) : (
            <ScrollContent contentContainerStyle={styles.emptyContent}>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} onSelect={setSelectedId} />
              ))}
              <EmptyState
                icon="people-outline"
                title="It's just you so far"
                message="Invite your employees and dispatchers by e-mail."
              >
                <Button icon="person-add" label="Invite someone" onPress={() => setIsInviting(true)} />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryContent>
      {route.params?.isInviting && (
        <MemberFormSheet
          title="Invite someone"
          subtitle="We e-mail them how to sign in"
          submitLabel="Send invitation"
          onSubmit={sendInvitation}
          onClose={() => setIsInviting(false)}
        />
      )}
      {query.data && selectedMember && (
        <MemberSheet
          member={selectedMember}
          isLastAdmin={isLastAdmin(selectedMember, query.data)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}

// EmptyState adds the bottom inset itself.
const styles = StyleSheet.create({ emptyContent: { paddingBottom: 0, gap: 0 } });
