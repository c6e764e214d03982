import { splitIntoChunks } from '@waypost/domain/collections';
import { offsetPoint } from '@waypost/domain/geo';
import { requireSuccess } from './api-client';
import { createTestUser } from './test-company';
import { createTestTask, postCheckIn, TEST_SITE } from './test-tasks';
import { buildFix, getTimeMinutesAgo, postFixes, putShift, reportPosition } from './test-tracking';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const CITY_RADIUS_M = 9000;

/** Points on a spiral, denser towards the centre like the addresses of a city. */
function listCityPoints(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const distanceM = CITY_RADIUS_M * ((index + 1) / count) ** 0.8;
    return offsetPoint(
      TEST_SITE,
      1.6 * distanceM * Math.sin(index * GOLDEN_ANGLE),
      distanceM * Math.cos(index * GOLDEN_ANGLE),
    );
  });
}

/** Spreads employees on shift and today's tasks over a city. */
export async function populateCity(server, team, { employeeCount, taskCount }) {
  for (const points of splitIntoChunks([...listCityPoints(employeeCount).entries()], 10)) {
    await Promise.all(
      points.map(async ([index, point]) =>
        reportPosition(
          await createTestUser(server, team.company, { displayName: `Courier ${index + 1}` }),
          point,
        ),
      ),
    );
  }
  for (const points of splitIntoChunks(listCityPoints(taskCount), 10)) {
    await Promise.all(points.map((point) => createTestTask(team, { title: 'Deliver parcel', ...point })));
  }
}

/** A task in progress whose track has two segments of 800 m, with 10 min between them. */
export async function createTaskWithTrackGap(server, team, taskFields = {}) {
  const startTime = getTimeMinutesAgo(server, 20);
  server.clock.setTime(startTime);
  const task = await createTestTask(team, { status: 'accepted', ...taskFields });
  server.clock.resetTime();

  const buildLeg = (startMinutesAgo, locateStep) =>
    [0, 1, 2, 3, 4].map((step) =>
      buildFix({ ...locateStep(step), at: getTimeMinutesAgo(server, startMinutesAgo - step) }),
    );
  const fixes = [
    ...buildLeg(19, (step) => offsetPoint(task, -1100, 1400 - 200 * step)),
    ...buildLeg(5, (step) => offsetPoint(task, 200 * step - 800, 0)),
  ];
  await requireSuccess(putShift(team.employee, true, startTime));
  await requireSuccess(postFixes(team.employee, fixes));
  return (await requireSuccess(postCheckIn(team.employee, task))).task;
}
