import fc from 'fast-check';
import { expect, test } from 'vitest';
import { solveProblem } from './solve';

const LOCATION_COUNT = 12;

const locationIndexArbitrary = fc.nat(LOCATION_COUNT - 1);

// Travel uphill takes longer, so the matrix is asymmetric and still satisfies the triangle inequality.
const travelTimesArbitrary = fc
  .array(fc.record({ x: fc.nat(30), y: fc.nat(30) }), {
    minLength: LOCATION_COUNT,
    maxLength: LOCATION_COUNT,
  })
  .map((points) =>
    points.map((from) =>
      Int32Array.from(points, (to) => Math.abs(to.x - from.x) + Math.max(from.y - to.y, 2 * (to.y - from.y))),
    ),
  );

const jobArbitrary = fc
  .record({
    locationIndex: locationIndexArbitrary,
    earliestStartTime: fc.nat(200),
    windowLength: fc.nat(200),
    serviceTime: fc.nat(30),
    demand: fc.nat(4),
    workload: fc.nat(10),
    priority: fc.nat(4),
    allowedVehicleIndexes: fc.option(
      fc.subarray([0, 1, 2, 3]).map((indexes) => new Set(indexes)),
      { freq: 2 },
    ),
  })
  .map(({ windowLength, ...job }) => ({ ...job, latestStartTime: job.earliestStartTime + windowLength }));

const vehicleArbitrary = fc.record({
  startLocationIndex: locationIndexArbitrary,
  endLocationIndex: locationIndexArbitrary,
  startTime: fc.nat(50),
  endTime: fc.integer({ min: 150, max: 500 }),
  capacity: fc.nat(20),
  initialWorkload: fc.nat(10),
});

function createProblemArbitrary(maxJobCount, maxVehicleCount) {
  return fc.record({
    travelTimes: travelTimesArbitrary,
    jobs: fc.array(jobArbitrary, { maxLength: maxJobCount, size: 'max' }),
    vehicles: fc.array(vehicleArbitrary, { maxLength: maxVehicleCount }),
    balanceWeight: fc.constantFrom(0, 0.5),
  });
}

function solveWithIterations(problem, maxIterationCount = 500) {
  return solveProblem(problem, {
    seed: 1,
    getProgress: (iterationCount) => iterationCount / maxIterationCount,
  });
}

/** Infinity when the route breaks a constraint. */
function calculateRouteCost({ travelTimes, jobs, vehicles, balanceWeight }, jobIndexes, vehicleIndex) {
  const vehicle = vehicles[vehicleIndex];
  let { startLocationIndex: locationIndex, startTime: time, initialWorkload: workload, capacity } = vehicle;
  let travelTime = 0;
  for (const job of jobIndexes.map((jobIndex) => jobs[jobIndex])) {
    const arcTime = travelTimes[locationIndex][job.locationIndex];
    time = Math.max(time + arcTime, job.earliestStartTime);
    if (time > job.latestStartTime || job.allowedVehicleIndexes?.has(vehicleIndex) === false) return Infinity;
    time += job.serviceTime;
    travelTime += arcTime;
    capacity -= job.demand;
    workload += job.workload;
    locationIndex = job.locationIndex;
  }
  const returnTime = travelTimes[locationIndex][vehicle.endLocationIndex];
  if (capacity < 0 || time + returnTime > vehicle.endTime) return Infinity;
  return travelTime + returnTime + balanceWeight * workload ** 2;
}

function calculateCost(problem, routes) {
  return routes.reduce(
    (sum, route, vehicleIndex) => sum + calculateRouteCost(problem, route, vehicleIndex),
    0,
  );
}

function listFeasibleInsertions(problem, routes, jobIndex) {
  return routes
    .flatMap((route, vehicleIndex) =>
      [...route.keys(), route.length].map((index) =>
        routes.with(vehicleIndex, route.toSpliced(index, 0, jobIndex)),
      ),
    )
    .filter((newRoutes) => calculateCost(problem, newRoutes) < Infinity);
}

/** For problems of under 10 jobs. */
function scoreRoutes(problem, routes) {
  const priorityScore = routes
    .flat()
    .reduce((sum, jobIndex) => sum + 10 ** problem.jobs[jobIndex].priority, 0);
  return { priorityScore, cost: calculateCost(problem, routes) };
}

function findOptimalScore(problem) {
  let solutions = [problem.vehicles.map(() => [])];
  for (const jobIndex of problem.jobs.keys()) {
    solutions = solutions.flatMap((routes) => [routes, ...listFeasibleInsertions(problem, routes, jobIndex)]);
  }
  const scores = solutions.map((routes) => scoreRoutes(problem, routes));
  return scores.sort(
    (first, second) => second.priorityScore - first.priorityScore || first.cost - second.cost,
  )[0];
}

function assertForAllProblems(checkProblem) {
  fc.assert(fc.property(createProblemArbitrary(40, 4), checkProblem));
}

test('returns each job exactly once', () => {
  assertForAllProblems((problem) => {
    const { routes, unassignedJobIndexes } = solveWithIterations(problem);
    const jobIndexes = [...routes.flat(), ...unassignedJobIndexes].sort((first, second) => first - second);
    expect(jobIndexes).toEqual([...problem.jobs.keys()]);
  });
});

test('returns routes that violate no constraint', () => {
  assertForAllProblems((problem) => {
    expect(calculateCost(problem, solveWithIterations(problem).routes)).toBeLessThan(Infinity);
  });
});

test('omits no job that fits into a returned route', () => {
  assertForAllProblems((problem) => {
    const { routes, unassignedJobIndexes } = solveWithIterations(problem);
    expect(
      unassignedJobIndexes.flatMap((jobIndex) => listFeasibleInsertions(problem, routes, jobIndex)),
    ).toEqual([]);
  });
});

test('returns the same solution for the same seed', () => {
  assertForAllProblems((problem) => {
    expect(solveWithIterations(problem)).toEqual(solveWithIterations(problem));
  });
});

test('matches an exhaustive search on small problems', () => {
  // A heuristic guarantees no optimum, so the sample is fixed.
  for (const problem of fc.sample(createProblemArbitrary(6, 3), { seed: 1, numRuns: 100 })) {
    expect(scoreRoutes(problem, solveWithIterations(problem, 2000).routes)).toEqual(
      findOptimalScore(problem),
    );
  }
});
