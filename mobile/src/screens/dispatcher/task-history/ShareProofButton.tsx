import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../../components/ui';
import { useDownloadSharing } from '../../../hooks/use-download-sharing';

interface ShareProofButtonProps {
  task: Task;
  variant: 'header' | 'primary';
}

/** Appears once the employee has checked in or reported a failed visit. */
export function ShareProofButton({ task, variant }: ShareProofButtonProps): ReactNode {
  const { shareDownload, isSharing } = useDownloadSharing();
  if (!task.checkedInAt && !task.failedVisitAt) return null;

  const buttonProps = {
    icon: 'share-outline',
    label: 'Share proof of visit',
    isLoading: isSharing,
    onPress: () =>
      shareDownload({
        path: `/tasks/${task.id}/proof.pdf`,
        fileName: `Proof of visit ${task.number}.pdf`,
        mime: 'application/pdf',
      }),
  } as const;
  return variant === 'header' ? (
    <IconButton variant="header" {...buttonProps} />
  ) : (
    <Button {...buttonProps} />
  );
}
