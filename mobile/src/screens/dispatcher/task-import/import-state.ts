import type { Point } from '@waypost/domain/geo';
import type { LocationsByAddress } from '@waypost/domain/import-rows';
import type { ImportBatchResponse, ImportOptions, ImportPreview } from '@waypost/domain/task-import';
import type { PickedFile } from '../../../services/media-picker';

export type ImportProgress =
  | { name: 'reading'; uploadFraction: number }
  | { name: 'geocoding' | 'committing'; completedCount: number; totalCount: number };

type ImportStep =
  | ImportProgress
  | { name: 'choosing' }
  | { name: 'read_failed'; error: unknown }
  | { name: 'reviewing'; commitError?: unknown }
  | { name: 'finished' };

export interface ImportState {
  step: ImportStep;
  file: PickedFile | null;
  options: ImportOptions;
  preview: ImportPreview | null;
  /** Outlives the file, so that a corrected file keeps the pins that the dispatcher has set. */
  locations: LocationsByAddress;
  createdCount: number;
}

type ImportAction =
  | { type: 'stepChanged'; step: ImportStep }
  | { type: 'readStarted'; file: PickedFile; options: ImportOptions }
  | { type: 'uploadProgressed'; uploadFraction: number }
  | { type: 'previewReceived'; preview: ImportPreview; addressCount: number }
  | { type: 'locationsReceived'; locations: LocationsByAddress }
  | { type: 'pinConfirmed'; address: string; point: Point }
  | { type: 'batchCommitted'; response: ImportBatchResponse };

export const INITIAL_IMPORT_STATE: ImportState = {
  step: { name: 'choosing' },
  file: null,
  options: {},
  preview: null,
  locations: new Map(),
  createdCount: 0,
};

function advanceProgress(step: ImportStep, count: number): ImportStep {
  return 'completedCount' in step ? { ...step, completedCount: step.completedCount + count } : step;
}

function applyBatch(state: ImportState, { createdCount, taskNumbers }: ImportBatchResponse): ImportState {
  if (!state.preview) return state;
  const rows = state.preview.rows.map((row) => ({
    ...row,
    existingTaskNumber: taskNumbers[row.importKey] ?? row.existingTaskNumber,
  }));
  return {
    ...state,
    step: advanceProgress(state.step, Object.keys(taskNumbers).length),
    preview: { ...state.preview, rows },
    createdCount: state.createdCount + createdCount,
  };
}

function applyPin(state: ImportState, address: string, { lat, lng }: Point): ImportState {
  const locations = new Map(state.locations).set(address, {
    lat,
    lng,
    label: address,
    matchLevel: 'coordinates',
    isHighConfidence: true,
  });
  return { ...state, locations };
}

export function reduceImportState(state: ImportState, action: ImportAction): ImportState {
  switch (action.type) {
    case 'stepChanged':
      return { ...state, step: action.step };
    case 'readStarted':
      return {
        ...INITIAL_IMPORT_STATE,
        step: { name: 'reading', uploadFraction: 0 },
        file: action.file,
        options: action.options,
        locations: state.locations,
      };
    case 'uploadProgressed':
      // axios throttles progress events, so one can follow the response.
      if (state.step.name !== 'reading') return state;
      return { ...state, step: { name: 'reading', uploadFraction: action.uploadFraction } };
    case 'previewReceived':
      return {
        ...state,
        preview: action.preview,
        step: { name: 'geocoding', completedCount: 0, totalCount: action.addressCount },
      };
    case 'locationsReceived':
      return {
        ...state,
        locations: new Map([...state.locations, ...action.locations]),
        step: advanceProgress(state.step, action.locations.size),
      };
    case 'pinConfirmed':
      return applyPin(state, action.address, action.point);
    case 'batchCommitted':
      return applyBatch(state, action.response);
  }
}
