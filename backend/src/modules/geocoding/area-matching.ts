import { PENALTIES } from './candidate';
import { listCountryNames } from './countries';
import type { Locality } from './localities.queries';
import type { StreetSegment } from './streets.queries';
import { findNameMatches } from './text/name-matching';
import { hasDigit, type Token, tokenizeText } from './text/tokens';

export interface AreaMatch {
  penalty: number;
  /** The query names the segment's city or postcode. */
  isConfirmed: boolean;
  /** Nothing in the query points to another area. */
  isConsistent: boolean;
}

interface Remainder {
  tokens: Token[];
  penalty: number;
}

const countryTokenCache = new Map<string, Token[][]>();

function tokenizeNames(...names: string[]): Token[][] {
  return [...new Set(names)].filter(Boolean).map(tokenizeText);
}

function getCountryTokens(countryCode: string): Token[][] {
  const names = countryTokenCache.get(countryCode) ?? tokenizeNames(...listCountryNames(countryCode));
  countryTokenCache.set(countryCode, names);
  return names;
}

/** A name can lose its end ("Frankfurt" for "Frankfurt am Main") but not its start ("York" for "New York"). */
function removeName({ tokens, penalty }: Remainder, nameTokens: Token[]): Remainder {
  const match = findNameMatches(tokens, nameTokens).find(
    ({ omittedTokens }) => omittedTokens[0] !== nameTokens[0],
  );
  if (!match) return { tokens, penalty };
  return {
    tokens: tokens.toSpliced(match.startIndex, match.endIndex - match.startIndex),
    penalty: penalty + match.typoCount * PENALTIES.typo + (match.isPrefix ? PENALTIES.prefix : 0),
  };
}

function isPostcode({ text }: Token): boolean {
  return /^[\d-]{4,}$/.test(text);
}

/** Parts that precede the street and hold no number name a person or a business. */
function removeAddressee(tokens: Token[], streetPartIndex: number): Token[] {
  const leadingTokens = tokens.filter((token) => token.partIndex < streetPartIndex);
  return leadingTokens.some((token) => hasDigit(token.text)) ? tokens : tokens.slice(leadingTokens.length);
}

/** Compares `tokens`, the query without its street and house number, with where the segment lies. */
export function matchArea(tokens: Token[], segment: StreetSegment, streetPartIndex: number): AreaMatch {
  if (tokens.length === 0) return { penalty: 0, isConfirmed: false, isConsistent: true };
  const { postcode, city, localityName, district, region, regionCode, regionName, countryCode } = segment;
  const afterCity = tokenizeNames(postcode, city || localityName).reduce(removeName, { tokens, penalty: 0 });
  const afterRegion = [...tokenizeNames(region, regionCode), ...getCountryTokens(countryCode)].reduce(
    removeName,
    afterCity,
  );
  const remainder = tokenizeNames(district, localityName, regionName).reduce(removeName, afterRegion);

  const isConfirmed = afterCity.tokens.length < tokens.length;
  // "New York" fits an address in Buffalo, but more likely means the city.
  const isSurroundingArea = !isConfirmed && remainder.tokens.length < afterRegion.tokens.length;
  const hasUnknownPostcode = remainder.tokens.some(isPostcode);
  const isPostcodeAcceptable = !hasUnknownPostcode || (isConfirmed && !postcode);
  const postcodePenalty = postcode ? PENALTIES.otherPostcode : PENALTIES.unverifiedCode;
  const otherWords = remainder.tokens.filter((token) => !isPostcode(token));
  const unexplainedWords = isConfirmed ? removeAddressee(otherWords, streetPartIndex) : otherWords;
  return {
    penalty:
      remainder.penalty +
      unexplainedWords.length * PENALTIES.unexplainedWord +
      (isSurroundingArea ? PENALTIES.surroundingArea : 0) +
      (hasUnknownPostcode ? postcodePenalty : 0),
    isConfirmed,
    isConsistent: unexplainedWords.length === 0 && isPostcodeAcceptable && !isSurroundingArea,
  };
}

/** The tokens that name neither the region nor the country of `locality`. */
export function removeRegionNames(
  tokens: Token[],
  { regionName, regionCode, countryCode }: Locality,
): Token[] {
  const names = [...tokenizeNames(regionName, regionCode), ...getCountryTokens(countryCode)];
  return names.reduce(removeName, { tokens, penalty: 0 }).tokens;
}
