import type { Point } from '@waypost/domain/geo';
import {
  applyLocations,
  getRowState,
  listAddressesToGeocode,
  listMissingImportFields,
} from '@waypost/domain/import-rows';
import type { ImportOptions, ImportPreview, ImportRow } from '@waypost/domain/task-import';
import { useEffect, useMemo, useReducer, useRef } from 'react';
import { useOverlay } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { PickedFile } from '../../../services/media-picker';
import { useServices } from '../../../services/services-context';
import { useAppDispatch } from '../../../store/hooks';
import { commitRows, fetchPreview, geocodeAddresses } from './import-requests';
import { INITIAL_IMPORT_STATE, reduceImportState, type ImportState } from './import-state';

export type RowFilter = 'all' | 'ready' | 'problems' | 'imported';

export interface TaskImport extends ImportState {
  rowsByFilter: Record<RowFilter, ImportRow[]>;
  chooseFile: () => void;
  /** Reads the current file again, with `changes` added to its options. */
  reloadFile: (changes?: ImportOptions) => void;
  /** Applies to every row with this address. */
  confirmPin: (address: string, point: Point) => void;
  commitReadyRows: () => void;
  resumeReview: () => void;
}

function groupRows(rows: ImportRow[]): TaskImport['rowsByFilter'] {
  return {
    all: rows,
    ready: rows.filter((row) => getRowState(row) === 'ready'),
    problems: rows.filter((row) => ['invalid', 'pin_required'].includes(getRowState(row))),
    imported: rows.filter((row) => getRowState(row) === 'imported'),
  };
}

/** Questions come before geocoding, which is the slow step. */
function hasOpenQuestion({ encodingSamples, ambiguousDate, columns }: ImportPreview): boolean {
  const missingFields = listMissingImportFields(columns.map(({ field }) => field));
  return encodingSamples !== null || ambiguousDate !== null || missingFields.length > 0;
}

/** Returns a function whose latest signal aborts when the component unmounts. */
function useUnmountSignal(): () => AbortSignal {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return () => {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };
}

export function useTaskImport(): TaskImport {
  const { mediaPicker } = useServices();
  const { showToast } = useOverlay();
  const runThunk = useAppDispatch();
  const createSignal = useUnmountSignal();
  const [state, dispatch] = useReducer(reduceImportState, INITIAL_IMPORT_STATE);
  const rowsByFilter = useMemo(
    () => groupRows(state.preview ? applyLocations(state.preview, state.locations) : []),
    [state.preview, state.locations],
  );

  async function readFile(file: PickedFile, options: ImportOptions): Promise<void> {
    const signal = createSignal();
    dispatch({ type: 'readStarted', file, options });
    try {
      const preview = await runThunk(
        fetchPreview(file, options, (uploadFraction) =>
          dispatch({ type: 'uploadProgressed', uploadFraction }),
        ),
      );
      const addresses = hasOpenQuestion(preview)
        ? []
        : listAddressesToGeocode(preview.rows).filter((address) => !state.locations.has(address));
      dispatch({ type: 'previewReceived', preview, addressCount: addresses.length });
      await runThunk(
        geocodeAddresses(addresses, {
          signal,
          onBatch: (locations) => dispatch({ type: 'locationsReceived', locations }),
        }),
      );
      dispatch({ type: 'stepChanged', step: { name: 'reviewing' } });
    } catch (error) {
      dispatch({ type: 'stepChanged', step: { name: 'read_failed', error } });
    }
  }

  const choice = useAsyncAction(
    async () => {
      // No type filter: Android file providers report CSV files under many types.
      const file = await mediaPicker.pickDocument();
      if (file) await readFile(file, {});
    },
    (message) => showToast(message, 'error'),
  );

  const reload = useAsyncAction(async (changes?: ImportOptions) => {
    if (state.file) await readFile(state.file, { ...state.options, ...changes });
  });

  const commit = useAsyncAction(async () => {
    const { ready } = rowsByFilter;
    dispatch({
      type: 'stepChanged',
      step: { name: 'committing', completedCount: 0, totalCount: ready.length },
    });
    try {
      await runThunk(
        commitRows(ready, {
          signal: createSignal(),
          onBatch: (response) => dispatch({ type: 'batchCommitted', response }),
        }),
      );
      dispatch({ type: 'stepChanged', step: { name: 'finished' } });
    } catch (commitError) {
      dispatch({ type: 'stepChanged', step: { name: 'reviewing', commitError } });
    }
  });

  return {
    ...state,
    rowsByFilter,
    chooseFile: choice.run,
    reloadFile: reload.run,
    confirmPin: (address, point) => dispatch({ type: 'pinConfirmed', address, point }),
    commitReadyRows: commit.run,
    resumeReview: () => dispatch({ type: 'stepChanged', step: { name: 'reviewing' } }),
  };
}
