import { getItem } from './get-item';
import type { Job } from './problem';
import type { Route } from './route';

/** The row and the column of one location in the travel-time matrix. */
interface TravelTimes {
  outbound: Int32Array;
  inbound: Int32Array;
}

/** A job, or one end of a route, as a node of the route's doubly linked list. */
export class Stop {
  route: Route | null = null;
  previous: Stop = this;
  next: Stop = this;
  travelTimeToNext = 0;
  /** The earliest time at which the vehicle can leave. */
  departureTime = 0;
  /** The latest arrival that keeps this stop and all later ones on time. */
  latestArrivalTime = 0;

  /** This stop, then the nearest jobs in ascending order of travel time. */
  neighbors: Stop[] = [];
  likelyPredecessors: Stop[] = [];
  likelySuccessors: Stop[] = [];
  travelTimeFromNearestStart = 0;
  sortKey = 0;

  constructor(
    readonly job: Job,
    readonly jobIndex: number,
    readonly locationIndex: number,
    private readonly travelTimes: TravelTimes,
  ) {}

  getTravelTimeTo(other: Stop): number {
    return this.travelTimes.outbound[other.locationIndex] as number;
  }

  getTravelTimeFrom(other: Stop): number {
    return this.travelTimes.inbound[other.locationIndex] as number;
  }

  /** When service would start if this stop followed `previous`. */
  getStartTimeAfter(previous: Stop): number {
    return Math.max(previous.departureTime + this.getTravelTimeFrom(previous), this.job.earliestStartTime);
  }
}

export function createJobStop(matrix: Int32Array[], job: Job, jobIndex: number): Stop {
  // A contiguous copy of the column lets an insertion search read two arrays instead of the whole matrix.
  const inbound = new Int32Array(matrix.map((row) => row[job.locationIndex] as number));
  return new Stop(job, jobIndex, job.locationIndex, {
    outbound: getItem(matrix, job.locationIndex),
    inbound,
  });
}

/** The start or the end of a route, with `time` as its departure or its deadline. */
export function createTerminalStop(matrix: Int32Array[], locationIndex: number, time: number): Stop {
  const emptyJob: Job = {
    locationIndex,
    earliestStartTime: time,
    latestStartTime: time,
    serviceTime: 0,
    demand: 0,
    workload: 0,
    priority: 0,
    allowedVehicleIndexes: null,
  };
  const stop = createJobStop(matrix, emptyJob, -1);
  stop.departureTime = time;
  stop.latestArrivalTime = time;
  return stop;
}
