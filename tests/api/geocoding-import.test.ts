import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readAddressFile } from '@waypost/backend/modules/geocoding/import/address-file';
import { importAddresses } from '@waypost/backend/modules/geocoding/import/address-import.service';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { encodeOsmFile, fetchGeocodeResults } from '../support/test-addresses';

async function importFile(server, fileName, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'waypost-addresses-'));
  try {
    await writeFile(path.join(directory, fileName), content);
    return await importAddresses(server.pool, readAddressFile(path.join(directory, fileName)));
  } finally {
    await rm(directory, { recursive: true });
  }
}

function buildCsv(...rows) {
  return ['LON,LAT,NUMBER,STREET,UNIT,CITY', ...rows].join('\n');
}

describe('OpenAddresses CSV', () => {
  test('reads a file with a BOM, CRLF and reordered lower-case columns', async ({ server, team }) => {
    await importFile(server, 'a.csv', '\uFEFFstreet,number,lat,lon\r\nMühleweg,4,47.1,9.5\r\n\r\n');
    expect(await fetchGeocodeResults(team.dispatcher, 'Mühleweg 4')).toMatchObject([{ lat: 47.1, lng: 9.5 }]);
  });

  test('replaces the position of an address that is imported again', async ({ server, team }) => {
    await importFile(server, 'a.csv', buildCsv('9.5,47.1,1,Kirchweg,,Vaduz'));
    await importFile(server, 'a.csv', buildCsv('9.5,47.11,1,Kirchweg,,Vaduz'));
    expect(await fetchGeocodeResults(team.dispatcher, 'Kirchweg 1')).toMatchObject([{ lat: 47.11 }]);
  });

  test('adds no rows when an import is repeated', async ({ server }) => {
    const countRows = async () => {
      const { rows } = await server.pool.query(
        `SELECT (SELECT count(*) FROM address_points) AS points, (SELECT count(*) FROM street_terms) AS terms,
           (SELECT count(*) FROM street_segments) AS segments`,
      );
      return rows;
    };
    const content = buildCsv('9.5,47.1,1,Dohlenweg,,Vaduz');
    await importFile(server, 'a.csv', content);
    const expectedCounts = await countRows();
    await importFile(server, 'a.csv', content);
    expect(await countRows()).toEqual(expectedCounts);
  });

  test('stores the units of a building as one address', async ({ server }) => {
    const content = buildCsv('9.5,47.1,2,Feldweg,A,Vaduz', '9.5,47.1,2,Feldweg,B,Vaduz');
    expect(await importFile(server, 'a.csv', content)).toMatchObject({ readCount: 2, importedCount: 1 });
  });

  test.for([
    ['1703.0', '1703'],
    ['"1,705"', '1705'],
  ])('reads the house number %s as %s', async ([cell, number], { server, team }) => {
    await importFile(server, 'a.csv', buildCsv(`-77,38.9,${cell},Irving Street,,Washington`));
    const [best] = await fetchGeocodeResults(team.dispatcher, `${number} Irving St`);
    expect(best).toMatchObject({ label: `${number} Irving Street, Washington`, matchLevel: 'address' });
  });

  test.for(['9.5,,3,Talweg,,', '9.5,147.1,3,Talweg,,', '0,0,3,Talweg,,', '9.5,47.1,,Talweg,,'])(
    'skips the row %s and reports its line',
    async (row, { server }) => {
      const summary = await importFile(server, 'a.csv', buildCsv('9.5,47.1,1,Talweg,,', row));
      expect(summary).toMatchObject({
        importedCount: 1,
        skippedExamples: [expect.stringContaining('line 3')],
      });
    },
  );

  test('imports nothing from a file with a malformed row', async ({ server, team }) => {
    const content = buildCsv('9.5,47.1,1,Rietweg,,Vaduz', '9.5,47.1');
    await expect(importFile(server, 'a.csv', content)).rejects.toThrow('line 3');
    expect(await fetchGeocodeResults(team.dispatcher, 'Rietweg 1')).toEqual([]);
  });

  test.for([
    ['a missing column', 'LON,LAT,STREET\n9.5,47.1,Talweg', 'NUMBER'],
    ['no rows', buildCsv(), 'no address'],
    [
      'a Windows encoding',
      Buffer.from(buildCsv('9.5,47.1,5,Städtle,,'), 'latin1'),
      'Line 2 is not valid UTF-8',
    ],
  ])('rejects a file with %s', async ([, content, message], { server }) => {
    await expect(importFile(server, 'a.csv', content)).rejects.toThrow(message);
  });
});

describe('.osm.pbf', () => {
  const buildTags = (street) => ({ 'addr:housenumber': '8', 'addr:street': street });
  const OSM_FILE = encodeOsmFile({
    nodes: [
      { id: 1, lat: 47, lng: 9, tags: buildTags('Node Street') },
      { id: 2, lat: 47, lng: 9.002 },
      { id: 3, lat: 47.002, lng: 9.002 },
      { id: 4, lat: 47.002, lng: 9 },
    ],
    ways: [{ id: 1, nodeIds: [1, 2, 3, 4, 1], tags: buildTags('Outline Street') }],
    relations: [{ id: 1, outerWayId: 1, tags: buildTags('Relation Street') }],
  });

  test.for([
    ['8 Node Street', 47, 9],
    ['8 Outline Street', 47.001, 9.001],
    ['8 Relation Street', 47.001, 9.001],
  ])('locates %s', async ([query, lat, lng], { server, team }) => {
    await importFile(server, 'a.osm.pbf', OSM_FILE);
    expect(await fetchGeocodeResults(team.dispatcher, query)).toMatchObject([
      { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) },
    ]);
  });

  test.for([
    ['truncated', OSM_FILE.subarray(0, -10)],
    ['corrupt', Buffer.concat([OSM_FILE.subarray(0, -10), Buffer.alloc(10)])],
  ])('rejects a %s file', async ([, content], { server }) => {
    await expect(importFile(server, 'a.osm.pbf', content)).rejects.toThrow('as a complete .osm.pbf file');
  });
});

test('rejects a file of another type', async ({ server }) => {
  await expect(importFile(server, 'a.zip', '')).rejects.toThrow('file must be an unpacked');
});
