import { addMilliseconds, MINUTE_MS } from '@waypost/domain/time';
import { FixBuffer } from '@waypost/mobile/tracking/fix-buffer';
import { expect, test, vi } from 'vitest';
import { InMemoryStorage } from '../support/in-memory-storage';
import { buildFix } from '../support/test-tracking';

const START_TIME = '2027-01-08T09:00:00.000Z';
const SHIFT_START = { clientId: 'change-1', shiftOn: true, at: START_TIME };

/** Like Android's AsyncStorage, it stores a value over 2 MB but cannot read it back. */
function createSizeLimitedStorage() {
  const storage = new InMemoryStorage();
  const { getItem } = storage;
  storage.getItem = async (key) => {
    const value = await getItem(key);
    if (value?.length > 2 * 1024 * 1024) throw new Error('Row too big to fit into CursorWindow');
    return value;
  };
  return storage;
}

function buildFixes(fixCount) {
  return Array.from({ length: fixCount }, (_, index) =>
    buildFix({
      at: addMilliseconds(START_TIME, index * MINUTE_MS),
      lat: 38.90961234567891,
      lng: -77.03291234567891,
      accuracyM: 12.345678901234567,
    }),
  );
}

function appendFixes(buffer, fixes) {
  return buffer.appendFixes(async () => fixes);
}

async function drainBatches(buffer) {
  const batches = [];
  for (let batch = await buffer.readFixBatch(); batch; batch = await buffer.readFixBatch()) {
    batches.push(batch.fixes);
    await buffer.acknowledgeFixBatch(batch);
  }
  return batches;
}

test('20,000 fixes survive a restart with storage limited to 2 MB a key', async () => {
  const storage = createSizeLimitedStorage();
  const fixes = buildFixes(20_000);
  const buffer = new FixBuffer(storage);
  for (const fix of fixes) await appendFixes(buffer, [fix]);
  expect(JSON.stringify(fixes).length).toBeGreaterThan(2 * 1024 * 1024);
  expect((await drainBatches(new FixBuffer(storage))).flat()).toEqual(fixes);
});

test('returns batches of at most 50 fixes', async () => {
  const buffer = new FixBuffer(new InMemoryStorage());
  await appendFixes(buffer, buildFixes(120));
  expect((await drainBatches(buffer)).map((batch) => batch.length)).toEqual([50, 50, 20]);
});

test('removes the chunks of acknowledged fixes', async () => {
  const storage = new InMemoryStorage();
  const buffer = new FixBuffer(storage);
  await appendFixes(buffer, buildFixes(100));
  await drainBatches(buffer);
  expect(await storage.getAllKeys()).toEqual(['fixBuffer']);
});

test('keeps a fix that is appended while a batch is in flight', async () => {
  const buffer = new FixBuffer(new InMemoryStorage());
  const [sentFix, laterFix] = buildFixes(2);
  await appendFixes(buffer, [sentFix]);
  const batch = await buffer.readFixBatch();
  await appendFixes(buffer, [laterFix]);
  await buffer.acknowledgeFixBatch(batch);
  expect(await drainBatches(buffer)).toEqual([[laterFix]]);
});

test('keeps every fix of concurrent appends', async () => {
  const buffer = new FixBuffer(new InMemoryStorage());
  const fixes = buildFixes(70);
  await Promise.all(fixes.map((fix) => appendFixes(buffer, [fix])));
  expect((await drainBatches(buffer)).flat()).toEqual(fixes);
});

test('stays consistent after a crash between the chunk write and the state write', async () => {
  const storage = new InMemoryStorage();
  const [firstFix, interruptedFix, laterFix] = buildFixes(3);
  await appendFixes(new FixBuffer(storage), [firstFix]);
  const setItem = vi
    .fn()
    .mockImplementationOnce(storage.setItem)
    .mockRejectedValue(new Error('Process ended'));
  await expect(appendFixes(new FixBuffer({ ...storage, setItem }), [interruptedFix])).rejects.toThrow();

  const restartedBuffer = new FixBuffer(storage);
  await appendFixes(restartedBuffer, [laterFix]);
  expect(await drainBatches(restartedBuffer)).toEqual([[firstFix, laterFix]]);
});

test('does not overwrite stored fixes after a failed read', async () => {
  const storage = new InMemoryStorage();
  const fixes = buildFixes(3);
  await appendFixes(new FixBuffer(storage), fixes);
  vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Data is locked'));

  const restartedBuffer = new FixBuffer(storage);
  await expect(restartedBuffer.appendShiftChange(SHIFT_START)).rejects.toThrow();
  expect(await drainBatches(restartedBuffer)).toEqual([fixes]);
});

test('continues past a missing chunk', async () => {
  const storage = new InMemoryStorage();
  const buffer = new FixBuffer(storage);
  const fixes = buildFixes(60);
  await appendFixes(buffer, fixes);
  await storage.removeItem('fixBuffer:0');
  expect((await drainBatches(buffer)).flat()).toEqual(fixes.slice(50));
});

test("ignores the server's shift while a shift change is unsent", async () => {
  const buffer = new FixBuffer(new InMemoryStorage());
  await buffer.appendShiftChange(SHIFT_START);
  await buffer.applyServerShift(null);
  expect(await buffer.readState()).toMatchObject({ shiftStartedAt: START_TIME });
});

test('writes nothing after it is closed', async () => {
  const storage = new InMemoryStorage();
  const buffer = new FixBuffer(storage);
  await buffer.close();
  await appendFixes(buffer, buildFixes(1));
  expect(await storage.getAllKeys()).toEqual([]);
});
