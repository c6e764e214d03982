import { randomBytes, randomUUID } from 'node:crypto';
import { createUniqueEmail } from './test-company';
import { getPlanTime, PLAN_DATE } from './test-day-plans';
import { SERVICE_REPORT_FIELDS, TEST_SIGNATURE } from './test-forms';
import { buildImportCsv } from './test-imports';
import { buildWeeklyRecurrence } from './test-series';
import { buildTaskRequest, TEST_SITE } from './test-tasks';
import { buildFix } from './test-tracking';

const DATE_RANGE = { startDate: PLAN_DATE, endDate: PLAN_DATE };
const SITE_FIELDS = { clientName: 'Café Müller', address: '3 Mill Road', ...TEST_SITE, accessNotes: 'Ring' };
const TEMPLATE_CONTENT = { name: 'Inspection', fields: SERVICE_REPORT_FIELDS };
const SCHEDULE = {
  recurrence: buildWeeklyRecurrence([1]),
  startDate: PLAN_DATE,
  endDate: '2999-01-01',
  startTime: '09:00',
  endTime: '10:00',
  endDayOffset: 0,
};

function buildBody(fields) {
  return { clientId: randomUUID(), ...fields };
}

function buildTaskFields({ otherEmployee, template, site }) {
  const references = { assigneeId: otherEmployee.id, templateId: template.id, siteId: site.id };
  return buildTaskRequest({
    ...references,
    clientPhone: '555-0142',
    comments: 'Use the ramp',
    reference: 'A-1',
  });
}

function buildAction({ unattachedPhoto }, fields) {
  const at = new Date().toISOString();
  return buildBody({ at, text: 'On site', mediaIds: [unattachedPhoto.id], ...TEST_SITE, ...fields });
}

function pickVersion({ id, version }) {
  return { id, version };
}

function buildUserFields() {
  return {
    email: createUniqueEmail(),
    displayName: 'Noor Haddad',
    role: 'employee',
    isAdmin: false,
    active: true,
  };
}

function buildTaskEdit(scenario) {
  const { id, version } = scenario.task;
  return {
    id,
    body: { ...buildTaskFields(scenario), version, checkInRadiusM: 200, serviceDurationMinutes: 45 },
  };
}

/**
 * A valid request for every route, grouped by who may send it. Each function takes the result of
 * createScenario, and returns the request's `id`, `query`, `body` and `file`.
 */
