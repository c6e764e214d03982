import { importAddresses } from '@waypost/backend/modules/geocoding/import/address-import.service';
import { loadBundledLocalities } from '@waypost/backend/modules/geocoding/localities';
import { seedAddresses } from '@waypost/dev-server/seed/seed-addresses';
import { expect } from 'vitest';
import { test as apiTest } from '../support/api-test';
import { fetchGeocodeResults } from '../support/test-addresses';
import { createTestTask } from '../support/test-tasks';

const test = apiTest.extend('concurrentLoads', { scope: 'file', auto: true }, ({ sharedServer: server }) =>
  Promise.all([
    loadBundledLocalities(server.pool, server.logger),
    loadBundledLocalities(server.pool, server.logger),
  ]),
);

test('stores each locality once when two loads run together', async ({ server }) => {
  const { rowCount } = await server.pool.query("SELECT 1 FROM localities WHERE name = 'Vaduz'");
  expect(rowCount).toBe(1);
});

test.for([
  ['zuerich', 'Zürich, Zurich, Switzerland'],
  ['Chicgao', 'Chicago, Illinois, United States'],
  ['Triesenb', 'Triesenberg, Liechtenstein'],
  ['Paris', 'Paris, Île-de-France, France'],
  ['Paris, Texas', 'Paris, Texas, United States'],
  ['New York, NY', 'New York City, New York, United States'],
  ['100 Main St, Springfield, IL 62701', 'Springfield, Illinois, United States'],
])('finds the locality of "%s" without high confidence', async ([query, label], { team }) => {
  const [best] = await fetchGeocodeResults(team.dispatcher, query);
  expect(best).toMatchObject({ label, matchLevel: 'locality', isHighConfidence: false });
});

test("ranks a town in the company's area before a larger one", async ({ team }) => {
  await createTestTask(team, { address: 'Depot', lat: 33.6, lng: -95.5 });
  const [best] = await fetchGeocodeResults(team.dispatcher, 'Paris');
  expect(best.label).toBe('Paris, Texas, United States');
});

test('takes the city and country of an imported address from the nearest locality', async ({
  server,
  team,
}) => {
  await importAddresses(server.pool, [
    { origin: 'test', number: '5', street: 'Städtle', lat: 47.14, lng: 9.522 },
  ]);
  const [best] = await fetchGeocodeResults(team.dispatcher, 'Städtle 5, Vaduz, Liechtenstein');
  expect(best).toMatchObject({ label: 'Städtle 5, Vaduz', isHighConfidence: true });
});

test('finds an address of the development seed', async ({ server, team }) => {
  await seedAddresses(server.pool);
  const [best] = await fetchGeocodeResults(team.dispatcher, '1745 T St SE');
  expect(best).toMatchObject({
    label: '1745 T Street Southeast, Washington, DC 20020',
    isHighConfidence: true,
  });
});
