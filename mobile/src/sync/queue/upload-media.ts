import type { MediaRequest, MediaResponse } from '@waypost/domain/media';
import { MINUTE_MS, SECOND_MS } from '@waypost/domain/time';
import type { LocalMedia } from '../../services/file-store';
import type { AppThunk } from '../../store/create-store';
import { mediaUploaded, uploadEnded, uploadProgressed } from '../../store/queue/queue-progress-slice';
import { selectUploadFraction } from '../../store/queue/queue-selectors';

/** The uplink of a weak 2G connection. */
const MIN_BYTES_PER_SECOND = 8000;

export class FileMissingError extends Error {
  override readonly name = 'FileMissingError';
}

/** The timeout covers the whole request, so it grows with the file. */
function calculateTimeoutMs(sizeBytes: number): number {
  return MINUTE_MS + Math.ceil(sizeBytes / MIN_BYTES_PER_SECOND) * SECOND_MS;
}

function uploadContent(media: LocalMedia): AppThunk {
  return async (dispatch, getState, { api, services: { fileStore } }) => {
    const mediaId = media.id;
    const uri = await fileStore.findFileUri(media);
    if (uri === null) throw new FileMissingError(`The file of media ${mediaId} is not in the file store`);

    dispatch(uploadProgressed({ mediaId, fraction: 0 }));
    try {
      await api.sendRequest({
        method: 'PUT',
        url: `/media/${mediaId}/content`,
        data: await fileStore.createUploadBody({ ...media, uri }),
        timeout: calculateTimeoutMs(media.sizeBytes),
        onUploadProgress({ progress = 0 }) {
          // axios throttles these events, so one can follow the end of the request.
          const isUploading = selectUploadFraction(getState(), mediaId) !== undefined;
          if (isUploading) dispatch(uploadProgressed({ mediaId, fraction: progress }));
        },
      });
    } finally {
      dispatch(uploadEnded(mediaId));
    }
  };
}

/** Safe to repeat: the reservation tells whether the server already has the content. */
export function uploadMedia(media: LocalMedia): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const { id, ownerId, ...fields } = media;
    const data: MediaRequest = { ...fields, clientId: id };
    const reservation = await api.fetchJson<MediaResponse>({ method: 'POST', url: '/media', data });
    if (!reservation.media.uploaded) await dispatch(uploadContent(media));
    dispatch(mediaUploaded(id));
  };
}
