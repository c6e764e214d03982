import { useNavigation } from '@react-navigation/native';
import { OPEN_STATUSES } from '@waypost/domain/task-status';
import { isInvitationPending, type TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import {
  Avatar,
  Banner,
  Button,
  Chip,
  Row,
  Sheet,
  useOverlay,
  type ButtonProps,
} from '../../../components/ui';
import { describeRole } from '../../../format/roles';
import { getFirstName } from '../../../format/text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useSession } from '../../../session/session-context';
import { useResendInvitationMutation, useUpdateUserMutation } from '../../../store/users-api';
import { DeactivateSheet } from './DeactivateSheet';
import { getMemberState, STATE_APPEARANCES } from './member-state';
import { MemberDetails } from './MemberDetails';
import { MemberFormSheet, type MemberInputs } from './MemberFormSheet';

const SELF_DEMOTION_DIALOG = {
  title: 'Step down as admin?',
  message: 'You lose Team and Templates, and only another admin can give them back.',
  confirmLabel: 'Step down',
  isDestructive: true,
};

interface RequestButtonProps extends Pick<ButtonProps, 'label' | 'icon'> {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/** Sends one request, and reports its result in a toast. */
function RequestButton({ sendRequest, successMessage, ...buttonProps }: RequestButtonProps): ReactNode {
  const { showToast } = useOverlay();
  const { run, isRunning } = useAsyncAction(
    () => sendRequest().then(() => showToast(successMessage)),
    (errorMessage) => showToast(errorMessage, 'error'),
  );
  return <Button {...buttonProps} isLoading={isRunning} onPress={run} />;
}

interface MemberSheetProps {
  member: TeamMember;
  isLastAdmin: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isLastAdmin, onClose }: MemberSheetProps): ReactNode {
  const { id, displayName, email, active } = member;
  const navigation = useNavigation();
  const { userId } = useSession();
  const { requestConfirmation, showToast } = useOverlay();
  const [updateUser] = useUpdateUserMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const [openSheet, setOpenSheet] = useState<'edit' | 'deactivate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  /** Sends only `changedInputs`, so that it does not undo another admin's concurrent edit. */
  async function saveMember(inputs: MemberInputs, changedInputs: Partial<MemberInputs>): Promise<void> {
    const isSelfDemotion = id === userId && !inputs.isAdmin;
    if (isSelfDemotion && !(await requestConfirmation(SELF_DEMOTION_DIALOG))) return;
    await updateUser({ id, ...changedInputs }).unwrap();
    showToast('Changes saved');
    closeSheet();
  }

  function openTasks(): void {
    onClose();
    const filters = { assigneeId: id, status: [...OPEN_STATUSES] };
    navigation.navigate('DispatcherTabs', { screen: 'Board', params: { filters } });
  }

  const actions = (
    <>
      {isInvitationPending(member) && (
        <RequestButton
          label="Resend invitation"
          icon="mail"
          sendRequest={() => resendInvitation(id).unwrap()}
          successMessage={`Invitation sent to ${email}`}
        />
      )}
      {!active && (
        <RequestButton
          label="Reactivate"
          icon="refresh"
          sendRequest={() => updateUser({ id, active: true }).unwrap()}
          successMessage={`${getFirstName(displayName)} can sign in again`}
        />
      )}
      <Row>
        <Button
          flex
          variant="secondary"
          icon="create-outline"
          label="Edit"
          onPress={() => setOpenSheet('edit')}
        />
        {active && (
          <Button
            flex
            variant="danger"
            label="Deactivate"
            isDisabled={isLastAdmin}
            onPress={() => setOpenSheet('deactivate')}
          />
        )}
      </Row>
    </>
  );

  return (
    <Sheet
      title={displayName}
      subtitle={email}
      leading={<Avatar name={displayName} size={48} />}
      footer={actions}
      onClose={onClose}
    >
      <Row wrap>
        <Chip {...STATE_APPEARANCES[getMemberState(member)]} />
        <Chip
          label={describeRole(member)}
          icon={member.isAdmin ? 'shield-checkmark' : 'person'}
          color="violet"
        />
      </Row>
      <MemberDetails member={member} onOpenTasks={openTasks} />
      {isLastAdmin && (
        <Banner
          severity="info"
          message="You are the only admin. Make someone else an admin before you step down."
        />
      )}
      {openSheet === 'edit' && (
        <MemberFormSheet
          title={`Edit ${getFirstName(displayName)}`}
          subtitle="Changes reach their phone at once"
          member={member}
          isLastAdmin={isLastAdmin}
          submitLabel="Save"
          onSubmit={saveMember}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deactivate' && <DeactivateSheet member={member} onClose={closeSheet} />}
    </Sheet>
  );
}
