import type { MediaVariant } from '@waypost/domain/media';
import type { DownloadSource, LocalSource } from '../services/file-sharer';
import type { SessionScope } from '../session/user-session';

/** `path` is a route of the backend, with its query string. */
export function buildDownloadSource({ services, token }: SessionScope, path: string): DownloadSource {
  return { type: 'download', url: services.apiUrl + path, headers: { Authorization: `Bearer ${token}` } };
}

/** Prefers the phone's own copy, which is the only one until the upload has finished. */
export async function locateMedia(
  session: SessionScope,
  mediaId: string,
  variant: MediaVariant,
): Promise<LocalSource | DownloadSource> {
  const uri = await session.services.fileStore.findFileUri({ id: mediaId, ownerId: session.userId });
  return uri === null ? buildDownloadSource(session, `/media/${mediaId}/${variant}`) : { type: 'local', uri };
}
