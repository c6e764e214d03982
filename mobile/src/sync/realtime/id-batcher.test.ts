import { IdBatcher } from './id-batcher';

const INTERVAL_MS = 1000;

let batcher, batches;

beforeEach(() => {
  jest.useFakeTimers();
  batches = [];
  batcher = new IdBatcher(INTERVAL_MS, (ids) => batches.push(ids));
  batcher.addIds(['first']);
});

afterEach(() => jest.useRealTimers());

test('flushes the first ids immediately', () => {
  expect(batches).toEqual([['first']]);
});

test('combines the ids of one interval, each once', () => {
  batcher.addIds(['second']);
  batcher.addIds(['second', 'third']);
  jest.advanceTimersByTime(INTERVAL_MS);
  expect(batches).toEqual([['first'], ['second', 'third']]);
});

test('flushes ids immediately after an idle interval', () => {
  jest.advanceTimersByTime(INTERVAL_MS);
  batcher.addIds(['second']);
  expect(batches).toEqual([['first'], ['second']]);
});
