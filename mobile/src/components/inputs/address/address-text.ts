import type { GeocodeResult } from '@waypost/domain/geocoding';

/** The "4" or "B" of an apartment, suite or floor. */
const UNIT_PATTERN = /\d|^.$/;

function splitIntoWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s,.]+/g) ?? [];
}

function findFirstNumber(words: string[]): string | undefined {
  return words.find((word) => /^\d/.test(word));
}

/** The address to save for a chosen result: its label, unless the typed text is a more specific form of the same address. */
export function chooseAddressText(
  typedText: string,
  { label, matchLevel, isHighConfidence }: GeocodeResult,
): string {
  const labelWords = splitIntoWords(label);
  const typedWords = splitIntoWords(typedText);
  const extraWords = typedWords.filter((word) => !labelWords.some((labelWord) => labelWord.startsWith(word)));
  if (matchLevel === 'street' || matchLevel === 'locality') return extraWords.length > 0 ? typedText : label;

  const isSameHouse = isHighConfidence || findFirstNumber(typedWords) === findFirstNumber(labelWords);
  // A unit is compared whole: the "2" of "Apt 2" is not the beginning of the postcode 20005.
  const hasUnit = typedWords.some((word) => UNIT_PATTERN.test(word) && !labelWords.includes(word));
  return isSameHouse && hasUnit && extraWords.length > 0 ? typedText : label;
}
