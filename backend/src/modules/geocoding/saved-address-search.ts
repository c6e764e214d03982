import type { GeocodeResult } from '@waypost/domain/geocoding';
import type { CompanyScope } from '../../database/database';
import { isSameSite } from './confidence';
import { buildAddressKey, findSavedAddresses, type SavedAddress } from './saved-addresses.queries';
import { isNumberToken } from './text/house-numbers';
import { isSimilarToken } from './text/name-matching';
import { type Token, tokenizeWithoutUnits } from './text/tokens';

function includesTokens(tokens: Token[], searchedTokens: Token[]): boolean {
  return searchedTokens.every((searched) => tokens.some((token) => isSimilarToken(searched, token)));
}

/** One text is a shorter form of the other, and their house numbers do not differ. */
function matchesQuery({ label }: SavedAddress, queryTokens: Token[]): boolean {
  const tokens = tokenizeWithoutUnits(label);
  const queryNumber = queryTokens.length > 1 ? queryTokens.find(isNumberToken) : undefined;
  if (queryNumber && queryNumber.text !== tokens.find(isNumberToken)?.text) return false;
  return includesTokens(tokens, queryTokens) || includesTokens(queryTokens, tokens);
}

/** A saved pin for a whole street or locality does not locate the next task within it. */
function isAreaOnlyQuery(queryTokens: Token[], best: GeocodeResult | undefined): boolean {
  if (best?.matchLevel !== 'street' && best?.matchLevel !== 'locality') return false;
  const firstPart = queryTokens.filter((token) => token.partIndex === 0);
  return includesTokens(tokenizeWithoutUnits(best.label), firstPart);
}

function buildResult({ label, lat, lng }: SavedAddress, isHighConfidence = false): GeocodeResult {
  return { label, lat, lng, matchLevel: 'site', isHighConfidence };
}

/** Merges the company's earlier addresses into `results`, the matches from public data. */
export async function mergeSavedAddresses(
  scope: CompanyScope,
  query: string,
  results: GeocodeResult[],
): Promise<GeocodeResult[]> {
  const [best] = results;
  // The label of the best result is the query with its typo corrected.
  const savedAddresses = await findSavedAddresses(scope, best ? [query, best.label] : [query]);
  const findBySpelling = (spelling: string): SavedAddress | undefined => {
    const key = buildAddressKey(spelling);
    return savedAddresses.find(({ addressKey }) => addressKey === key);
  };
  const queryTokens = tokenizeWithoutUnits(query);
  const matches = savedAddresses.filter((saved) => matchesQuery(saved, queryTokens));
  const suggestions = [
    ...matches.map((saved) => buildResult(saved)),
    ...results.map((result) => ({ ...result, isHighConfidence: false })),
  ];

  const exactMatch = findBySpelling(query);
  if (exactMatch) return [buildResult(exactMatch, !isAreaOnlyQuery(queryTokens, best)), ...suggestions];
  if (!best?.isHighConfidence) return suggestions;
  const savedBest = findBySpelling(best.label) ?? matches.find((saved) => isSameSite(saved, best));
  if (savedBest) return [buildResult(savedBest, true), ...suggestions];
  // A saved pin far from the public position leaves the choice to the dispatcher.
  return matches.length > 0 ? suggestions : results;
}
