import type { Random } from './random';
import type { Stop } from './stop';

type GetSortKey = (stop: Stop, random: Random) => number;

const getRandomKey: GetSortKey = (_stop, random) => random.drawFraction();

/** One is drawn per iteration, so a repeated entry is more likely. */
const INSERTION_ORDERS: GetSortKey[] = [
  getRandomKey,
  getRandomKey,
  getRandomKey,
  ({ job }) => -job.demand,
  (stop) => -stop.travelTimeFromNearestStart,
  (stop) => stop.travelTimeFromNearestStart,
  ({ job }) => job.latestStartTime - job.earliestStartTime,
  ({ job }) => job.earliestStartTime,
  ({ job }) => -job.latestStartTime,
];

/** A stable insertion sort, which on about 10 stops is much faster than Array.prototype.sort. */
function sortStops(stops: Stop[], getSortKey: GetSortKey, random: Random): void {
  stops.forEach((stop, unsortedIndex) => {
    stop.sortKey = getSortKey(stop, random);
    let index = unsortedIndex;
    for (; index > 0; index--) {
      const previous = stops[index - 1] as Stop;
      if (previous.sortKey <= stop.sortKey) break;
      stops[index] = previous;
    }
    stops[index] = stop;
  });
}

export function sortByRandomCriterion(stops: Stop[], random: Random): void {
  sortStops(stops, random.drawItem(INSERTION_ORDERS), random);
}

export function sortByPriority(stops: Stop[]): void {
  stops.sort((first, second) => second.job.priority - first.job.priority);
}
