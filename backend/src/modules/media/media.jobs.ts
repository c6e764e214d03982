import { addMilliseconds, DAY_MS } from '@waypost/domain/time';
import type { Job } from '../../jobs/job';
import { deleteUnattachedMediaBefore } from './media.queries';
import { getThumbnailKey } from './storage-keys';

/** A phone can stay offline for weeks between an upload and the write that refers to it. */
const UNATTACHED_MEDIA_RETENTION_MS = 90 * DAY_MS;
const TEMPORARY_FILE_RETENTION_MS = DAY_MS;

export const deleteUnusedMediaJob: Job = {
  name: 'delete-unused-media',
  schedule: '40 3 * * *',
  async run({ database, mediaStorage, clock }) {
    const now = clock.getNow();
    // Rows go first: a crash then leaves a stray file, never a record without its content.
    const deletedMedia = await deleteUnattachedMediaBefore(
      database,
      addMilliseconds(now, -UNATTACHED_MEDIA_RETENTION_MS),
    );
    for (const { storageKey } of deletedMedia) {
      await mediaStorage.deleteFile(storageKey);
      await mediaStorage.deleteFile(getThumbnailKey(storageKey));
    }
    await mediaStorage.deleteTemporaryFilesBefore(addMilliseconds(now, -TEMPORARY_FILE_RETENTION_MS));
  },
};

export const mediaJobs: Job[] = [deleteUnusedMediaJob];
