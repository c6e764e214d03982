// A vehicle routing problem with time windows. All times are integers in one unit of the caller's choice.

export interface Job {
  locationIndex: number;
  /** Service starts between these two times. A vehicle that arrives earlier waits. */
  earliestStartTime: number;
  latestStartTime: number;
  serviceTime: number;
  demand: number;
  /** The job's share of the quantity that balanceWeight evens out. */
  workload: number;
  /** An integer from 0 to 4. One job outweighs any number of jobs of a lower priority. */
  priority: number;
  /** Null allows every vehicle. */
  allowedVehicleIndexes: ReadonlySet<number> | null;
}

export interface Vehicle {
  startLocationIndex: number;
  endLocationIndex: number;
  startTime: number;
  endTime: number;
  capacity: number;
  initialWorkload: number;
}

export interface Problem {
  /** Indexed as [from][to]. It may be asymmetric, but skipping a job must never delay the next one. */
  travelTimes: Int32Array[];
  jobs: Job[];
  vehicles: Vehicle[];
  /** A route costs its travel time plus balanceWeight × workload². */
  balanceWeight: number;
}

export interface Solution {
  /** Job indexes in visiting order, one list per vehicle. */
  routes: number[][];
  unassignedJobIndexes: number[];
}
