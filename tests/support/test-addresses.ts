import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { requireSuccess } from './api-client';

export async function fetchGeocodeResults(user, query: string) {
  const { results } = await requireSuccess(user.api.get(`/geocode?${new URLSearchParams({ query })}`));
  return results;
}

/** Encodes a protocol buffer from `[fieldNumber, type, value]` entries. */
function encodeMessage(fields) {
  const pbf = new Pbf();
  for (const [fieldNumber, type, value] of fields) pbf[`write${type}`](fieldNumber, value);
  return Buffer.from(pbf.finish());
}

function encodeDeltas(ids: number[]) {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

/** An .osm.pbf file of one block. Field numbers are those of osmformat.proto and fileformat.proto. */
export function encodeOsmFile({ nodes = [], ways = [], relations = [] }) {
  const strings = [''];
  const addString = (text) => strings.push(text) - 1;
  const encodeTags = (tags = {}) => [
    [2, 'PackedVarint', Object.keys(tags).map(addString)],
    [3, 'PackedVarint', Object.values(tags).map(addString)],
  ];
  const encodeNode = ({ id, lat, lng, tags }) =>
    encodeMessage([
      [1, 'SVarintField', id],
      ...encodeTags(tags),
      [8, 'SVarintField', Math.round(lat * 1e7)],
      [9, 'SVarintField', Math.round(lng * 1e7)],
    ]);
  const encodeWay = ({ id, nodeIds, tags }) =>
    encodeMessage([[1, 'VarintField', id], ...encodeTags(tags), [8, 'PackedSVarint', encodeDeltas(nodeIds)]]);
  const encodeRelation = ({ id, outerWayId, tags }) =>
    encodeMessage([
      [1, 'VarintField', id],
      ...encodeTags(tags),
      [8, 'PackedVarint', [addString('outer')]],
      [9, 'PackedSVarint', [outerWayId]],
      [10, 'PackedVarint', [1]],
    ]);

  const group = encodeMessage([
    ...nodes.map((node) => [1, 'BytesField', encodeNode(node)]),
    ...ways.map((way) => [3, 'BytesField', encodeWay(way)]),
    ...relations.map((relation) => [4, 'BytesField', encodeRelation(relation)]),
  ]);
  const stringTable = encodeMessage(strings.map((text) => [1, 'StringField', text]));
  const block = encodeMessage([
    [1, 'BytesField', stringTable],
    [2, 'BytesField', group],
  ]);
  const blob = encodeMessage([[3, 'BytesField', deflateSync(block)]]);
  const header = encodeMessage([
    [1, 'StringField', 'OSMData'],
    [3, 'VarintField', blob.length],
  ]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}
