// Translates tasks and employees into the solver's jobs and vehicles. Times are seconds since dateStart.
import type { PlanSettings, PlanTask, RouteStart } from '@waypost/domain/day-plan';
import type { Point } from '@waypost/domain/geo';
import {
  findAssignmentViolation,
  isTaskFixed,
  isTaskUnderway,
  scheduleRoute,
} from '@waypost/domain/route-schedule';
import { getPriorityRank } from '@waypost/domain/task';
import { SECOND_MS } from '@waypost/domain/time';
import { estimateTravel, type TravelMode } from '@waypost/domain/travel';
import type { Job, Problem, Vehicle } from './solver/problem';

const MINUTE_SECONDS = 60;
/** Counted as workload for each visit, so that tasks with no time on site are spread too. */
const VISIT_OVERHEAD_MINUTES = 10;
/** Closing a gap of two 30-minute tasks between employees is worth about 13 minutes of travel. */
const EVEN_WORKLOAD_WEIGHT = 1 / 14_400;
/** A location at no distance from any other. Routes end there, so the trip home is not counted. */
const OPEN_END_LOCATION_INDEX = 0;

export interface PlanInput {
  settings: PlanSettings;
  starts: RouteStart[];
  /** Each fixed task's assignee must be among `starts`. */
  tasks: PlanTask[];
  now: string;
}

function convertToSeconds(timestamp: string, settings: PlanSettings): number {
  return (Date.parse(timestamp) - Date.parse(settings.dateStart)) / SECOND_MS;
}

function calculateWorkload(task: PlanTask): number {
  return (task.serviceDurationMinutes + VISIT_OVERHEAD_MINUTES) * MINUTE_SECONDS;
}

export function listUnderwayTasks({ tasks, settings }: PlanInput, userId: string): PlanTask[] {
  return tasks
    .filter((task) => task.assigneeId === userId && isTaskUnderway(task, settings))
    .sort((first, second) => String(first.checkedInAt).localeCompare(String(second.checkedInAt)));
}

function buildJob({ settings, starts }: PlanInput, task: PlanTask, locationIndex: number): Job {
  const serviceTime = task.serviceDurationMinutes * MINUTE_SECONDS;
  const allowedIndexes = starts.flatMap(({ userId }, index) =>
    findAssignmentViolation(task, userId) ? [] : index,
  );
  return {
    locationIndex,
    earliestStartTime: Math.ceil(convertToSeconds(task.windowStart, settings)),
    latestStartTime: Math.floor(
      Math.min(
        convertToSeconds(task.windowEnd, settings),
        convertToSeconds(settings.workEnd, settings) - serviceTime,
      ),
    ),
    serviceTime,
    demand: 1,
    workload: calculateWorkload(task),
    priority: getPriorityRank(task.priority),
    allowedVehicleIndexes: allowedIndexes.length === starts.length ? null : new Set(allowedIndexes),
  };
}

/** The vehicle starts when the employee has finished the work that is underway. */
function buildVehicle(input: PlanInput, start: RouteStart, startLocationIndex: number): Vehicle {
  const { settings, tasks } = input;
  const underwayTasks = listUnderwayTasks(input, start.userId);
  const fixedTaskCount = tasks.filter((task) => task.assigneeId === start.userId && isTaskFixed(task)).length;
  const maxTaskCount = Math.max(settings.maxTasksPerEmployee ?? tasks.length, fixedTaskCount);
  return {
    startLocationIndex,
    endLocationIndex: OPEN_END_LOCATION_INDEX,
    startTime: Math.ceil(convertToSeconds(scheduleRoute(start, underwayTasks, settings).endTime, settings)),
    // workEnd is part of each job's latestStartTime, where it can be extended for a fixed task alone.
    endTime: Infinity,
    capacity: maxTaskCount - underwayTasks.length,
    initialWorkload: underwayTasks.reduce((sum, task) => sum + calculateWorkload(task), 0),
  };
}

function estimateTravelTimes(points: (Point | null)[], travelMode: TravelMode): Int32Array[] {
  return points.map(
    (from) =>
      new Int32Array(
        points.map((to) => (from && to ? estimateTravel(from, to, travelMode).durationSeconds : 0)),
      ),
  );
}

/** Job indexes follow `jobTasks`, and vehicle indexes follow `input.starts`. */
export function buildProblem(input: PlanInput, jobTasks: PlanTask[]): Problem {
  const { settings, starts } = input;
  const origins = starts.map((start) => listUnderwayTasks(input, start.userId).at(-1) ?? start.startPoint);
  const firstOriginIndex = OPEN_END_LOCATION_INDEX + 1;
  const firstTaskIndex = firstOriginIndex + origins.length;
  return {
    travelTimes: estimateTravelTimes([null, ...origins, ...jobTasks], settings.travelMode),
    jobs: jobTasks.map((task, index) => buildJob(input, task, firstTaskIndex + index)),
    vehicles: starts.map((start, index) => buildVehicle(input, start, firstOriginIndex + index)),
    balanceWeight: settings.objective === 'even_workload' ? EVEN_WORKLOAD_WEIGHT : 0,
  };
}
