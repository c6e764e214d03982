import type { Random } from './random';
import type { Route } from './route';
import type { SearchState } from './search-state';
import type { Stop } from './stop';

/** The probability of skipping a position, so that equal removals can lead to different insertions. */
const SKIP_PROBABILITY = 0.05;

/** The cheapest position found so far for `stop`. */
interface Insertion {
  stop: Stop;
  previous: Stop | null;
  cost: number;
}

function evaluatePosition(best: Insertion, route: Route, previous: Stop, random: Random): void {
  const { stop } = best;
  const { next } = previous;
  const travelTimeToNext = stop.getTravelTimeTo(next);
  const detour = stop.getTravelTimeFrom(previous) + travelTimeToNext - previous.travelTimeToNext;
  if (detour >= best.cost) return;

  const startTime = stop.getStartTimeAfter(previous);
  if (startTime > stop.job.latestStartTime) return;
  if (startTime + stop.job.serviceTime + travelTimeToNext > next.latestArrivalTime) return;
  if (!route.hasCapacityFor(stop) || !route.isAllowedToServe(stop)) return;

  const cost = detour + route.getBalanceCost(stop);
  if (cost >= best.cost || (best.previous && random.drawBoolean(SKIP_PROBABILITY))) return;
  best.previous = previous;
  best.cost = cost;
}

function evaluateRoute(best: Insertion, route: Route, random: Random): void {
  if (!route.hasCapacityFor(best.stop) || !route.isAllowedToServe(best.stop)) return;
  for (let previous = route.start; previous !== route.end; previous = previous.next) {
    if (previous.departureTime > best.stop.job.latestStartTime) return;
    evaluatePosition(best, route, previous, random);
  }
}

/** Returns the stop after which to insert `stop`, or null when no feasible position exists. */
function findInsertionPosition(state: SearchState, stop: Stop, random: Random): Stop | null {
  const best: Insertion = { stop, previous: null, cost: Infinity };
  for (const predecessor of stop.likelyPredecessors) {
    if (predecessor.route) evaluatePosition(best, predecessor.route, predecessor, random);
  }
  for (const successor of stop.likelySuccessors) {
    if (successor.route) evaluatePosition(best, successor.route, successor.previous, random);
  }
  // The candidate lists never lead to an empty or distant route.
  evaluateRoute(best, random.drawItem(state.routes), random);
  if (best.previous === null) {
    for (const route of state.routes) evaluateRoute(best, route, random);
  }
  return best.previous;
}

/** Inserts each of `stops` that fits, in order. Returns early once rejection is certain. */
export function recreateRoutes(state: SearchState, stops: Stop[], maxCost: number, random: Random): void {
  const canReducePenalty = state.committedPenalty > 0;
  for (const stop of stops) {
    const previous = findInsertionPosition(state, stop, random);
    if (previous?.route) state.insertStop(previous.route, stop, previous);
    if (!canReducePenalty && (previous === null || state.getCost() > maxCost)) return;
  }
}
