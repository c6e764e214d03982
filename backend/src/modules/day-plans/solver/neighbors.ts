import type { Stop } from './stop';

const NEIGHBOR_COUNT = 100;
const LIKELY_ARC_COUNT = 20;
const WAITING_TIME_WEIGHT = 0.2;

/** Travel time plus a share of the unavoidable wait; Infinity when the time windows rule the arc out. */
function calculateArcScore({ job: from }: Stop, { job: to }: Stop, travelTime: number): number {
  const duration = from.serviceTime + travelTime;
  if (from.earliestStartTime + duration > to.latestStartTime) return Infinity;
  const waitingTime = Math.max(0, to.earliestStartTime - from.latestStartTime - duration);
  return travelTime + WAITING_TIME_WEIGHT * waitingTime;
}

/** Up to `count` stops with a finite score, lowest first. It avoids sorting all of `stops`. */
function selectBestStops(stops: Stop[], count: number, getScore: (stop: Stop) => number): Stop[] {
  const best: { stop: Stop; score: number }[] = [];
  for (const stop of stops) {
    const score = getScore(stop);
    if (score >= (best[count - 1]?.score ?? Infinity)) continue;
    best.splice(best.findLastIndex((entry) => entry.score <= score) + 1, 0, { stop, score });
    if (best.length > count) best.pop();
  }
  return best.map((entry) => entry.stop);
}

/** Fills the candidate lists that make the cost of an iteration independent of the number of jobs. */
export function assignNeighbors(stops: Stop[], starts: Stop[]): void {
  for (const stop of stops) {
    // The rotation breaks ties differently for each stop, so jobs at one location get different lists.
    const others = stops.slice(stop.jobIndex + 1).concat(stops.slice(0, stop.jobIndex));
    stop.neighbors = [
      stop,
      ...selectBestStops(others, NEIGHBOR_COUNT, (other) => stop.getTravelTimeTo(other)),
    ];
    stop.likelyPredecessors = selectBestStops(others, LIKELY_ARC_COUNT, (other) =>
      calculateArcScore(other, stop, stop.getTravelTimeFrom(other)),
    );
    stop.likelySuccessors = selectBestStops(others, LIKELY_ARC_COUNT, (other) =>
      calculateArcScore(stop, other, stop.getTravelTimeTo(other)),
    );
    stop.travelTimeFromNearestStart = Math.min(...starts.map((start) => stop.getTravelTimeFrom(start)));
  }
}
