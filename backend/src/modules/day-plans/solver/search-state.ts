import { getItem } from './get-item';
import type { Problem, Solution } from './problem';
import { Route } from './route';
import { createJobStop, type Stop } from './stop';

/** A solution that is edited in place. Commit and rollback touch only the routes that were modified. */
export class SearchState {
  readonly stops: Stop[];
  readonly routes: Route[];
  /** The weighted count of unassigned jobs. It is minimised before cost. */
  penalty = 0;
  committedPenalty = 0;
  private readonly penaltyByJobIndex: number[];
  private modifiedRoutes: Route[] = [];
  private insertedStops: Stop[] = [];
  private unmodifiedRoutesCost = 0;

  constructor(problem: Problem, initialRoutes: Solution['routes']) {
    const { travelTimes, jobs, vehicles } = problem;
    this.stops = jobs.map((job, jobIndex) => createJobStop(travelTimes, job, jobIndex));
    this.routes = vehicles.map((vehicle, vehicleIndex) => new Route(problem, vehicle, vehicleIndex));
    this.penaltyByJobIndex = jobs.map((job) => (jobs.length + 1) ** job.priority);
    this.restoreSnapshot(
      initialRoutes.map((jobIndexes) => jobIndexes.map((jobIndex) => getItem(this.stops, jobIndex))),
    );
  }

  getCost(): number {
    let cost = this.unmodifiedRoutesCost;
    for (const route of this.modifiedRoutes) cost += route.getCost();
    return cost;
  }

  listUnassignedStops(): Stop[] {
    return this.stops.filter((stop) => stop.route === null);
  }

  insertStop(route: Route, stop: Stop, previous: Stop): void {
    this.markModified(route);
    route.insertStop(stop, previous);
    this.insertedStops.push(stop);
    this.penalty -= this.getPenalty(stop);
  }

  removeStops(route: Route, stops: Stop[]): void {
    this.markModified(route);
    route.removeStops(stops);
    for (const stop of stops) this.penalty += this.getPenalty(stop);
  }

  /** For moving stops between routes: the set of assigned stops must end up unchanged. */
  setStops(route: Route, stops: Stop[]): void {
    this.markModified(route);
    route.setStops(stops);
  }

  commitChanges(): void {
    for (const route of this.modifiedRoutes) route.committedStops = route.listStops();
    this.committedPenalty = this.penalty;
    this.clearChanges();
  }

  rollBackChanges(): void {
    for (const stop of this.insertedStops) stop.route = null;
    for (const route of this.modifiedRoutes) route.setStops(route.committedStops);
    this.penalty = this.committedPenalty;
    this.clearChanges();
  }

  /** The committed stops of each route. */
  takeSnapshot(): Stop[][] {
    return this.routes.map((route) => route.committedStops);
  }

  /** There must be no uncommitted changes. */
  restoreSnapshot(snapshot: Stop[][]): void {
    for (const stop of this.stops) stop.route = null;
    this.routes.forEach((route, vehicleIndex) => {
      route.committedStops = snapshot[vehicleIndex] ?? [];
      route.setStops(route.committedStops);
    });
    this.unmodifiedRoutesCost = this.routes.reduce((sum, route) => sum + route.getCost(), 0);
    this.penalty = this.listUnassignedStops().reduce((sum, stop) => sum + this.getPenalty(stop), 0);
    this.committedPenalty = this.penalty;
  }

  buildSolution(): Solution {
    return {
      routes: this.routes.map((route) => route.listStops().map((stop) => stop.jobIndex)),
      unassignedJobIndexes: this.listUnassignedStops().map((stop) => stop.jobIndex),
    };
  }

  private getPenalty(stop: Stop): number {
    return this.penaltyByJobIndex[stop.jobIndex] as number;
  }

  private markModified(route: Route): void {
    if (route.isModified) return;
    route.isModified = true;
    this.modifiedRoutes.push(route);
    this.unmodifiedRoutesCost -= route.getCost();
  }

  private clearChanges(): void {
    this.unmodifiedRoutesCost = this.getCost();
    for (const route of this.modifiedRoutes) route.isModified = false;
    this.modifiedRoutes = [];
    this.insertedStops = [];
  }
}
