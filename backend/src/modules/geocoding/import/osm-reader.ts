import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import type { Point } from '@waypost/domain/geo';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { AddressRecord } from './address-record';

// Ways and relations have no position of their own. Each batch of them costs another pass over the file.
const BUILDING_BATCH_SIZE = 200_000;
const ADDRESS_TAGS = [
  'housenumber',
  'street',
  'place',
  'city',
  'suburb',
  'state',
  'province',
  'postcode',
].map((name) => `addr:${name}`);

type OsmElement = { id: number; tags?: Record<string, string> } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

interface Building {
  record: AddressRecord;
  cornerNodeIds: number[];
  /** Set for a relation, whose corners are those of this way. */
  outlineWayId?: number;
}

async function* readBlocks(filePath: string): AsyncGenerator<OsmElement[]> {
  const withTags = { node: ADDRESS_TAGS, way: ADDRESS_TAGS, relation: ADDRESS_TAGS };
  const parser = new OSMTransform({ withTags }, { readableHighWaterMark: 1 });
  try {
    // The parser throws from write(), which pipeline catches only when its source is an iterator.
    yield* pipeline(createReadStream(filePath).iterator(), parser, () => undefined);
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as a complete .osm.pbf file: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

function readAddressTags({ type, id, tags }: OsmElement): AddressRecord | null {
  if (!tags?.['addr:housenumber']) return null;
  return {
    origin: `${type} ${id}`,
    number: tags['addr:housenumber'],
    street: tags['addr:street'] ?? tags['addr:place'] ?? '',
    city: tags['addr:city'],
    district: tags['addr:suburb'],
    region: tags['addr:state'] ?? tags['addr:province'],
    postcode: tags['addr:postcode'],
  };
}

/** Two opposite corners of an outline; their midpoint approximates its centre. */
function selectCorners(nodeIds: number[]): number[] {
  return nodeIds.filter((_, index) => index === 0 || index === Math.floor(nodeIds.length / 2));
}

async function readWayCorners(filePath: string, wayIds: Set<number>): Promise<Map<number, number[]>> {
  const cornersByWayId = new Map<number, number[]>();
  if (wayIds.size === 0) return cornersByWayId;
  for await (const block of readBlocks(filePath)) {
    for (const element of block) {
      if (element.type === 'way' && wayIds.has(element.id))
        cornersByWayId.set(element.id, selectCorners(element.refs));
    }
  }
  return cornersByWayId;
}

async function readNodePoints(filePath: string, nodeIds: Set<number>): Promise<Map<number, Point>> {
  const pointsByNodeId = new Map<number, Point>();
  for await (const block of readBlocks(filePath)) {
    for (const element of block) {
      if (element.type === 'node' && nodeIds.has(element.id)) {
        pointsByNodeId.set(element.id, { lat: element.lat, lng: element.lon });
      }
    }
    if (pointsByNodeId.size === nodeIds.size) break;
  }
  return pointsByNodeId;
}

async function* locateBuildings(filePath: string, buildings: Building[]): AsyncGenerator<AddressRecord> {
  const cornersByWayId = await readWayCorners(
    filePath,
    new Set(buildings.flatMap(({ outlineWayId }) => outlineWayId ?? [])),
  );
  const getCorners = ({ cornerNodeIds, outlineWayId }: Building): number[] =>
    outlineWayId === undefined ? cornerNodeIds : (cornersByWayId.get(outlineWayId) ?? []);
  const pointsByNodeId = await readNodePoints(filePath, new Set(buildings.flatMap(getCorners)));
  for (const building of buildings) {
    // An extract lacks the nodes beyond its border.
    const [first, second = first] = getCorners(building).flatMap(
      (nodeId) => pointsByNodeId.get(nodeId) ?? [],
    );
    const center = first &&
      second && { lat: (first.lat + second.lat) / 2, lng: (first.lng + second.lng) / 2 };
    yield { ...building.record, ...center };
  }
}

/** Streams the nodes, ways and relations of an OpenStreetMap extract that have a house number. */
export async function* readOsmAddresses(filePath: string): AsyncGenerator<AddressRecord> {
  const buildings: Building[] = [];
  for await (const block of readBlocks(filePath)) {
    for (const element of block) {
      const record = readAddressTags(element);
      if (!record) continue;
      if (element.type === 'node') {
        yield { ...record, lat: element.lat, lng: element.lon };
      } else if (element.type === 'way') {
        buildings.push({ record, cornerNodeIds: selectCorners(element.refs) });
      } else {
        const outline = element.members.find(({ type, role }) => type === 'way' && role !== 'inner');
        buildings.push({ record, cornerNodeIds: [], outlineWayId: outline?.ref });
      }
    }
    if (buildings.length >= BUILDING_BATCH_SIZE) yield* locateBuildings(filePath, buildings.splice(0));
  }
  yield* locateBuildings(filePath, buildings);
}
