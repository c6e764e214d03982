import anyAscii from 'any-ascii';

const MAX_EXCERPT_LENGTH = 80;
/** Non-whitespace control characters, unpaired surrogates, zero-width spaces and direction marks. */
const INVISIBLE_PATTERN = /[^\P{Cc}\s]|[\p{Cs}\u200b\u200e\u200f\u202a-\u202e\ufeff]/gu;

/** Removes what a spreadsheet does not show, so that cells which look equal are equal. */
export function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** The words of `text` in lowercase ASCII. */
export function splitIntoWords(text: string): string[] {
  return (
    anyAscii(text)
      .toLowerCase()
      .replaceAll("'", '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

export function buildExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

/** Equal for short texts that differ only in case, accents, spacing and punctuation. */
export function buildMatchKey(text: string): string {
  return splitIntoWords(buildExcerpt(text)).join('');
}
