import { useOverlay } from '../components/ui';
import { buildDownloadSource } from '../media/media-location';
import { useSession } from '../session/session-context';
import { useAsyncAction } from './use-async-action';

interface Download {
  /** A route of the backend, with its query string. */
  path: string;
  fileName: string;
  mime: string;
}

/** Downloads a file that the backend generates, and opens the share sheet with it. */
export function useDownloadSharing(): { shareDownload: (download: Download) => void; isSharing: boolean } {
  const session = useSession();
  const { showToast } = useOverlay();
  const { run, isRunning } = useAsyncAction(
    ({ path, fileName, mime }: Download) =>
      session.services.fileSharer.shareFile({ fileName, mime, source: buildDownloadSource(session, path) }),
    () => showToast("Couldn't get the file. Check your connection and try again.", 'error'),
  );
  return { shareDownload: run, isSharing: isRunning };
}
