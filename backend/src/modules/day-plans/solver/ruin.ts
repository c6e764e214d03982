import type { Random } from './random';
import type { Route } from './route';
import type { SearchState } from './search-state';
import type { Stop } from './stop';

const MAX_STRING_COUNT = 3;
const MAX_STRING_LENGTH = 10;
const SPLIT_STRING_PROBABILITY = 0.5;
const MAX_RETRIED_STOP_COUNT = 5;
const TAIL_EXCHANGE_PROBABILITY = 0.3;
const RANDOM_ROUTE_PROBABILITY = 0.1;

/** The position in a route at which a string was removed. */
interface Cut {
  route: Route;
  index: number;
}

/**
 * Removes consecutive stops around `stop` and appends them to `removedStops`. A split string leaves
 * some stops in its middle. `route` must be unmodified.
 */
function removeString(
  state: SearchState,
  route: Route,
  stop: Stop,
  removedStops: Stop[],
  random: Random,
): Cut {
  const stops = route.committedStops;
  const removedCount = random.drawInteger(1, Math.min(stops.length, MAX_STRING_LENGTH));
  const isSplit = removedCount > 1 && random.drawBoolean(SPLIT_STRING_PROBABILITY);
  const keptCount = isSplit ? random.drawInteger(0, stops.length - removedCount) : 0;
  const length = removedCount + keptCount;

  const stopIndex = stops.indexOf(stop);
  const index = random.drawInteger(
    Math.max(0, stopIndex - length + 1),
    Math.min(stopIndex, stops.length - length),
  );
  const keptIndex = index + (isSplit ? random.drawInteger(1, removedCount - 1) : removedCount);
  for (const part of [stops.slice(index, keptIndex), stops.slice(keptIndex + keptCount, index + length)]) {
    state.removeStops(route, part);
    for (const removedStop of part) removedStops.push(removedStop);
  }
  return { route, index };
}

/** The 2-opt* move, if it is feasible. It moves sequences that are too long for string removal. */
function exchangeTails(state: SearchState, first: Cut, second: Cut): void {
  const firstStops = first.route.listStops();
  const secondStops = second.route.listStops();
  const newFirstStops = firstStops.slice(0, first.index).concat(secondStops.slice(second.index));
  const newSecondStops = secondStops.slice(0, second.index).concat(firstStops.slice(first.index));
  if (!first.route.canServe(newFirstStops) || !second.route.canServe(newSecondStops)) return;
  state.setStops(first.route, newFirstStops);
  state.setStops(second.route, newSecondStops);
}

/** Pairs the first cut with the second, or sometimes with the start of a random route. */
function exchangeTailsAtCuts(state: SearchState, cuts: Cut[], random: Random): void {
  const firstCut = cuts[0];
  // An exchange with an empty route splits a route in two, which greedy insertion rarely does.
  const secondCut = random.drawBoolean(RANDOM_ROUTE_PROBABILITY)
    ? { route: random.drawItem(state.routes), index: 0 }
    : cuts[1];
  if (firstCut && secondCut && firstCut.route !== secondCut.route) exchangeTails(state, firstCut, secondCut);
}

/** Removes strings from the routes near a random job. Returns them with some unassigned stops nearby. */
export function ruinRoutes(state: SearchState, random: Random): Stop[] {
  const stringCount = random.drawInteger(1, MAX_STRING_COUNT);
  const { neighbors } = random.drawItem(state.stops);
  const stopsToInsert =
    state.penalty > 0 ? neighbors.filter((stop) => stop.route === null).slice(0, MAX_RETRIED_STOP_COUNT) : [];

  const cuts: Cut[] = [];
  for (const stop of neighbors) {
    if (stop.route === null || stop.route.isModified) continue;
    cuts.push(removeString(state, stop.route, stop, stopsToInsert, random));
    if (cuts.length === stringCount) break;
  }

  if (random.drawBoolean(TAIL_EXCHANGE_PROBABILITY)) exchangeTailsAtCuts(state, cuts, random);
  return stopsToInsert;
}
