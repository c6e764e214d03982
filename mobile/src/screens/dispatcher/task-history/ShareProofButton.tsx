import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/ui';
import { useDownloadSharing } from '../../../hooks/use-download-sharing';

/** Appears once the employee has checked in or reported a failed visit. */
export function ShareProofButton({ task }: { task: Task }): ReactNode {
  const { shareDownload, isSharing } = useDownloadSharing();
  if (!task.checkedInAt && !task.failedVisitAt) return null;
  return (
    <IconButton
      variant="header"
      icon="share-outline"
      label="Share proof of visit"
      isLoading={isSharing}
      onPress={() =>
        shareDownload({
          path: `/tasks/${task.id}/proof.pdf`,
          fileName: `Proof of visit ${task.number}.pdf`,
          mime: 'application/pdf',
        })
      }
    />
  );
}
