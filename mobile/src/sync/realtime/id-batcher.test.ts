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

test('passes the first ids on at once', () => {
  expect(batches).toEqual([['first']]);
});

test('combines the ids of one interval, each once', () => {
  batcher.addIds(['second']);
  batcher.addIds(['second', 'third']);
  jest.advanceTimersByTime(INTERVAL_MS);
  expect(batches).toEqual([['first'], ['second', 'third']]);
});

test('passes ids on at once after an idle interval', () => {
  jest.advanceTimersByTime(INTERVAL_MS);
  batcher.addIds(['second']);
  expect(batches).toEqual([['first'], ['second']]);
});
