import { MAX_FIXES_PER_BATCH } from '@waypost/domain/limits';
import type { LocationFix, ShiftChange } from '@waypost/domain/tracking';
import { Mutex } from 'async-mutex';
import { ObservableValue } from '../services/observable-value';
import type { KeyValueStorage } from '../services/services';

const STATE_KEY = 'fixBuffer';
const CHUNK_SIZE = MAX_FIXES_PER_BATCH;

export interface FixBufferState {
  shiftStartedAt: string | null;
  /** The user switched the shift on here. False for a shift that is only known from the server. */
  isStartedLocally: boolean;
  pendingShiftChanges: ShiftChange[];
  lastFix: LocationFix | null;
  /** Fixes are numbered from 0. Those from readIndex up to, but excluding, writeIndex are unsent. */
  readIndex: number;
  writeIndex: number;
}

interface FixBatch {
  fixes: LocationFix[];
  /** The readIndex after this batch. */
  endIndex: number;
}

const INITIAL_STATE: FixBufferState = {
  shiftStartedAt: null,
  isStartedLocally: false,
  pendingShiftChanges: [],
  lastFix: null,
  readIndex: 0,
  writeIndex: 0,
};

export function countPendingFixes({ readIndex, writeIndex }: FixBufferState): number {
  return writeIndex - readIndex;
}

/** The start of the shift whose fixes this phone records, or null when it records none. */
export function getTrackedShiftStart({ shiftStartedAt, isStartedLocally }: FixBufferState): string | null {
  return isStartedLocally ? shiftStartedAt : null;
}

function getChunkKey(fixIndex: number): string {
  return `${STATE_KEY}:${Math.floor(fixIndex / CHUNK_SIZE)}`;
}

/**
 * One user's shift, with their unsent shift changes and fixes. Fixes are stored in chunks, because Android
 * cannot read a value over 2 MB. Writing the state commits an operation, so a crash leaves no partial one.
 */
export class FixBuffer {
  /** The last committed state. */
  readonly state = new ObservableValue(INITIAL_STATE);
  private readonly storage: KeyValueStorage;
  private readonly mutex = new Mutex();
  private isLoaded = false;
  private isClosed = false;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  readState(): Promise<FixBufferState> {
    return this.mutex.runExclusive(() => this.loadState());
  }

  /** The oldest unsent fixes, up to the end of their chunk. */
  readFixBatch(): Promise<FixBatch | null> {
    return this.mutex.runExclusive(async () => {
      const state = await this.loadState();
      const offset = state.readIndex % CHUNK_SIZE;
      const fixCount = Math.min(countPendingFixes(state), CHUNK_SIZE - offset);
      if (fixCount === 0) return null;
      const chunk = await this.readChunk(state.readIndex);
      return { fixes: chunk.slice(offset, offset + fixCount), endIndex: state.readIndex + fixCount };
    });
  }

  /** `selectFixes` runs under the lock, so it sees every earlier fix. Resolves with the number appended. */
  async appendFixes(selectFixes: (state: FixBufferState) => Promise<LocationFix[]>): Promise<number> {
    let fixes: LocationFix[] = [];
    await this.runWrite(async (state) => {
      fixes = await selectFixes(state);
      const lastFix = fixes.at(-1);
      if (!lastFix) return;
      await this.writeChunks(state.writeIndex, fixes);
      await this.commitState({ ...state, lastFix, writeIndex: state.writeIndex + fixes.length });
    });
    return fixes.length;
  }

  acknowledgeFixBatch({ endIndex }: FixBatch): Promise<void> {
    return this.runWrite(async (state) => {
      await this.commitState({ ...state, readIndex: endIndex });
      if (endIndex % CHUNK_SIZE === 0) await this.storage.removeItem(getChunkKey(state.readIndex));
    });
  }

  appendShiftChange(change: ShiftChange): Promise<void> {
    return this.runWrite((state) =>
      this.commitState({
        ...state,
        shiftStartedAt: change.shiftOn ? change.at : null,
        isStartedLocally: change.shiftOn,
        pendingShiftChanges: [...state.pendingShiftChanges, change],
      }),
    );
  }

  /** After the last pending change, adopts the server's start time, which can precede this phone's. */
  acknowledgeOldestShiftChange(serverShiftStart: string | null): Promise<void> {
    return this.runWrite((state) => {
      const pendingShiftChanges = state.pendingShiftChanges.slice(1);
      const shiftStartedAt = pendingShiftChanges.length === 0 ? serverShiftStart : state.shiftStartedAt;
      return this.commitState({ ...state, shiftStartedAt, pendingShiftChanges });
    });
  }

  /** Ignored while a shift change is unsent, because the server's answer does not include that change. */
  applyServerShift(shiftStartedAt: string | null): Promise<void> {
    return this.runWrite(async (state) => {
      if (state.pendingShiftChanges.length > 0 || state.shiftStartedAt === shiftStartedAt) return;
      await this.commitState({ ...state, shiftStartedAt, isStartedLocally: false });
    });
  }

  /** Waits for the writes in progress and ignores later ones, so that cleared storage stays empty. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  private runWrite(write: (state: FixBufferState) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isClosed) await write(await this.loadState());
    });
  }

  /** A failed read rejects the operation, so the stored state is never replaced by the initial one. */
  private async loadState(): Promise<FixBufferState> {
    if (!this.isLoaded) {
      const json = await this.storage.getItem(STATE_KEY);
      if (json !== null) this.state.setValue(JSON.parse(json) as FixBufferState);
      this.isLoaded = true;
    }
    return this.state.getValue();
  }

  private async commitState(state: FixBufferState): Promise<void> {
    await this.storage.setItem(STATE_KEY, JSON.stringify(state));
    this.state.setValue(state);
  }

  private async readChunk(fixIndex: number): Promise<LocationFix[]> {
    return JSON.parse((await this.storage.getItem(getChunkKey(fixIndex))) ?? '[]') as LocationFix[];
  }

  private async writeChunks(startIndex: number, fixes: LocationFix[]): Promise<void> {
    let writtenCount = 0;
    while (writtenCount < fixes.length) {
      const fixIndex = startIndex + writtenCount;
      const offset = fixIndex % CHUNK_SIZE;
      // Entries from offset on were written before a crash and never committed.
      const committedFixes = (await this.readChunk(fixIndex)).slice(0, offset);
      const addedFixes = fixes.slice(writtenCount, writtenCount + CHUNK_SIZE - offset);
      await this.storage.setItem(getChunkKey(fixIndex), JSON.stringify([...committedFixes, ...addedFixes]));
      writtenCount += addedFixes.length;
    }
  }
}
