import { importAddresses } from '@waypost/backend/modules/geocoding/import/address-import.service';
import { calculateDistanceM, offsetPoint } from '@waypost/domain/geo';
import { describe, expect } from 'vitest';
import { test as apiTest } from '../support/api-test';
import { fetchGeocodeResults } from '../support/test-addresses';
import { createTestCompany } from '../support/test-company';
import { createTestTask, patchTask, postStatus } from '../support/test-tasks';

const WASHINGTON = { city: 'Washington', region: 'DC', postcode: '20005', lat: 38.9, lng: -77.03 };
const VADUZ = { city: 'Vaduz', postcode: '9490', lat: 47.14, lng: 9.52 };
const TRIESENBERG = { city: 'Triesenberg', lat: 47.11, lng: 9.54 };

function buildAddress(number, street, locality, northM = 0, eastM = 0) {
  return { ...locality, ...offsetPoint(locality, northM, eastM), origin: 'test', number, street };
}

const ADDRESSES = {
  shepherd: buildAddress('900', 'Shepherd Street Northwest', WASHINGTON),
  shepherdNeighbor: buildAddress('920', 'Shepherd Street Northwest', WASHINGTON, 0, 100),
  shepherdEnd: buildAddress('1300', 'Shepherd Street Northwest', WASHINGTON, 0, 800),
  eStreetNorthwest: buildAddress('100', 'E Street Northwest', WASHINGTON, 1000),
  eStreetSoutheast: buildAddress('100', 'E Street Southeast', WASHINGTON, -1000),
  fourteenth: buildAddress('14', '14th Street Northeast', WASHINGTON, 2000),
  macArthur: buildAddress('4900', 'MacArthur Boulevard', WASHINGTON, 3000),
  staedtle: buildAddress('5', 'Städtle', VADUZ),
  landstrasse: buildAddress('30', 'Landstrasse', VADUZ, 500),
  landstrasseAnnex: buildAddress('30b', 'Landstrasse', VADUZ, 540),
  otherLandstrasse: buildAddress('30', 'Landstrasse', TRIESENBERG),
  bergstrasse: buildAddress('7', 'Bergstrasse', TRIESENBERG, 500),
  tverskaya: buildAddress('7', 'Тверская улица', { city: 'Москва', lat: 55.76, lng: 37.61 }),
  tverskayaAnnex: buildAddress('7 к2', 'Тверская улица', { city: 'Москва', lat: 55.76, lng: 37.61 }, 300),
  isiklar: buildAddress('12', 'Işıklar Caddesi', { city: 'İzmir', lat: 38.42, lng: 27.14 }),
  eglise: buildAddress('3 bis', "Rue de l'Église", { city: 'Lyon', lat: 45.76, lng: 4.83 }),
  downing: buildAddress('10', 'Downing Street', {
    city: 'London',
    postcode: 'SW1A 2AA',
    lat: 51.5,
    lng: -0.13,
  }),
};

const test = apiTest.extend('importSummary', { scope: 'file', auto: true }, ({ sharedServer }) =>
  importAddresses(sharedServer.pool, Object.values(ADDRESSES)),
);

async function fetchBestResult({ dispatcher }, query) {
  const [best] = await fetchGeocodeResults(dispatcher, query);
  return best;
}

function matchPoint({ lat, lng }) {
  return { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) };
}

