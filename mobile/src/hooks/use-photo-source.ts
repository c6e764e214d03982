import type { MediaVariant } from '@waypost/domain/media';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { locateMedia } from '../media/media-location';
import { useSession } from '../session/session-context';

/** Null until the file store has answered. */
export function usePhotoSource(mediaId: string, variant: MediaVariant): ImageSource | null {
  const session = useSession();
  const [located, setLocated] = useState<{ mediaId: string; source: ImageSource }>();

  useEffect(() => {
    let isCurrent = true;
    locateMedia(session, mediaId, variant)
      .then((location) => {
        const source =
          location.type === 'local'
            ? { uri: location.uri }
            : { uri: location.url, headers: location.headers };
        if (isCurrent) setLocated({ mediaId, source });
      })
      .catch(session.services.crashReporter.recordError);
    return () => {
      isCurrent = false;
    };
  }, [session, mediaId, variant]);

  // A recycled list cell must not show its previous photo.
  return located?.mediaId === mediaId ? located.source : null;
}
