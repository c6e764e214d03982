import type { Priority } from '@waypost/domain/task';
import type { TaskStatus } from '@waypost/domain/task-status';
import {
  addDays,
  addMilliseconds,
  convertLocalTime,
  getEndOfDate,
  getLocalDate,
  getStartOfDate,
  MINUTE_MS,
} from '@waypost/domain/time';
import type { SeedUserName } from './seed-accounts';
import type { SeedTemplateName } from './seed-forms';
import type { PhotoName } from './site-photos';

export interface TaskScenario {
  title: string;
  status: TaskStatus;
  assignee?: SeedUserName;
  windowStart: string;
  priority?: Priority;
  comments?: string;
  templateName?: SeedTemplateName;
  checkInPhotoNames?: PhotoName[];
  completionPhotoNames?: PhotoName[];
  /** Overrides a punctual check-in at the door. */
  checkIn?: { distanceM?: number; accuracyM?: number; delayMinutes?: number };
}

type RelativeScenario = [
  minutesFromNow: number,
  title: string,
  status: TaskStatus,
  assignee?: SeedUserName,
  options?: Partial<TaskScenario>,
];

const TODAY_SCENARIOS: RelativeScenario[] = [
  [-180, 'Replace door seal', 'completed', 'maya', { templateName: 'Service report' }],
  [-180, 'Test fire dampers', 'completed', 'tess'],
  [
    -150,
    'Install thermostat',
    'completed',
    'priya',
    { templateName: 'Service report', completionPhotoNames: ['thermostat', 'condenser', 'gauge'] },
  ],
  [-150, 'Recharge display freezer', 'completed', 'diego', { checkIn: { delayMinutes: 70 } }],
  [-120, 'Bleed radiators', 'completed', 'jonas'],
  [-90, 'Clear condensate drain', 'completed', 'maya'],
  [-90, 'Calibrate ice machine', 'accepted', 'tess'],
  [-60, 'Measure for new ductwork', 'cancelled', 'jonas', { priority: 'low' }],
  [
    -30,
    'Replace rooftop fan',
    'in_progress',
    'diego',
    { priority: 'high', checkIn: { distanceM: 400 }, checkInPhotoNames: ['doorstep', 'condenser'] },
  ],
  [-30, 'Check basement pump', 'in_progress', 'priya', { checkIn: { accuracyM: 180 } }],
  [-30, 'Service kitchen hood', 'in_progress', 'jonas', { templateName: 'Service report' }],
  [
    30,
    'Repair walk-in cooler',
    'accepted',
    'maya',
    {
      priority: 'high',
      templateName: 'Service report',
      comments: 'Use the loading dock in the alley. Ask for the duty manager.',
    },
  ],
  [60, 'Inspect gas line', 'declined', 'jonas'],
  [
    120,
    'No heating at the clinic',
    'assigned',
    'maya',
    { priority: 'urgent', comments: 'Patients are waiting. The boiler room key is at reception.' },
  ],
  [150, 'Clean air ducts', 'accepted', 'priya'],
  [210, 'Quarterly boiler service', 'accepted', 'maya', { templateName: 'Boiler inspection' }],
  [210, 'Flush water heater', 'assigned', 'diego'],
  [240, 'Replace belt on air handler', 'draft'],
  [270, 'Survey new office', 'draft', undefined, { priority: 'low' }],
  [300, 'Fix noisy heat pump', 'draft', undefined, { priority: 'high' }],
  [360, 'Deliver replacement filters', 'accepted', 'maya', { templateName: 'Proof of delivery' }],
];

const EMPLOYEE_NAMES: SeedUserName[] = ['maya', 'diego', 'priya', 'jonas', 'tess'];
const PAST_DAY_TASK_COUNTS = [8, 6, 9, 7, 4, 5];
const TOMORROW_TASK_COUNT = 12;
const SLOT_DURATION_MS = 30 * MINUTE_MS;

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Windows are relative to `now` but stay within its date, so that every hour has work in every status. */
export function listTodayScenarios(now: Date, timezone: string): TaskScenario[] {
  const today = getLocalDate(now, timezone);
  const firstSlotMs = Date.parse(getStartOfDate(today, timezone));
  const lastSlotMs = Date.parse(getEndOfDate(today, timezone)) - SLOT_DURATION_MS;
  const currentSlotMs = now.getTime() - (now.getTime() % SLOT_DURATION_MS);

  return TODAY_SCENARIOS.map(([minutesFromNow, title, status, assignee, options]) => {
    const startMs = Math.min(lastSlotMs, Math.max(firstSlotMs, currentSlotMs + minutesFromNow * MINUTE_MS));
    return { title, status, assignee, windowStart: new Date(startMs).toISOString(), ...options };
  });
}

function listRoutineScenarios(
  now: Date,
  timezone: string,
  dayOffset: number,
  taskCount: number,
): TaskScenario[] {
  const startOfWork = convertLocalTime(addDays(getLocalDate(now, timezone), dayOffset), '08:00', timezone);
  return Array.from({ length: taskCount }, (_, index) => ({
    title: getCyclicItem(TODAY_SCENARIOS, index * 4 + Math.abs(dayOffset))[1],
    status: 'assigned',
    assignee: getCyclicItem(EMPLOYEE_NAMES, index),
    windowStart: addMilliseconds(startOfWork, index * SLOT_DURATION_MS),
  }));
}

export function listTomorrowScenarios(now: Date, timezone: string): TaskScenario[] {
  return listRoutineScenarios(now, timezone, 1, TOMORROW_TASK_COUNT).map((scenario, index) =>
    index < TOMORROW_TASK_COUNT / 2 ? scenario : { ...scenario, status: 'draft', assignee: undefined },
  );
}

/** Mostly completed, with some late arrivals and cancellations for the reports. */
export function listPastScenarios(now: Date, timezone: string): TaskScenario[] {
  return PAST_DAY_TASK_COUNTS.flatMap((taskCount, dayIndex) =>
    listRoutineScenarios(now, timezone, dayIndex - PAST_DAY_TASK_COUNTS.length, taskCount),
  ).map((scenario, index) => ({
    ...scenario,
    status: index % 13 === 6 ? 'cancelled' : 'completed',
    checkIn: { delayMinutes: index % 9 === 4 ? 75 : index % 20 },
  }));
}