describe('imported addresses', () => {
  test.for([
    ['900 Shepherd Street Northwest, Washington, DC 20005', 'shepherd'],
    ['900 SHEPHERD ST. N.W. WASHINGTON D.C. 20005-1234', 'shepherd'],
    ['Shepherd St NW 900', 'shepherd'],
    ['900 Shepehrd St NW', 'shepherd'],
    ['900 Shepherd Stret NW', 'shepherd'],
    ['900 Shepherd St NW Apt 920', 'shepherd'],
    ['Suite 4B, 900 Shepherd St NW', 'shepherd'],
    ['900 Shepherd St NW #12, 2nd floor', 'shepherd'],
    ['Corner Grocery, 900 Shepherd St NW, Washington', 'shepherd'],
    ['100 E St SE', 'eStreetSoutheast'],
    ['14 Fourteenth St NE', 'fourteenth'],
    ['4900 Mac Arthur Blvd', 'macArthur'],
    ['Stadtle 5', 'staedtle'],
    ['Staedtle 5, 9490 Vaduz', 'staedtle'],
    ['Städtle 5, FL-9490 Vaduz', 'staedtle'],
    ['Landstraße 30, Vaduz', 'landstrasse'],
    ['Landstrase 30 Vaduz', 'landstrasse'],
    ['Landstr. 30 B, Vaduz', 'landstrasseAnnex'],
    ['Landstrasse 30, 9497 Triesenberg', 'otherLandstrasse'],
    ['г. Москва, ул. Тверская, д. 7, кв. 15', 'tverskaya'],
    ['ТВРЕСКАЯ УЛ 7', 'tverskaya'],
    ['Тверская 7, корп. 2', 'tverskayaAnnex'],
    ['Тверская 7к2', 'tverskayaAnnex'],
    ['Işıklar Cd. No:12 K:2 D:3', 'isiklar'],
    ['ISIKLAR CAD. NO: 12, IZMIR', 'isiklar'],
    ['3bis rue de l’eglise, Lyon', 'eglise'],
    ['10 Downing St, London SW1A2AA', 'downing'],
  ])('finds "%s" with high confidence', async ([query, addressName], { team }) => {
    expect(await fetchBestResult(team, query)).toMatchObject({
      ...matchPoint(ADDRESSES[addressName]),
      matchLevel: 'address',
      isHighConfidence: true,
    });
  });

  test.for([
    ['an unfinished street name', '900 Shep'],
    ['a missing quadrant', '100 E St'],
    ['another quadrant', '900 Shepherd St SE'],
    ['another city', '900 Shepherd St NW, Richmond'],
    ['another state', '900 Shepherd St NW, Washington, NC'],
    ['another postcode', '900 Shepherd St NW, 23220'],
    ['an address that two towns have', 'Landstrasse 30'],
    ['a street that two towns have', 'Landstrasse 30b'],
    ['a town whose name only begins the same', 'Bergstrasse 7, Triesen'],
    ['a direction that could be a number suffix', '910 S Shepherd St'],
    ['a number between distant neighbours', '1100 Shepherd St NW'],
  ])('has no high confidence in %s', async ([, query], { team }) => {
    expect(await fetchBestResult(team, query)).toMatchObject({ isHighConfidence: false });
  });

  test('completes a street name as it is typed', async ({ team }) => {
    const { label } = await fetchBestResult(team, '900 sh');
    expect(label).toBe('900 Shepherd Street Northwest, Washington, DC 20005');
  });

  test('lists each address that an ambiguous query can mean', async ({ team }) => {
    const results = await fetchGeocodeResults(team.dispatcher, '100 E St');
    expect(results.map(({ label }) => label).sort()).toEqual([
      '100 E Street Northwest, Washington, DC 20005',
      '100 E Street Southeast, Washington, DC 20005',
    ]);
  });

  test('interpolates a missing number between its neighbours', async ({ team }) => {
    const result = await fetchBestResult(team, '904 Shepherd St NW');
    expect(result).toMatchObject({ matchLevel: 'interpolated', isHighConfidence: true });
    expect(calculateDistanceM(result, ADDRESSES.shepherd)).toBeCloseTo(20, 0);
  });

  test.for(['Shepherd St NW', '5000 Shepherd St NW'])(
    'finds only the street for "%s"',
    async (query, { team }) => {
      expect(await fetchBestResult(team, query)).toMatchObject({
        matchLevel: 'street',
        isHighConfidence: false,
      });
    },
  );

  test.for(['12 Unknown Road', '%', '😀', '鑫'.repeat(500)])(
    'finds nothing for unknown text %#',
    async (query, { team }) => {
      expect(await fetchGeocodeResults(team.dispatcher, query)).toEqual([]);
    },
  );
});

describe('coordinates', () => {
  test.for([
    '38.5, -77.25',
    '(38.5 -77.25)',
    '38,5; -77,25',
    '38.5° N, 77.25° W',
    `38°30'00"N 77°15'00"W`,
    '77.25W 38.5N',
  ])('reads %s', async (query, { team }) => {
    expect(await fetchBestResult(team, query)).toMatchObject({
      lat: 38.5,
      lng: -77.25,
      matchLevel: 'coordinates',
      isHighConfidence: true,
    });
  });

  test('reads a map link without high confidence', async ({ team }) => {
    const result = await fetchBestResult(team, 'https://maps.example.com/@38.5,-77.25,15z');
    expect(result).toMatchObject({ lat: 38.5, lng: -77.25, isHighConfidence: false });
  });

  test('ignores a latitude beyond 90', async ({ team }) => {
    expect(await fetchGeocodeResults(team.dispatcher, '95.5, 20.25')).toEqual([]);
  });
});

