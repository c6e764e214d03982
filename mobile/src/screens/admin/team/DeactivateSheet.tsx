import type { TeamMember } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { Banner, Button, Column, IconLine, Sheet, useOverlay } from '../../../components/ui';
import { getFirstName } from '../../../format/text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useUpdateUserMutation } from '../../../store/users-api';
import { MemberDetails } from './MemberDetails';
import { OpenTasksBanner } from './OpenTasksBanner';

export function DeactivateSheet({ member, onClose }: { member: TeamMember; onClose: () => void }): ReactNode {
  const { showToast } = useOverlay();
  const [updateUser] = useUpdateUserMutation();
  const firstName = getFirstName(member.displayName);

  const deactivation = useAsyncAction(async () => {
    await updateUser({ id: member.id, active: false }).unwrap();
    showToast(`${firstName} is deactivated`);
    onClose();
  });

  return (
    <Sheet
      title={`Deactivate ${member.displayName}?`}
      onClose={onClose}
      footer={
        <>
          {deactivation.errorMessage ? <Banner severity="error" message={deactivation.errorMessage} /> : null}
          <Button
            variant="danger"
            label="Deactivate and clear phone"
            isLoading={deactivation.isRunning}
            onPress={deactivation.run}
          />
        </>
      }
    >
      <MemberDetails member={member} />
      <OpenTasksBanner member={member} />
      <Column>
        <IconLine
          icon="phone-portrait-outline"
          text={`${firstName} is signed out, and Waypost's data is cleared from their phone. Work that it has not sent yet is lost.`}
        />
        <IconLine
          icon="archive-outline"
          text="Their history stays, and an admin can reactivate them at any time."
        />
      </Column>
    </Sheet>
  );
}
