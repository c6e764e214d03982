import type { Media } from '@waypost/domain/media';
import { useOverlay } from '../components/ui';
import { locateMedia } from '../media/media-location';
import { useSession } from '../session/session-context';
import { useAsyncAction } from './use-async-action';

type SharedMedia = Pick<Media, 'id' | 'fileName' | 'mime'>;

export function useMediaSharing(): { shareMedia: (media: SharedMedia) => void; isSharing: boolean } {
  const session = useSession();
  const { showToast } = useOverlay();
  const { run, isRunning } = useAsyncAction(
    async ({ id, fileName, mime }: SharedMedia) => {
      const source = await locateMedia(session, id, 'content');
      await session.services.fileSharer.shareFile({ fileName, mime, source });
    },
    () => showToast("Couldn't open this file. Check your connection and try again.", 'error'),
  );
  return { shareMedia: run, isSharing: isRunning };
}
