import { groupItems } from '@waypost/domain/collections';
import { matchArea } from './area-matching';
import { PENALTIES } from './candidate';
import type { StreetSegment } from './streets.queries';
import { type HouseNumber, isNumberSuffix, isNumberToken, parseHouseNumber } from './text/house-numbers';
import { findNameMatches, type NameMatch } from './text/name-matching';
import { type Token, tokenizeName } from './text/tokens';

// One typo, or a few smaller differences.
const MAX_RELIABLE_PENALTY = PENALTIES.typo + PENALTIES.numberInOtherPart;

/** A query read as an address on one street segment. */
export interface Interpretation {
  segment: StreetSegment;
  houseNumber: HouseNumber | null;
  penalty: number;
  isAreaConfirmed: boolean;
  isReliable: boolean;
}

function isHouseNumber([number, suffix]: Token[]): boolean {
  if (!number || !isNumberToken(number)) return false;
  return !suffix || (isNumberSuffix(suffix) && suffix.partIndex === number.partIndex);
}

/** The house number is absent, or is directly before or after the street name. */
function listNumberOptions(tokens: Token[], { startIndex, endIndex }: NameMatch): Token[][] {
  const [before, after] = [tokens.slice(0, startIndex), tokens.slice(endIndex)];
  const options = [1, 2].flatMap((tokenCount) =>
    [before.slice(-tokenCount), after.slice(0, tokenCount)].filter(({ length }) => length === tokenCount),
  );
  return [[], ...options.filter(isHouseNumber)];
}

function calculateNamePenalty({ typoCount, isPrefix, omittedTokens }: NameMatch): number {
  const omissionPenalty = omittedTokens.reduce(
    (sum, token) => sum + (token.isGeneric ? PENALTIES.omittedGenericWord : PENALTIES.omittedDistinctiveWord),
    0,
  );
  return typoCount * PENALTIES.typo + (isPrefix ? PENALTIES.prefix : 0) + omissionPenalty;
}

function listInterpretations(
  tokens: Token[],
  nameMatch: NameMatch,
  segment: StreetSegment,
): Interpretation[] {
  const streetTokens = tokens.slice(nameMatch.startIndex, nameMatch.endIndex);
  const streetPartIndex = streetTokens[0]?.partIndex ?? 0;
  return listNumberOptions(tokens, nameMatch).map((numberTokens) => {
    const areaTokens = tokens.filter(
      (token) => !streetTokens.includes(token) && !numberTokens.includes(token),
    );
    const isNumberInOtherPart = numberTokens.some((token) => token.partIndex !== streetPartIndex);
    // Before anything less than a complete address line, unknown words are more likely the real street.
    const isCompleteLine =
      numberTokens.length > 0 && !isNumberInOtherPart && nameMatch.omittedTokens.length === 0;
    const area = matchArea(areaTokens, segment, isCompleteLine ? streetPartIndex : 0);
    const penalty =
      calculateNamePenalty(nameMatch) +
      area.penalty +
      (isNumberInOtherPart ? PENALTIES.numberInOtherPart : 0);
    return {
      segment,
      houseNumber: parseHouseNumber(numberTokens),
      penalty,
      isAreaConfirmed: area.isConfirmed,
      isReliable: area.isConsistent && !nameMatch.isPrefix && penalty <= MAX_RELIABLE_PENALTY,
    };
  });
}

/** The best interpretation for each segment whose name occurs in the query, lowest penalty first. */
export function interpretQuery(tokens: Token[], segments: StreetSegment[]): Interpretation[] {
  const comparePenalties = (first: Interpretation, second: Interpretation): number =>
    first.penalty - second.penalty;
  return [...groupItems(segments, (segment) => segment.name)]
    .flatMap(([name, namedSegments]) => {
      const nameMatches = findNameMatches(tokens, tokenizeName(name));
      return namedSegments.flatMap((segment) =>
        nameMatches
          .flatMap((nameMatch) => listInterpretations(tokens, nameMatch, segment))
          .sort(comparePenalties)
          .slice(0, 1),
      );
    })
    .sort(comparePenalties);
}
