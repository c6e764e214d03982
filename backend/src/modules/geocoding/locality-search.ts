import type { Database } from '../../database/database';
import { removeRegionNames } from './area-matching';
import { type Candidate, PENALTIES } from './candidate';
import type { CompanyArea } from './company-area';
import { getCountryName } from './countries';
import { findLocalities, type Locality } from './localities.queries';
import { listTypoCorrections } from './text/search-terms';
import { buildKey, hasDigit, type Token } from './text/tokens';

const MAX_NAME_TOKEN_COUNT = 5;
const MIN_PREFIX_LENGTH = 3;
const MAX_REGION_CODE_LENGTH = 3;
const OWN_COUNTRY_WEIGHT = 3;

/** A key that the query can hold, and the tokens that follow it. */
interface NameOption {
  key: string;
  penalty: number;
  trailingTokens: Token[];
}

/** Equal for "St. Gallen" and "Sankt Gallen", and for "New York" and "New York City". */
export function buildLocalityKey(tokens: Token[]): string {
  return buildKey(tokens, ' ')
    .replace(/^(?:street|saint|sankt) /, 'st')
    .replace(/ city$/, '')
    .replaceAll(' ', '');
}

function listExactOptions(tokens: Token[], startIndex: number): NameOption[] {
  const rest = tokens.slice(startIndex);
  const hasLeadingWord = tokens.slice(0, startIndex).some((token) => !hasDigit(token.text));
  const leadingPenalty = hasLeadingWord ? PENALTIES.unknownStreet : PENALTIES.unexplainedWord;
  return rest.slice(0, MAX_NAME_TOKEN_COUNT).flatMap((_, index) => {
    const nameTokens = rest.slice(0, index + 1);
    // After other words, "IL" or "SE" is a code and not the village of that name.
    if (
      startIndex > 0 &&
      nameTokens.every(({ text, isGeneric }) => isGeneric || text.length < MIN_PREFIX_LENGTH)
    )
      return [];
    return {
      key: buildLocalityKey(nameTokens),
      penalty: startIndex > 0 ? leadingPenalty : 0,
      trailingTokens: rest.slice(index + 1),
    };
  });
}

function listTypoOptions(tokens: Token[]): NameOption[] {
  const firstPart = tokens.filter((token) => token.partIndex === 0);
  const trailingTokens = tokens.slice(firstPart.length);
  return listTypoCorrections(buildLocalityKey(firstPart)).map((key) => ({
    key,
    penalty: PENALTIES.typo,
    trailingTokens,
  }));
}

/** GeoNames has no postcodes, and numbers the regions of most countries, so such codes cannot be checked. */
function isUnverifiableCode({ text, isGeneric }: Token): boolean {
  return hasDigit(text) || (text.length <= MAX_REGION_CODE_LENGTH && !isGeneric);
}

/** Infinity when the words after the name do not describe the locality. */
function calculatePenalty({ penalty, trailingTokens }: NameOption, locality: Locality): number {
  const unexplainedTokens = removeRegionNames(trailingTokens, locality);
  if (!unexplainedTokens.every(isUnverifiableCode)) return Infinity;
  return penalty + (unexplainedTokens.some(({ text }) => !hasDigit(text)) ? PENALTIES.unverifiedCode : 0);
}

function buildCandidate(locality: Locality, textPenalty: number, { countryCodes }: CompanyArea): Candidate {
  const { name, regionName, countryCode, neighborCount, lat, lng } = locality;
  return {
    lat,
    lng,
    label: [...new Set([name, regionName, getCountryName(countryCode)])].filter(Boolean).join(', '),
    matchLevel: 'locality',
    prominence: neighborCount * (countryCodes.includes(countryCode) ? OWN_COUNTRY_WEIGHT : 1),
    streetKey: '',
    city: name,
    textPenalty,
    numberPenalty: 0,
    isAreaConfirmed: true,
    isReliable: false,
  };
}

/** Finds the towns that the query names, alone or after a street. */
export async function searchLocalities(
  database: Database,
  tokens: Token[],
  area: CompanyArea,
): Promise<Candidate[]> {
  const options = [
    ...tokens.flatMap((_, index) => listExactOptions(tokens, index)),
    ...listTypoOptions(tokens),
  ];
  const queryKey = buildLocalityKey(tokens);
  const prefix = queryKey.length >= MIN_PREFIX_LENGTH ? queryKey : null;
  const localities = await findLocalities(
    database,
    { keys: options.map(({ key }) => key), prefix },
    area.center,
  );
  return localities.flatMap((locality) => {
    const penalty = Math.min(
      locality.nameKey.startsWith(queryKey) ? PENALTIES.prefix : Infinity,
      ...options
        .filter(({ key }) => key === locality.nameKey)
        .map((option) => calculatePenalty(option, locality)),
    );
    return penalty === Infinity ? [] : buildCandidate(locality, penalty, area);
  });
}
