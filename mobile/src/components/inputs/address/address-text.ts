import type { GeocodeResult } from '@waypost/domain/geocoding';

/** The "4" or "B" of an apartment, suite or floor. */
const UNIT_PATTERN = /\d|^.$/;

function splitIntoWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s,.#]+/g) ?? [];
}

/** The address to save for a chosen result: its label, unless the typed text says more about the same place. */
export function chooseAddressText(
  typedText: string,
  { label, matchLevel, isHighConfidence }: GeocodeResult,
): string {
  const labelWords = splitIntoWords(label);
  const extraWords = splitIntoWords(typedText).filter(
    (word) => !labelWords.some((labelWord) => labelWord.startsWith(word)),
  );
  const isArea = matchLevel === 'street' || matchLevel === 'locality';
  const isMoreSpecific = isArea
    ? extraWords.length > 0
    : isHighConfidence && extraWords.some((word) => UNIT_PATTERN.test(word));
  return isMoreSpecific ? typedText : label;
}
