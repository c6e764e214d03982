import { splitIntoChunks } from '@waypost/domain/collections';
import { ApiError } from '@waypost/domain/errors';
import { splitIntoBatches, type LocationsByAddress } from '@waypost/domain/import-rows';
import { MAX_IMPORT_SIZE_BYTES } from '@waypost/domain/limits';
import type {
  ImportBatchResponse,
  ImportLocationsResponse,
  ImportOptions,
  ImportPreview,
  ImportRow,
} from '@waypost/domain/task-import';
import { MINUTE_MS } from '@waypost/domain/time';
import type { PickedFile } from '../../../services/media-picker';
import type { AppThunk } from '../../../store/create-store';
import { serverApi } from '../../../store/server-api';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const BATCH_TIMEOUT_MS = MINUTE_MS;
/** Small enough for the progress bar to move about twice a second. */
const GEOCODING_BATCH_SIZE = 100;

interface BatchObserver<Result> {
  /** Stops before the next batch. */
  signal: AbortSignal;
  onBatch: (result: Result) => void;
}

export function fetchPreview(
  file: PickedFile,
  options: ImportOptions,
  onUpload: (fraction: number) => void,
): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, _getState, { api, services }) => {
    if (file.sizeBytes > MAX_IMPORT_SIZE_BYTES) {
      throw new ApiError(
        'payload_too_large',
        `sizeBytes must be at most ${MAX_IMPORT_SIZE_BYTES}, received ${file.sizeBytes}`,
      );
    }
    return api.fetchJson({
      method: 'POST',
      url: '/task-imports/preview',
      params: { ...options, columns: options.columns?.join(), geocoding: 'deferred' },
      data: await services.fileStore.createUploadBody(file),
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onUpload(progress),
    });
  };
}

export function geocodeAddresses(
  allAddresses: string[],
  { signal, onBatch }: BatchObserver<LocationsByAddress>,
): AppThunk {
  return async (_dispatch, _getState, { api }) => {
    for (const addresses of splitIntoChunks(allAddresses, GEOCODING_BATCH_SIZE)) {
      if (signal.aborted) return;
      const { locations } = await api.fetchJson<ImportLocationsResponse>({
        method: 'POST',
        url: '/task-imports/locations',
        data: { addresses },
        timeout: BATCH_TIMEOUT_MS,
      });
      onBatch(new Map(addresses.map((address, index) => [address, locations[index] ?? null])));
    }
  };
}

export function commitRows(
  readyRows: ImportRow[],
  { signal, onBatch }: BatchObserver<ImportBatchResponse>,
): AppThunk {
  return async (dispatch, _getState, { api }) => {
    try {
      for (const rows of splitIntoBatches(readyRows.map(({ importKey, task }) => ({ importKey, task })))) {
        if (signal.aborted) return;
        onBatch(
          await api.fetchJson({
            method: 'POST',
            url: '/task-imports/batches',
            data: { rows },
            timeout: BATCH_TIMEOUT_MS,
          }),
        );
      }
    } finally {
      dispatch(serverApi.util.invalidateTags(['TaskList', 'Users']));
    }
  };
}
