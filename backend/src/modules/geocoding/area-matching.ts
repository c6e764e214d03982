import { PENALTIES } from './candidate';
import { listCountryNames } from './countries';
import type { Locality } from './localities.queries';
import type { StreetSegment } from './streets.queries';
import { findNameMatches, type NameMatch } from './text/name-matching';
import { hasDigit, type Token, tokenizeName, tokenizeText } from './text/tokens';

interface AreaMatch {
  penalty: number;
  /** The query names the segment's city or postcode. */
  isConfirmed: boolean;
  /** Nothing in the query points to another area. */
  isConsistent: boolean;
}

/** The query tokens that no name has matched yet, and the matches so far. */
interface Remainder {
  tokens: Token[];
  matches: NameMatch[];
}

const countryTokenCache = new Map<string, Token[][]>();

/** A name can lose its end ("Frankfurt" for "Frankfurt am Main") but not its start ("York" for "New York"). */
function removeName({ tokens, matches }: Remainder, nameTokens: Token[]): Remainder {
  if (tokens.length === 0) return { tokens, matches };
  const match = findNameMatches(tokens, nameTokens).find(
    ({ omittedTokens }) => omittedTokens[0] !== nameTokens[0],
  );
  if (!match) return { tokens, matches };
  return {
    tokens: tokens.toSpliced(match.startIndex, match.endIndex - match.startIndex),
    matches: [...matches, match],
  };
}

function removeNames(remainder: Remainder, names: string[]): Remainder {
  if (remainder.tokens.length === 0) return remainder;
  return [...new Set(names)].filter(Boolean).map(tokenizeName).reduce(removeName, remainder);
}

function removeCountry(remainder: Remainder, countryCode: string): Remainder {
  const names = countryTokenCache.get(countryCode) ?? listCountryNames(countryCode).map(tokenizeText);
  countryTokenCache.set(countryCode, names);
  return names.reduce(removeName, remainder);
}

function isPostcode({ text }: Token): boolean {
  return /^[\d-]{4,}$/.test(text);
}

/** Leading parts that hold no number name a person or a business. */
function removeAddressee(tokens: Token[], leadingPartCount: number): Token[] {
  const leadingTokens = tokens.filter((token) => token.partIndex < leadingPartCount);
  return leadingTokens.some((token) => hasDigit(token.text)) ? tokens : tokens.slice(leadingTokens.length);
}

/**
 * Compares `tokens`, the query without its street and house number, with where the segment lies.
 * If the area is confirmed, the first `leadingPartCount` parts of the query can be an addressee.
 */
export function matchArea(tokens: Token[], segment: StreetSegment, leadingPartCount: number): AreaMatch {
  const { postcode, city, localityName, district, region, regionCode, regionName, countryCode } = segment;
  const afterCity = removeNames({ tokens, matches: [] }, [postcode, city || localityName]);
  const afterCodes = removeCountry(removeNames(afterCity, [region, regionCode]), countryCode);
  const remainder = removeNames(afterCodes, [district, regionName, localityName]);

  const isConfirmed = afterCity.matches.length > 0;
  // "New York" fits an address in Buffalo, but more likely means the city.
  const isSurroundingArea = !isConfirmed && remainder.matches.length > afterCodes.matches.length;
  // "Triesen" can be the beginning of "Triesenberg", or another town.
  const isPrefix = remainder.matches.some((match) => match.isPrefix);
  const typoCount = remainder.matches.reduce((sum, match) => sum + match.typoCount, 0);
  const postcodeCount = remainder.tokens.filter(isPostcode).length;
  const isPostcodeAcceptable = postcodeCount === 0 || (isConfirmed && !postcode);
  const otherWords = remainder.tokens.filter((token) => !isPostcode(token));
  const unexplainedWords = isConfirmed ? removeAddressee(otherWords, leadingPartCount) : otherWords;
  return {
    penalty:
      typoCount * PENALTIES.typo +
      unexplainedWords.length * PENALTIES.unexplainedWord +
      postcodeCount * (postcode ? PENALTIES.otherPostcode : PENALTIES.unverifiedCode) +
      (isPrefix ? PENALTIES.prefix : 0) +
      (isSurroundingArea ? PENALTIES.surroundingArea : 0),
    isConfirmed,
    isConsistent: unexplainedWords.length === 0 && isPostcodeAcceptable && !isSurroundingArea && !isPrefix,
  };
}

/** The tokens that name neither the region nor the country of the locality. */
export function removeRegionNames(
  tokens: Token[],
  { regionName, regionCode, countryCode }: Locality,
): Token[] {
  return removeCountry(removeNames({ tokens, matches: [] }, [regionName, regionCode]), countryCode).tokens;
}
