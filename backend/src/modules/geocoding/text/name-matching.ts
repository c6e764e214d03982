import calculateEditDistance from 'damerau-levenshtein';
import { MIN_TYPO_WORD_LENGTH } from './search-terms';
import { hasDigit, type Token } from './tokens';

const SIMILARITIES = ['equal', 'prefix', 'typo'] as const;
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

function isTypo(text: string, word: string): boolean {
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
      return queryToken.isLast && forms.some((form) => form.startsWith(queryToken.text));
    case 'typo':
      return !queryToken.isGeneric && forms.some((form) => isTypo(queryToken.text, form));
  }
}

export function isSimilarToken(queryToken: Token, nameToken: Token): boolean {
  return SIMILARITIES.some((similarity) => hasSimilarity(queryToken, nameToken, similarity));
}

function joinTokens(first: Token, second: Token): Token {
  const text = first.text + second.text;
  const forms = second.forms.map((form) => first.text + form);
  return { ...second, text, forms, isGeneric: false };
}

/** Also pairs one token with two, as in "MacArthur" and "Mac Arthur". */
function pairToken(token: Token, nextToken: Token | undefined, nameTokens: Token[]): TokenPairing | null {
  // Joining "1" and "4th" would turn a house number and a street into another street.
  const joinedToken = nextToken && !hasDigit(nextToken.canonical) && joinTokens(token, nextToken);
  for (const similarity of SIMILARITIES) {
    for (const [index, nameToken] of nameTokens.entries()) {
      if (hasSimilarity(token, nameToken, similarity)) {
        return { queryTokenCount: 1, nameTokens: [nameToken], similarity };
      }
      if (similarity === 'equal' && joinedToken && hasSimilarity(joinedToken, nameToken, similarity)) {
        return { queryTokenCount: 2, nameTokens: [nameToken], similarity };
      }
      const nextNameToken = nameTokens[index + 1];
      // As a typo, "Street" would match the joined "K Street".
      const canJoin = nextNameToken && (similarity === 'equal' || nameToken.text.length > 1);
      if (canJoin && hasSimilarity(token, joinTokens(nameToken, nextNameToken), similarity)) {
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
