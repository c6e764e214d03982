import type { Problem, Solution } from './problem';
import type { Route } from './route';
import { SearchState } from './search-state';
import type { Stop } from './stop';

/** The first position at which `stop` makes no other job late. The last position always qualifies. */
function findEarliestPosition(route: Route, stop: Stop): Stop {
  let previous = route.start;
  for (const next of route.listStops()) {
    const departureTime = stop.getStartTimeAfter(previous) + stop.job.serviceTime;
    if (departureTime + stop.getTravelTimeTo(next) <= next.latestArrivalTime) break;
    previous = next;
  }
  return previous;
}

/**
 * Adds each unassigned job to its first allowed vehicle, whatever that vehicle's capacity and endTime.
 * Returns the routes, and copies of the jobs in which latestStartTime is extended as far as the routes need.
 */
export function forceUnassignedJobs(
  problem: Problem,
  solution: Solution,
): Pick<Problem, 'jobs'> & Pick<Solution, 'routes'> {
  const jobs = problem.jobs.map((job) => ({ ...job }));
  const state = new SearchState({ ...problem, jobs }, solution.routes);
  const stops = state
    .listUnassignedStops()
    .sort((first, second) => first.job.latestStartTime - second.job.latestStartTime);

  for (const stop of stops) {
    const route = state.routes.find((candidate) => candidate.isAllowedToServe(stop));
    if (!route) throw new Error(`Job ${stop.jobIndex} has no allowed vehicle`);
    const previous = findEarliestPosition(route, stop);
    stop.job.latestStartTime = Math.max(stop.job.latestStartTime, stop.getStartTimeAfter(previous));
    state.insertStop(route, stop, previous);
  }
  return { jobs, routes: state.buildSolution().routes };
}
