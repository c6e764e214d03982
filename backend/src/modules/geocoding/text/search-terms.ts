import { buildPhrase, foldUmlauts, hasDigit, type Token } from './tokens';

export const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_PHRASE_LENGTH = 32;
const MAX_PHRASE_TOKEN_COUNT = 4;
const MIN_PREFIX_LENGTH = 2;
const MIN_SHORTENED_WORD_LENGTH = 4;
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

/** Keeps the unfolded phrase too, since folding can turn one typo ("Bkaer") into two. */
function listPhrases(tokenLists: Token[][]): string[] {
  const phrases = tokenLists.map((tokens) => buildPhrase(tokens));
  return [...new Set([...phrases, ...phrases.map(foldUmlauts)])];
}

function buildTerms(tokenLists: Token[][]): SearchTerms {
  const phrases = listPhrases(tokenLists);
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

/** Covers every position at which a street name can occur in the query. */
export function buildQueryTerms(tokens: Token[]): SearchTerms {
  const spans = listDistinctiveSuffixes(tokens).flatMap((suffix) =>
    suffix.slice(0, MAX_PHRASE_TOKEN_COUNT).map((_, index) => suffix.slice(0, index + 1)),
  );
  const pairs = tokens.map((_, index) => tokens.slice(index, index + 2));
  return buildTerms([...spans, ...pairs]);
}

/** The last word may still be being typed, and others can be cut short, as in "Penn Ave". */
export function canBePrefix({ isLast, isGeneric, text }: Token): boolean {
  return isLast || (!isGeneric && text.length >= MIN_SHORTENED_WORD_LENGTH && !hasDigit(text));
}

/** Possible beginnings of a street name: the end of the query, and each word before a street type. */
export function buildQueryPrefixes(tokens: Token[]): string[] {
  const endings = tokens.at(-1)?.isGeneric
    ? []
    : listDistinctiveSuffixes(tokens).slice(-MAX_PHRASE_TOKEN_COUNT);
  const shortenedWords = tokens.filter((token, index) => canBePrefix(token) && tokens[index + 1]?.isGeneric);
  const prefixes = listPhrases([...endings, ...shortenedWords.map((token) => [token])]);
  // As the only word, "Pl" is the beginning of "Pleasant" and not an abbreviation.
  const words = tokens.map((token) => token.text).filter((text) => !hasDigit(text));
  if (words.length === 1 && endings.length === 0) prefixes.push(...words);
  return prefixes.filter((prefix) => prefix.length >= MIN_PREFIX_LENGTH);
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
