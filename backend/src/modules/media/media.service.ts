import { Readable } from 'node:stream';
import { ApiError, createNotFoundError } from '@waypost/domain/errors';
import { MAX_FILE_SIZE_BYTES } from '@waypost/domain/limits';
import type { Media, MediaRequest, MediaResponse, MediaVariant } from '@waypost/domain/media';
import type { MediaStorage, StoredFile, TemporaryFile } from '../../adapters/media-storage';
import type { UserContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { getVisibleTask } from '../tasks/task-access';
import {
  findOwnMedia,
  findReadableMedia,
  insertMediaIfMissing,
  lockOwnMedia,
  markMediaUploaded,
  type StoredMedia,
} from './media.queries';
import { decodePhoto, THUMBNAIL_MIME } from './photo-decoding';
import { createStorageKey, getThumbnailKey } from './storage-keys';

export type MediaDownload = StoredFile & Pick<Media, 'mime' | 'fileName'>;

function buildMediaResponse({ storageKey, ...media }: StoredMedia): MediaResponse {
  return { media };
}

async function getOwnMedia(context: UserContext, mediaId: string): Promise<StoredMedia> {
  const media = await findOwnMedia(context, mediaId);
  if (!media) throw createNotFoundError('Media', mediaId);
  return media;
}

/** A repeated request changes nothing. Its `uploaded` tells the client whether the content is still needed. */
export async function reserveMedia(context: UserContext, request: MediaRequest): Promise<MediaResponse> {
  if (request.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, received ${request.sizeBytes}`,
    );
  }
  if (request.taskId) await getVisibleTask(context, request.taskId);
  await insertMediaIfMissing(context, request, createStorageKey(context));
  return buildMediaResponse(await getOwnMedia(context, request.clientId));
}

async function storeThumbnail(
  mediaStorage: MediaStorage,
  thumbnail: Buffer,
  storageKey: string,
): Promise<void> {
  const file = await mediaStorage.writeTemporaryFile(Readable.from(thumbnail));
  try {
    await mediaStorage.commitTemporaryFile(file, getThumbnailKey(storageKey));
  } finally {
    await mediaStorage.deleteTemporaryFile(file);
  }
}

async function storeContent(
  context: UserContext,
  { id, kind }: Media,
  file: TemporaryFile,
): Promise<StoredMedia> {
  const photo = kind === 'photo' ? await decodePhoto(file.path) : null;
  return runInTransaction(context, async (transaction) => {
    // The first of concurrent uploads wins, so content that a client has cached never changes.
    const media = await lockOwnMedia(transaction, id);
    if (media.uploaded) return media;

    if (photo) await storeThumbnail(context.mediaStorage, photo.thumbnail, media.storageKey);
    await context.mediaStorage.commitTemporaryFile(file, media.storageKey);
    return markMediaUploaded(transaction, { id, mime: photo?.mime ?? media.mime, sizeBytes: file.sizeBytes });
  });
}

/** Calls `receiveFile` only for the user's own reservation. No database connection is held meanwhile. */
export async function uploadMediaContent(
  context: UserContext,
  mediaId: string,
  receiveFile: () => Promise<TemporaryFile>,
): Promise<MediaResponse> {
  const media = await getOwnMedia(context, mediaId);
  // A repeated upload is read to its end too: a phone that is still sending does not see an early response.
  const file = await receiveFile();
  try {
    return buildMediaResponse(media.uploaded ? media : await storeContent(context, media, file));
  } finally {
    await context.mediaStorage.deleteTemporaryFile(file);
  }
}

export async function openMedia(
  context: UserContext,
  mediaId: string,
  variant: MediaVariant,
): Promise<MediaDownload> {
  const media = await findReadableMedia(context, mediaId);
  if (!media) throw createNotFoundError('Media', mediaId);
  const { kind, mime, fileName, storageKey } = media;
  if (variant === 'content') return { ...(await context.mediaStorage.openFile(storageKey)), mime, fileName };

  if (kind !== 'photo') throw createNotFoundError('Thumbnail of media', mediaId);
  const thumbnail = await context.mediaStorage.openFile(getThumbnailKey(storageKey));
  return { ...thumbnail, mime: THUMBNAIL_MIME, fileName: 'thumbnail.jpg' };
}
