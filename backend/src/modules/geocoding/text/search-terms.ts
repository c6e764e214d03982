import { buildKey, hasDigit, type Token } from './tokens';

export const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_PHRASE_LENGTH = 32;
const MAX_PHRASE_TOKEN_COUNT = 4;
const MIN_PREFIX_LENGTH = 2;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

export interface SearchTerms {
  phrases: string[];
  /** Each phrase less one letter. Two phrases one typo apart share a phrase or a variant. */
  typoVariants: string[];
}

function canHaveTypo(phrase: string): boolean {
  return (
    phrase.length >= MIN_TYPO_WORD_LENGTH && phrase.length <= MAX_TYPO_PHRASE_LENGTH && !hasDigit(phrase)
  );
}

function listDeletions(phrase: string): string[] {
  return Array.from(phrase, (_, index) => phrase.slice(0, index) + phrase.slice(index + 1));
}

function buildTerms(tokenLists: Token[][]): SearchTerms {
  const phrases = [...new Set(tokenLists.map((tokens) => buildKey(tokens)))];
  return { phrases, typoVariants: [...new Set(phrases.filter(canHaveTypo).flatMap(listDeletions))] };
}

function listDistinctiveSuffixes(tokens: Token[]): Token[][] {
  const distinctiveTokens = tokens.filter((token) => !token.isGeneric);
  return distinctiveTokens.map((_, index) => distinctiveTokens.slice(index));
}

/** A name of only generic words, such as "E Street NW", is indexed by its first two. */
export function buildStreetTerms(nameTokens: Token[]): SearchTerms {
  const suffixes = listDistinctiveSuffixes(nameTokens);
  return buildTerms([nameTokens, ...(suffixes.length > 0 ? suffixes : [nameTokens.slice(0, 2)])]);
}

/** Covers every position at which a street name can stand in the query. */
export function buildQueryTerms(tokens: Token[]): SearchTerms {
  const spans = listDistinctiveSuffixes(tokens).flatMap((suffix) =>
    suffix.slice(0, MAX_PHRASE_TOKEN_COUNT).map((_, index) => suffix.slice(0, index + 1)),
  );
  const pairs = tokens.map((_, index) => tokens.slice(index, index + 2));
  return buildTerms([...spans, ...pairs]);
}

/** The beginnings of the street names that the user may still be typing. */
export function buildQueryPrefixes(tokens: Token[]): string[] {
  if (tokens.at(-1)?.isGeneric) return [];
  return listDistinctiveSuffixes(tokens)
    .slice(-MAX_PHRASE_TOKEN_COUNT)
    .map((suffix) => buildKey(suffix))
    .filter((prefix) => prefix.length >= MIN_PREFIX_LENGTH);
}

/** Every spelling one typo away, for a table that stores no typo variants. */
export function listTypoCorrections(phrase: string): string[] {
  if (!canHaveTypo(phrase)) return [];
  return Array.from({ length: phrase.length + 1 }).flatMap((_, index) => {
    const [head, tail] = [phrase.slice(0, index), phrase.slice(index)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  });
}