describe("the company's earlier addresses", () => {
  const MILL = { address: 'Old Mill, north gate', lat: 38.95, lng: -77.1 };

  test('finds a manually pinned address in another spelling', async ({ team }) => {
    await createTestTask(team, MILL);
    expect(await fetchBestResult(team, 'OLD MILL N GATE')).toEqual({
      ...matchPoint(MILL),
      label: MILL.address,
      matchLevel: 'site',
      isHighConfidence: true,
    });
  });

  test('lists an imported address once when it was saved in another spelling', async ({ team }) => {
    const address = '900 Shepherd St NW, Washington, DC 20005';
    await createTestTask(team, { address, lat: WASHINGTON.lat, lng: WASHINGTON.lng });
    expect(await fetchGeocodeResults(team.dispatcher, address)).toMatchObject([{ label: address }]);
  });

  test('suggests one as it is typed, without high confidence', async ({ team }) => {
    await createTestTask(team, MILL);
    expect(await fetchBestResult(team, 'old mi')).toMatchObject({
      label: MILL.address,
      isHighConfidence: false,
    });
  });

  test('prefers the saved pin to the imported position', async ({ team }) => {
    const pin = offsetPoint(ADDRESSES.shepherd, 60, 0);
    await createTestTask(team, { address: '900 Shepherd Street NW, Washington', ...pin });
    expect(await fetchBestResult(team, '900 Shepehrd St NW')).toMatchObject({
      ...pin,
      isHighConfidence: true,
    });
  });

  test('has no high confidence when a similar address was pinned far from the imported position', async ({
    team,
  }) => {
    const pin = offsetPoint(ADDRESSES.shepherd, 600, 0);
    await createTestTask(team, { address: '900 Shepherd St NW, warehouse', ...pin });
    expect(await fetchBestResult(team, '900 Shepherd St NW')).toMatchObject({
      ...pin,
      isHighConfidence: false,
    });
  });

  test('does not take a longer house number for the typed one', async ({ team }) => {
    await createTestTask(team, { address: 'Städtle 52', ...offsetPoint(VADUZ, 100, 0) });
    expect(await fetchBestResult(team, 'Städtle 5')).toMatchObject(matchPoint(ADDRESSES.staedtle));
  });

  test('has no high confidence in an earlier pin on a whole street', async ({ team }) => {
    await createTestTask(team, { address: 'Shepherd St NW' });
    expect(await fetchBestResult(team, 'Shepherd St NW')).toMatchObject({
      matchLevel: 'site',
      isHighConfidence: false,
    });
  });

  test('returns the corrected pin after an edit', async ({ team }) => {
    await patchTask(team.dispatcher, await createTestTask(team, MILL), { lat: 38.96, lng: -77.11 });
    expect(await fetchBestResult(team, MILL.address)).toMatchObject({ lat: 38.96, lng: -77.11 });
  });

  test('keeps the latest pin when an older task changes status', async ({ team }) => {
    const olderTask = await createTestTask(team, MILL);
    await createTestTask(team, { ...MILL, lat: 38.96 });
    await postStatus(team.employee, olderTask, 'accepted');
    expect(await fetchBestResult(team, MILL.address)).toMatchObject({ lat: 38.96 });
  });

  test('hides them from other companies', async ({ server, team }) => {
    await createTestTask(await createTestCompany(server), MILL);
    expect(await fetchGeocodeResults(team.dispatcher, MILL.address)).toEqual([]);
  });
});

describe("the company's area", () => {
  test.for(['landstrasse', 'otherLandstrasse'])(
    'ranks the nearer of two equal addresses first: %s',
    async (addressName, { team }) => {
      await createTestTask(team, { address: 'Depot', ...offsetPoint(ADDRESSES[addressName], 300, 0) });
      expect(await fetchBestResult(team, 'Landstrasse 30')).toMatchObject(matchPoint(ADDRESSES[addressName]));
    },
  );

  test('has no high confidence in a distant address unless its town is named', async ({ team }) => {
    await createTestTask(team, { address: 'Depot', lat: WASHINGTON.lat, lng: WASHINGTON.lng });
    expect(await fetchBestResult(team, 'Städtle 5')).toMatchObject({ isHighConfidence: false });
    expect(await fetchBestResult(team, 'Städtle 5, Vaduz')).toMatchObject({ isHighConfidence: true });
  });
});

test('returns 403 to an employee', async ({ team }) => {
  expect(await team.employee.api.get('/geocode?query=Vaduz')).toMatchObject({ status: 403 });
});