export const ROUTE_EXAMPLES = {
  public: {
    'GET /health': () => ({}),
    'POST /auth/code': () => ({ body: { email: createUniqueEmail() } }),
    'POST /auth/verify': () => ({ body: { email: createUniqueEmail(), code: '123456' } }),
  },
  session: {
    'POST /auth/sign-out': () => ({ body: { at: new Date().toISOString() } }),
  },
  member: {
    'GET /me': () => ({}),
    'PUT /me/push-token': () => ({ body: { token: randomUUID(), platform: 'ios' } }),
    'GET /tasks/:id': ({ task }) => ({ id: task.id }),
    'POST /tasks/:id/status': (scenario) => ({
      id: scenario.task.id,
      body: buildAction(scenario, { version: scenario.task.version, status: 'accepted' }),
    }),
    'POST /tasks/:id/comments': (scenario) => ({
      id: scenario.task.id,
      body: buildAction(scenario, { failedVisitReason: 'no_access' }),
    }),
    'PUT /tasks/:id/form-response': ({ task, template, unattachedPhoto }) => ({
      id: task.id,
      body: buildBody({
        templateVersionId: template.versionId,
        values: { temperature: 38, notes: 'Done', photos: [unattachedPhoto.id], signature: TEST_SIGNATURE },
      }),
    }),
    'POST /media': ({ task }) => ({
      body: buildBody({
        kind: 'photo',
        mime: 'image/jpeg',
        sizeBytes: 10,
        fileName: 'a.jpg',
        taskId: task.id,
      }),
    }),
    'PUT /media/:id/content': ({ reservation }) => ({ id: reservation.id, file: 'Invoice' }),
    'GET /media/:id/content': ({ photo }) => ({ id: photo.id }),
    'GET /media/:id/thumbnail': ({ photo }) => ({ id: photo.id }),
    'GET /threads': () => ({}),
    'GET /threads/:id/messages': ({ employee }) => ({
      id: employee.id,
      query: { afterSequenceNumber: 0, beforeSequenceNumber: 9, limit: 10 },
    }),
  },
  employee: {
    'GET /me/tasks': () => ({}),
    'PUT /me/shift': () => ({ body: buildBody({ shiftOn: false, at: new Date().toISOString() }) }),
    'POST /fixes': () => ({ body: { fixes: [buildFix()] } }),
    'POST /tasks/:id/check-ins': (scenario) => ({
      id: scenario.acceptedTask.id,
      body: buildAction(scenario, { version: scenario.acceptedTask.version, accuracyM: 10 }),
    }),
  },
  dispatcher: {
    'GET /users': () => ({}),
    'GET /tasks': ({ employee, site, series }) => ({
      query: {
        ...DATE_RANGE,
        assigneeId: employee.id,
        siteId: site.id,
        seriesId: series.id,
        status: 'assigned',
        search: 'cooler',
        sortBy: 'assignee',
        cursor: '',
        limit: 10,
      },
    }),
    'GET /task-counts': () => ({}),
    'GET /map-tasks': ({ task }) => ({ query: { date: PLAN_DATE, taskIds: task.id } }),
    'POST /tasks': (scenario) => ({ body: buildTaskFields(scenario) }),
    'PATCH /tasks/:id': buildTaskEdit,
    'POST /tasks/:id/replacement': buildTaskEdit,
    'GET /tasks/:id/track': ({ acceptedTask }) => ({ id: acceptedTask.id }),
    'GET /tasks/:id/proof.pdf': ({ task }) => ({ id: task.id }),
    'GET /check-ins': () => ({ query: { state: 'pending' } }),
    'POST /check-ins/:id/review': ({ checkIn }) => ({
      id: checkIn.id,
      body: buildBody({ state: 'rejected', text: 'Wrong site' }),
    }),
    'GET /assignee-suggestions': () => ({ query: TEST_SITE }),
    'GET /geocode': () => ({ query: { query: '12 Harbor Lane' } }),
    'GET /templates': () => ({}),
    'GET /reports/summary': () => ({ query: DATE_RANGE }),
    'GET /reports/summary.csv': () => ({ query: DATE_RANGE }),
    'GET /reports/tasks.csv': () => ({ query: { ...DATE_RANGE, decimalSeparator: 'comma' } }),
    'POST /bulk-actions/assign': ({ task, otherEmployee }) => ({
      body: buildBody({ tasks: [pickVersion(task)], assigneeId: otherEmployee.id }),
    }),
    'POST /bulk-actions/reschedule': ({ task }) => ({
      body: buildBody({ tasks: [pickVersion(task)], date: PLAN_DATE, startTime: '11:00' }),
    }),
    'POST /bulk-actions/cancel': ({ task }) => ({
      body: buildBody({ tasks: [pickVersion(task)], text: 'Closed today' }),
    }),
    'POST /bulk-actions/transfer': ({ employee, otherEmployee }) => ({
      body: buildBody({ previousAssigneeId: employee.id, assigneeId: otherEmployee.id, endDate: PLAN_DATE }),
    }),
    'GET /sites': () => ({ query: { search: 'Harbor', limit: 10 } }),
    'POST /sites': () => ({ body: buildBody(SITE_FIELDS) }),
    'GET /sites/:id': ({ site }) => ({ id: site.id }),
    'PATCH /sites/:id': ({ site }) => ({ id: site.id, body: buildBody(SITE_FIELDS) }),
    'DELETE /sites/:id': ({ site }) => ({ id: site.id }),
    'GET /series': () => ({}),
    'POST /series': (scenario) => {
      const { windowStart, windowEnd, ...fields } = buildTaskFields(scenario);
      return { body: { ...fields, ...SCHEDULE } };
    },
    'GET /series/:id': ({ series }) => ({ id: series.id }),
    'PATCH /series/:id': ({ series, visit, ...scenario }) => {
      const { windowStart, windowEnd, ...fields } = buildTaskFields(scenario);
      return {
        id: series.id,
        body: { ...fields, ...SCHEDULE, version: series.version, fromTask: pickVersion(visit) },
      };
    },
    'POST /series/:id/end': ({ series, visit }) => ({
      id: series.id,
      body: buildBody({ fromTask: pickVersion(visit), text: 'Contract ended' }),
    }),
    'POST /task-imports/preview': () => ({
      query: { dateOrder: 'day_first', encoding: 'utf-8', columns: 'title,address,date' },
      file: buildImportCsv(),
    }),
    'POST /task-imports/locations': () => ({ body: { addresses: ['12 Harbor Lane'] } }),
    'POST /task-imports/batches': (scenario) => {
      const { clientId, templateId, siteId, ...task } = buildTaskFields(scenario);
      return { body: { rows: [{ importKey: randomBytes(32).toString('hex'), task }] } };
    },
    'POST /day-plans/preview': ({ employee }) => ({
      body: {
        date: PLAN_DATE,
        employeeIds: [employee.id],
        workStartTime: '08:00',
        maxTasksPerEmployee: 5,
        startPoint: TEST_SITE,
      },
    }),
    'POST /day-plans': ({ employee, task }) => {
      const stops = [{ taskId: task.id, version: task.version, plannedArrival: getPlanTime('09:00') }];
      return { body: buildBody({ routes: [{ userId: employee.id, stops }] }) };
    },
  },
  admin: {
    'POST /users': () => ({ body: buildUserFields() }),
    'PATCH /users/:id': ({ invitedUser }) => ({ id: invitedUser.id, body: buildUserFields() }),
    'POST /users/:id/invitation': ({ invitedUser }) => ({ id: invitedUser.id }),
    'POST /templates': () => ({ body: TEMPLATE_CONTENT }),
    'PUT /templates/:id': ({ template }) => ({ id: template.id, body: TEMPLATE_CONTENT }),
    'DELETE /templates/:id': ({ template }) => ({ id: template.id }),
  },
};

/** A valid frame of the scenario's employee, for every type that follows `auth`. */
export const FRAME_EXAMPLES = {
  message: ({ employee, unattachedPhoto }) =>
    buildBody({ type: 'message', threadId: employee.id, text: 'On my way', mediaId: unattachedPhoto.id }),
  read: ({ employee }) => ({ type: 'read', threadId: employee.id, sequenceNumber: 1 }),
  ping: () => ({ type: 'ping' }),
};
