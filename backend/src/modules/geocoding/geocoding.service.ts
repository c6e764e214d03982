import type { GeocodeResult } from '@waypost/domain/geocoding';
import pMap from 'p-map';
import { type CompanyArea, findCompanyArea, type GeocodingScope } from './company-area';
import { isHighConfidence, isSameSite } from './confidence';
import { searchLocalities } from './locality-search';
import { rankCandidates } from './ranking';
import { mergeSavedAddresses } from './saved-address-search';
import { buildAddressKey } from './saved-addresses.queries';
import { searchStreets } from './street-search';
import { parseCoordinates } from './text/coordinates';
import { tokenizeText, tokenizeWithoutUnits } from './text/tokens';

const MAX_RESULT_COUNT = 6;
// Bounds the work per request. A longer text is a description, which only a saved address can match.
const MAX_TOKEN_COUNT = 24;
// Leaves half of the pool's 10 connections to other requests.
const BATCH_CONCURRENCY = 5;

async function searchPublicData(
  scope: GeocodingScope,
  area: CompanyArea,
  query: string,
): Promise<GeocodeResult[]> {
  const tokens = tokenizeWithoutUnits(query);
  if (tokens.length === 0 || tokens.length > MAX_TOKEN_COUNT) return [];
  const streets = await searchStreets(scope.database, tokens, area.center);
  const hasReliableStreet = streets.some((candidate) => candidate.isReliable);
  const localities = hasReliableStreet ? [] : await searchLocalities(scope.database, tokens, area);
  const candidates = rankCandidates([...streets, ...localities], area);
  return candidates.slice(0, MAX_RESULT_COUNT).map((candidate, index) => ({
    label: candidate.label,
    lat: candidate.lat,
    lng: candidate.lng,
    matchLevel: candidate.matchLevel,
    isHighConfidence: index === 0 && isHighConfidence(candidate, streets, area),
  }));
}

function removeDuplicates(results: GeocodeResult[]): GeocodeResult[] {
  return results.filter(
    (result, index) =>
      index ===
      results.findIndex(
        (other) =>
          isSameSite(other, result) && buildAddressKey(other.label) === buildAddressKey(result.label),
      ),
  );
}

async function searchAddress(
  scope: GeocodingScope,
  area: CompanyArea,
  query: string,
): Promise<GeocodeResult[]> {
  const coordinates = parseCoordinates(query);
  if (coordinates) return [coordinates];
  if (tokenizeText(query).length === 0) return [];
  const results = await mergeSavedAddresses(scope, query, await searchPublicData(scope, area, query));
  return removeDuplicates(results).slice(0, MAX_RESULT_COUNT);
}

/** Results for an address, a part of one, or coordinates, best first. Uses one connection at a time. */
export async function geocodeAddress(scope: GeocodingScope, query: string): Promise<GeocodeResult[]> {
  return searchAddress(scope, await findCompanyArea(scope), query);
}

/** The best result of geocodeAddress for each of `queries`, in the same order. Uses several connections. */
export async function geocodeAddresses(
  scope: GeocodingScope,
  queries: string[],
): Promise<(GeocodeResult | null)[]> {
  const area = await findCompanyArea(scope);
  return pMap(queries, async (query) => (await searchAddress(scope, area, query))[0] ?? null, {
    concurrency: BATCH_CONCURRENCY,
  });
}
