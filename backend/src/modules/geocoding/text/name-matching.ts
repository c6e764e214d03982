import calculateEditDistance from 'damerau-levenshtein';
import { canBePrefix, MIN_TYPO_WORD_LENGTH } from './search-terms';
import { hasDigit, type Token } from './tokens';

const SIMILARITIES = ['equal', 'typo', 'prefix'] as const;
type Similarity = (typeof SIMILARITIES)[number];

/** Consecutive query tokens that spell a name, or a part of it, in any order. */
export interface NameMatch {
  startIndex: number;
  endIndex: number;
  typoCount: number;
  isPrefix: boolean;
  omittedTokens: Token[];
}

interface TokenPairing {
  queryTokenCount: number;
  nameTokens: Token[];
  similarity: Similarity;
}

function isTypo({ text, isGeneric, isLast }: Token, word: string): boolean {
  if (isGeneric || (isLast && word.startsWith(text))) return false;
  // One edit changes the length by at most 1 and leaves one end intact, which is cheaper to test.
  if (Math.abs(text.length - word.length) > 1) return false;
  if (text.at(0) !== word.at(0) && text.at(-1) !== word.at(-1)) return false;
  if (word.length < MIN_TYPO_WORD_LENGTH || hasDigit(text + word)) return false;
  return calculateEditDistance(text, word).steps === 1;
}

function hasSimilarity(queryToken: Token, { forms }: Token, similarity: Similarity): boolean {
  switch (similarity) {
    case 'equal':
      return forms.some((form) => queryToken.forms.includes(form));
    case 'prefix':
      return forms.some((form) => form.startsWith(queryToken.text)) && canBePrefix(queryToken);
    case 'typo':
      return forms.some((form) => isTypo(queryToken, form));
  }
}

export function isSimilarToken(queryToken: Token, nameToken: Token): boolean {
  return SIMILARITIES.some((similarity) => hasSimilarity(queryToken, nameToken, similarity));
}

function joinTokens(first: Token, second: Token): Token {
  const text = first.text + second.text;
  const forms = first.forms.flatMap((head) => second.forms.map((tail) => head + tail));
  return { ...second, text, forms, isGeneric: false };
}

/** A cheap test that `compound` can be `first` joined with another token. */
function canBeginWith(compound: Token, first: Token): boolean {
  return compound.text.length > first.text.length && compound.text[0] === first.text[0];
}

/** Also pairs one token with two, as in "MacArthur" and "Mac Arthur". */
function pairToken(token: Token, nextToken: Token | undefined, nameTokens: Token[]): TokenPairing | null {
  for (const similarity of SIMILARITIES) {
    for (const [index, nameToken] of nameTokens.entries()) {
      if (hasSimilarity(token, nameToken, similarity)) {
        return { queryTokenCount: 1, nameTokens: [nameToken], similarity };
      }
      // Joining "1" and "4th" would turn a house number and a street into another street.
      const canJoinQuery =
        similarity === 'equal' &&
        nextToken &&
        canBeginWith(nameToken, token) &&
        !hasDigit(nextToken.canonical);
      if (canJoinQuery && hasSimilarity(joinTokens(token, nextToken), nameToken, similarity)) {
        return { queryTokenCount: 2, nameTokens: [nameToken], similarity };
      }
      const nextNameToken = canBeginWith(token, nameToken) && nameTokens[index + 1];
      if (nextNameToken && hasSimilarity(token, joinTokens(nameToken, nextNameToken), similarity)) {
        return { queryTokenCount: 1, nameTokens: [nameToken, nextNameToken], similarity };
      }
    }
  }
  return null;
}

function matchNameAt(tokens: Token[], startIndex: number, nameTokens: Token[]): NameMatch {
  const match = {
    startIndex,
    endIndex: startIndex,
    typoCount: 0,
    isPrefix: false,
    omittedTokens: nameTokens,
  };
  for (let token = tokens[startIndex]; token; token = tokens[match.endIndex]) {
    const pairing = pairToken(token, tokens[match.endIndex + 1], match.omittedTokens);
    if (!pairing) break;
    match.endIndex += pairing.queryTokenCount;
    match.omittedTokens = match.omittedTokens.filter((nameToken) => !pairing.nameTokens.includes(nameToken));
    if (pairing.similarity === 'typo') match.typoCount += 1;
    if (pairing.similarity === 'prefix') match.isPrefix = true;
  }
  return match;
}

/** The most complete occurrences of a name in `tokens`. Each includes a word that identifies the name. */
export function findNameMatches(tokens: Token[], nameTokens: Token[]): NameMatch[] {
  const distinctiveTokens = nameTokens.filter((token) => !token.isGeneric);
  const identifyingTokens = distinctiveTokens.length > 0 ? distinctiveTokens : nameTokens.slice(0, 1);
  const matches = tokens
    .map((_, startIndex) => matchNameAt(tokens, startIndex, nameTokens))
    .filter(({ omittedTokens }) => identifyingTokens.some((token) => !omittedTokens.includes(token)));
  const minOmittedCount = Math.min(...matches.map((match) => match.omittedTokens.length));
  return matches.filter((match) => match.omittedTokens.length === minOmittedCount);
}
