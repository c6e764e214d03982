import type { Problem, Vehicle } from './problem';
import { createTerminalStop, type Stop } from './stop';

/** The stops of one vehicle. Each edit keeps the totals and the times of the stops up to date. */
export class Route {
  readonly start: Stop;
  readonly end: Stop;
  /** The stops as of the last commit of the SearchState. */
  committedStops: Stop[] = [];
  isModified = false;
  private travelTime = 0;
  private load = 0;
  private workload = 0;

  constructor(
    private readonly problem: Problem,
    private readonly vehicle: Vehicle,
    private readonly vehicleIndex: number,
  ) {
    this.start = createTerminalStop(problem.travelTimes, vehicle.startLocationIndex, vehicle.startTime);
    this.end = createTerminalStop(problem.travelTimes, vehicle.endLocationIndex, vehicle.endTime);
    this.start.route = this;
    this.setStops([]);
  }

  getCost(): number {
    return this.travelTime + this.problem.balanceWeight * this.workload * this.workload;
  }

  /** What adding `stop` costs apart from travel. */
  getBalanceCost({ job }: Stop): number {
    return this.problem.balanceWeight * job.workload * (2 * this.workload + job.workload);
  }

  hasCapacityFor({ job }: Stop): boolean {
    return this.load + job.demand <= this.vehicle.capacity;
  }

  isAllowedToServe({ job }: Stop): boolean {
    return job.allowedVehicleIndexes === null || job.allowedVehicleIndexes.has(this.vehicleIndex);
  }

  /** Whether the vehicle could serve exactly `stops`, in that order. */
  canServe(stops: Stop[]): boolean {
    let previous = this.start;
    let time = this.vehicle.startTime;
    let load = 0;
    for (const stop of stops) {
      time = Math.max(time + previous.getTravelTimeTo(stop), stop.job.earliestStartTime);
      if (time > stop.job.latestStartTime || !this.isAllowedToServe(stop)) return false;
      time += stop.job.serviceTime;
      load += stop.job.demand;
      previous = stop;
    }
    return load <= this.vehicle.capacity && time + previous.getTravelTimeTo(this.end) <= this.vehicle.endTime;
  }

  listStops(): Stop[] {
    const stops: Stop[] = [];
    for (let stop = this.start.next; stop !== this.end; stop = stop.next) stops.push(stop);
    return stops;
  }

  setStops(stops: Stop[]): void {
    this.travelTime = 0;
    this.load = 0;
    this.workload = this.vehicle.initialWorkload;
    let previous = this.start;
    for (const stop of stops) {
      this.attachStop(stop, previous);
      previous = stop;
    }
    this.linkStops(previous, this.end);
    for (let stop = previous; stop !== this.start; stop = stop.previous) {
      stop.latestArrivalTime = calculateLatestArrivalTime(stop);
    }
  }

  insertStop(stop: Stop, previous: Stop): void {
    const { next } = previous;
    this.travelTime -= previous.travelTimeToNext;
    this.attachStop(stop, previous);
    this.linkStops(stop, next);
    stop.latestArrivalTime = calculateLatestArrivalTime(stop);
    this.propagateTimes(previous, next);
  }

  /** `stops` must be consecutive. */
  removeStops(stops: Stop[]): void {
    const previous = stops[0]?.previous;
    if (!previous) return;
    let next = previous.next;
    this.travelTime -= previous.travelTimeToNext;
    for (const stop of stops) {
      stop.route = null;
      this.travelTime -= stop.travelTimeToNext;
      this.load -= stop.job.demand;
      this.workload -= stop.job.workload;
      next = stop.next;
    }
    this.linkStops(previous, next);
    this.propagateTimes(previous, next);
  }

  private attachStop(stop: Stop, previous: Stop): void {
    this.linkStops(previous, stop);
    stop.route = this;
    stop.departureTime = calculateDepartureTime(stop);
    this.load += stop.job.demand;
    this.workload += stop.job.workload;
  }

  private linkStops(from: Stop, to: Stop): void {
    // Most arcs survive a rollback, and skipping their matrix lookup avoids a cache miss.
    if (from.next !== to) from.travelTimeToNext = from.getTravelTimeTo(to);
    from.next = to;
    to.previous = from;
    this.travelTime += from.travelTimeToNext;
  }

  /** Updates the times on both sides of an edit, as far as they change. */
  private propagateTimes(previous: Stop, next: Stop): void {
    for (let stop = next; stop !== this.end; stop = stop.next) {
      const departureTime = calculateDepartureTime(stop);
      if (departureTime === stop.departureTime) break;
      stop.departureTime = departureTime;
    }
    for (let stop = previous; stop !== this.start; stop = stop.previous) {
      const latestArrivalTime = calculateLatestArrivalTime(stop);
      if (latestArrivalTime === stop.latestArrivalTime) break;
      stop.latestArrivalTime = latestArrivalTime;
    }
  }
}

function calculateDepartureTime({ job, previous }: Stop): number {
  return (
    Math.max(previous.departureTime + previous.travelTimeToNext, job.earliestStartTime) + job.serviceTime
  );
}

function calculateLatestArrivalTime({ job, next, travelTimeToNext }: Stop): number {
  return Math.min(next.latestArrivalTime - travelTimeToNext - job.serviceTime, job.latestStartTime);
}
