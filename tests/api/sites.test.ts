import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { fetchGeocodeResults } from '../support/test-addresses';
import { createTestCompany } from '../support/test-company';
import { createTestSite, postSite } from '../support/test-sites';
import { buildTaskRequest, createTestTask } from '../support/test-tasks';

function fetchSites(user, query = {}) {
  return requireSuccess(user.api.get(`/sites?${new URLSearchParams(query)}`));
}

async function fetchSiteNames(user, query = {}) {
  return (await fetchSites(user, query)).sites.map((site) => site.clientName);
}

function patchSite(user, site, fields) {
  return user.api.patch(`/sites/${site.id}`, { clientId: randomUUID(), ...fields });
}

test('lists sites by client name', async ({ team }) => {
  for (const clientName of ['Zenith', 'apex', 'Élan']) await createTestSite(team.dispatcher, { clientName });
  expect(await fetchSiteNames(team.admin)).toEqual(['apex', 'Élan', 'Zenith']);
});

test.for(['cafe muller', 'harbor CAFÉ', '555-0142'])('finds a site by "%s"', async (search, { team }) => {
  await createTestSite(team.dispatcher);
  await createTestSite(team.dispatcher, { clientName: 'Zenith', clientPhone: null });
  expect(await fetchSiteNames(team.dispatcher, { search })).toEqual(['Café Müller']);
});

test('reads % in a search as text', async ({ team }) => {
  await createTestSite(team.dispatcher);
  expect(await fetchSiteNames(team.dispatcher, { search: '%' })).toEqual([]);
});

test('counts the matches beyond the limit', async ({ team }) => {
  await createTestSite(team.dispatcher);
  await createTestSite(team.dispatcher);
  expect(await fetchSites(team.dispatcher, { limit: 1 })).toMatchObject({ sites: [{}], matchCount: 2 });
});

test('saves one site for a repeated clientId', async ({ team }) => {
  const clientId = randomUUID();
  await createTestSite(team.dispatcher, { clientId });
  await createTestSite(team.dispatcher, { clientId });
  expect(await fetchSiteNames(team.dispatcher)).toHaveLength(1);
});

test('refuses a blank clientName', async ({ team }) => {
  expect(await postSite(team.dispatcher, { clientName: ' ' })).toMatchObject(
    buildErrorResponse(400, 'validation_failed'),
  );
});

test('hides sites from employees', async ({ team }) => {
  expect(await team.employee.api.get('/sites')).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
});

test('edits only the fields that are sent', async ({ team }) => {
  const site = await createTestSite(team.dispatcher);
  await patchSite(team.admin, site, { accessNotes: 'Ring twice' });
  expect((await team.dispatcher.api.get(`/sites/${site.id}`)).body.site).toEqual({
    ...site,
    accessNotes: 'Ring twice',
  });
});

test('gives the geocoder the corrected pin of a site', async ({ team }) => {
  const site = await createTestSite(team.dispatcher);
  await patchSite(team.dispatcher, site, { lat: 38.95 });
  const [result] = await fetchGeocodeResults(team.dispatcher, site.address);
  expect(result).toMatchObject({ matchLevel: 'site', lat: 38.95, isHighConfidence: true });
});

test('omits an archived site from the list', async ({ team }) => {
  const site = await createTestSite(team.dispatcher);
  await team.dispatcher.api.delete(`/sites/${site.id}`);
  expect(await fetchSiteNames(team.dispatcher)).toEqual([]);
});

test('counts only the completed visits of a site', async ({ team }) => {
  const site = await createTestSite(team.dispatcher);
  const task = await createTestTask(team, { status: 'completed', siteId: site.id });
  await createTestTask(team, { siteId: site.id });
  await createTestTask(team, { status: 'completed' });
  expect((await fetchSites(team.dispatcher)).sites).toMatchObject([
    { completedVisitCount: 1, lastCompletedAt: task.completedAt },
  ]);
});

test("returns 404 for an edit of another company's site", async ({ server, team }) => {
  const site = await createTestSite((await createTestCompany(server)).dispatcher);
  expect(await patchSite(team.dispatcher, site, { accessNotes: '' })).toMatchObject(
    buildErrorResponse(404, 'not_found'),
  );
});

test("refuses a task at another company's site", async ({ server, team }) => {
  const site = await createTestSite((await createTestCompany(server)).dispatcher);
  const response = await team.dispatcher.api.post('/tasks', buildTaskRequest({ siteId: site.id }));
  expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
});
