import { groupItems } from '@waypost/domain/collections';
import type { Point } from '@waypost/domain/geo';
import type { Database } from '../../database/database';
import { type Candidate, PENALTIES } from './candidate';
import { isNumberWrittenFirst } from './countries';
import { locateHouseNumber, type NumberLocation } from './number-location';
import { type Interpretation, interpretQuery } from './query-interpretation';
import {
  type AddressPoint,
  findAddressPoints,
  findStreetSegments,
  type StreetSegment,
} from './streets.queries';
import type { Token } from './text/tokens';

const NUMBER_PENALTIES = {
  address: 0,
  interpolated: PENALTIES.interpolatedNumber,
  street: PENALTIES.unknownNumber,
};

function formatLabel(segment: StreetSegment, number = ''): string {
  const { name, postcode } = segment;
  const city = segment.city || segment.localityName;
  const parts = isNumberWrittenFirst(segment.countryCode)
    ? [`${number} ${name}`, city, `${segment.region || segment.regionCode} ${postcode}`]
    : [`${name} ${number}`, `${postcode} ${city}`];
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
}

function buildCandidate(interpretation: Interpretation, location?: NumberLocation): Candidate {
  const { segment, houseNumber } = interpretation;
  const { lat, lng } = location ?? segment;
  const matchLevel = location?.matchLevel ?? 'street';
  const numberByLevel = { address: location?.source.number, interpolated: houseNumber?.key, street: '' };
  return {
    lat,
    lng,
    label: formatLabel(segment, numberByLevel[matchLevel]),
    matchLevel,
    prominence: 0,
    streetKey: segment.nameKey,
    city: segment.city,
    textPenalty: interpretation.penalty,
    numberPenalty: houseNumber ? NUMBER_PENALTIES[matchLevel] : 0,
    isAreaConfirmed: interpretation.isAreaConfirmed,
    isReliable: interpretation.isReliable && location?.isPrecise === true,
  };
}

/** `street` holds the interpretations for the segments of one street, best first. */
function buildStreetCandidates(
  street: Interpretation[],
  pointsBySegmentId: Map<number, AddressPoint[]>,
): Candidate[] {
  const [best] = street;
  if (!best) return [];
  const { houseNumber } = best;
  if (!houseNumber) return [buildCandidate(best)];

  const numbered = street.filter((interpretation) => interpretation.houseNumber?.key === houseNumber.key);
  const points = numbered.flatMap(({ segment }) => pointsBySegmentId.get(segment.id) ?? []);
  const locations = locateHouseNumber(houseNumber, points);
  if (locations.length === 0) return [buildCandidate(best)];
  return numbered.flatMap((interpretation) =>
    locations
      .filter(({ source }) => source.segmentId === interpretation.segment.id)
      .map((location) => buildCandidate(interpretation, location)),
  );
}

/** Finds the imported addresses and streets that the query can mean. */
export async function searchStreets(
  database: Database,
  tokens: Token[],
  center: Point | null,
): Promise<Candidate[]> {
  const allInterpretations = interpretQuery(tokens, await findStreetSegments(database, tokens, center));
  const penaltyLimit = (allInterpretations[0]?.penalty ?? 0) + PENALTIES.unexplainedWord;
  const interpretations = allInterpretations.filter(({ penalty }) => penalty < penaltyLimit);

  const requests = interpretations.flatMap(({ segment, houseNumber }) =>
    houseNumber ? { ...houseNumber, segmentId: segment.id } : [],
  );
  const points = requests.length > 0 ? await findAddressPoints(database, requests) : [];
  const pointsBySegmentId = groupItems(points, (point) => point.segmentId);
  const streets = groupItems(interpretations, ({ segment }) =>
    [segment.nameKey, segment.city || segment.localityName].join().toLowerCase(),
  );
  return [...streets.values()].flatMap((street) => buildStreetCandidates(street, pointsBySegmentId));
}
