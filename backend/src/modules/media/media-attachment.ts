import { createNotFoundError } from '@waypost/domain/errors';
import type { Media } from '@waypost/domain/media';
import type { UserContext } from '../../context';
import { markMediaAttached, type MediaTarget } from './media.queries';

export async function attachMedia(
  transaction: UserContext,
  mediaIds: string[],
  target: MediaTarget,
): Promise<Media[]> {
  if (mediaIds.length === 0) return [];
  const attachedMedia = await markMediaAttached(transaction, mediaIds, target);
  const missingId = mediaIds.find((id) => !attachedMedia.some((media) => media.id === id));
  if (missingId) throw createNotFoundError('Uploaded media', missingId);
  return attachedMedia;
}
