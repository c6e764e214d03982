import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { NewAssigneeSheet } from '../../../components/bulk-actions/NewAssigneeSheet';
import { Banner } from '../../../components/ui';
import { formatCount } from '../../../format/text';

/** Warns that `member` is about to lose access to their open tasks, and offers to move them. */
export function OpenTasksBanner({ member }: { member: TeamMember }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      {member.openTaskCount > 0 && (
        <Banner
          severity="warning"
          message={`${formatCount(member.openTaskCount, 'open task')} would be left undone.`}
          actionLabel="Move tasks"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <NewAssigneeSheet
          defaultsToAllDates
          previousAssignee={member}
          onDone={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
