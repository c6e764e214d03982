import type { DayPlan } from '@waypost/domain/day-plan';
import { isTaskFixed, isTaskUnderway, scheduleRoute } from '@waypost/domain/route-schedule';
import { PRIORITIES } from '@waypost/domain/task';
import { systemClock, type Clock } from '@waypost/domain/time';
import { buildProblem, listUnderwayTasks, type PlanInput } from './plan-problem';
import { forceUnassignedJobs } from './solver/forced-insertion';
import { getItem } from './solver/get-item';
import type { Problem, Solution } from './solver/problem';
import { solveProblem, type SolveOptions } from './solver/solve';
import { getUnassignedReason } from './unassigned-reason';

const SEED = 1;
const TIME_LIMIT_MS = 1500;
const FIXED_JOBS_TIME_LIMIT_MS = 300;
const ITERATIONS_PER_JOB = 400;
/** Elapsed time counts only after this share of the time limit, so that small plans are reproducible. */
const UNTIMED_SHARE = 0.15;
const FIXED_JOB_PRIORITY = PRIORITIES.length;

/** The search ends after its iterations or after `timeLimitMs`, whichever comes first. */
function createSolveOptions({ jobs }: Problem, timeLimitMs: number, clock: Clock): SolveOptions {
  const startTimeMs = clock.getNow().getTime();
  return {
    seed: SEED,
    getProgress(iterationCount) {
      const elapsedShare = (clock.getNow().getTime() - startTimeMs) / timeLimitMs;
      const timeProgress = (elapsedShare - UNTIMED_SHARE) / (1 - UNTIMED_SHARE);
      return Math.max(timeProgress, iterationCount / (ITERATIONS_PER_JOB * jobs.length));
    },
  };
}

/**
 * Routes the first `fixedJobCount` jobs alone, forcing in those that cannot be on time. The full search
 * starts from those routes and ranks their jobs above all others, so it never drops one.
 */
function solveWithFixedJobs(problem: Problem, fixedJobCount: number, clock: Clock): Solution {
  const fixedProblem = { ...problem, jobs: problem.jobs.slice(0, fixedJobCount) };
  const fixedOptions = createSolveOptions(fixedProblem, FIXED_JOBS_TIME_LIMIT_MS, clock);
  const fixed = forceUnassignedJobs(fixedProblem, solveProblem(fixedProblem, fixedOptions));

  const fixedJobs = fixed.jobs.map((job) => ({ ...job, priority: FIXED_JOB_PRIORITY }));
  const fullProblem = { ...problem, jobs: [...fixedJobs, ...problem.jobs.slice(fixedJobCount)] };
  const fullOptions = createSolveOptions(fullProblem, TIME_LIMIT_MS, clock);
  return solveProblem(fullProblem, { ...fullOptions, initialRoutes: fixed.routes });
}

/** Blocks its thread for seconds, so the server calls it only through DayPlanner. */
export function planDay(input: PlanInput, clock = systemClock): DayPlan {
  const { settings, starts, tasks } = input;
  const fixedTasks = tasks.filter((task) => isTaskFixed(task) && !isTaskUnderway(task, settings));
  const jobTasks = [...fixedTasks, ...tasks.filter((task) => !isTaskFixed(task))];
  const solution = solveWithFixedJobs(buildProblem(input, jobTasks), fixedTasks.length, clock);

  const routes = starts.map((start, vehicleIndex) => {
    const routedTasks = getItem(solution.routes, vehicleIndex).map((jobIndex) => getItem(jobTasks, jobIndex));
    return scheduleRoute(start, [...listUnderwayTasks(input, start.userId), ...routedTasks], settings);
  });
  const unassignedTasks = solution.unassignedJobIndexes
    .map((jobIndex) => getItem(jobTasks, jobIndex))
    .map((task) => ({ taskId: task.id, reason: getUnassignedReason(input, routes, task) }));
  return { settings, routes, unassignedTasks, tasks };
}
