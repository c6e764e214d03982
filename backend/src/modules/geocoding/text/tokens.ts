import anyAscii from 'any-ascii';
import QuickLRU from 'quick-lru';
import {
  DIRECTIONS,
  JOINED_STREET_TYPES,
  NAME_WORDS,
  ORDINALS,
  PARTICLES,
  STREET_TYPES,
  UNIT_WORDS,
} from './vocabulary';

export interface Token {
  text: string;
  /** The spelling used in keys: "street" for "St", "14" for "14th". */
  canonical: string;
  /** `text` and every word that it can expand to. */
  forms: string[];
  /** A street type, direction or particle, which does not identify a street by itself. */
  isGeneric: boolean;
  /** Index of the comma-separated part that holds the token. */
  partIndex: number;
  /** The last token of a query can be incomplete. */
  isLast: boolean;
}

// Keeps a key within the size limit of a B-tree entry; transliteration can multiply the length of a text.
const MAX_KEY_LENGTH = 600;
const WORD_PATTERN = /\d+(?:[/-]\d+)+[a-z]?\b|[a-z0-9]+/g;
const JOINED_TYPE_PATTERN = new RegExp(`(?<=[a-z]{2})(${JOINED_STREET_TYPES.join('|')})\\b`, 'g');
// "House", "town" and "number" markers, which would transliterate to the street names D, G and N.
const MARKER_PATTERN = /(?<!\p{L})(?:(?:дом|д)\.? ?(?=\d)|г\.)|№|n[°º]/giu;
// The "FL-" of "FL-9490 Vaduz".
const POSTCODE_COUNTRY_PATTERN = /\b(?:[abdfil]|ch|fl|nl)-(?=\d{4,5}\b)/g;
// Makes "12, корпус 2" equal to the house number "12к2".
const BUILDING_SUFFIX_PATTERN = /(?<=\d),? k(?:orp(?:us)?)?\.? ?(?=\d{1,2}\b)/g;
const UNIT_PATTERNS = [
  /\b\d{1,2}(?:st|nd|rd|th|e|\.) ?(?:floor|fl|stock|og|etage)\b/g,
  new RegExp(`\\b(?:${UNIT_WORDS.join('|')})\\b[ .:#]*(?:[a-z]?-?\\d[a-z0-9-]*|[a-z])\\b`, 'g'),
  // More digits would be a postcode of Florida or Liechtenstein.
  /\bfl\.? \d{1,2}\b/g,
  // The Turkish "K:2 D:3" is floor 2, flat 3.
  /\b[dk] ?: ?\d+/g,
  // Without an earlier number, "#12" is the house number.
  /(?<=\d.*)# ?[a-z0-9-]+/g,
];

/** Lowercase ASCII in which spellings such as "N.W." and "NW", or "No. 5" and "5", are equal. */
function normalizeText(text: string): string {
  return anyAscii(text.replace(/½/g, ' 1/2').replace(MARKER_PATTERN, ' '))
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\b([ns])\. ?([ew])\b/g, '$1$2')
    .replace(/\b(north|south)[ -](east|west)\b/g, '$1$2')
    .replace(/\b(?:no|nr)[ .:]*(?=\d)/g, '')
    .replace(/\b(\d{5})-\d{4}\b/g, '$1')
    .replace(POSTCODE_COUNTRY_PATTERN, '')
    .replace(BUILDING_SUFFIX_PATTERN, 'k')
    .replace(/([a-z]{3})(\d)/g, '$1 $2');
}

/** Makes "Staedtle" equal to "Städtle", which transliterates to "stadtle". */
export function foldUmlauts(text: string): string {
  return text.replace(/([aou])e/g, '$1');
}

function splitEntry(entry: string): string[] {
  return normalizeText(entry).split(' ');
}

function buildExpansions(): Map<string, string[]> {
  const expansions = new Map(ORDINALS.map((ordinal, index) => [ordinal, [String(index + 1)]]));
  for (const entry of [...STREET_TYPES, ...DIRECTIONS, ...PARTICLES, ...NAME_WORDS]) {
    const [word = '', ...abbreviations] = splitEntry(entry);
    for (const abbreviation of abbreviations) {
      expansions.set(abbreviation, [...(expansions.get(abbreviation) ?? []), word]);
    }
  }
  return expansions;
}

const EXPANSIONS = buildExpansions();
const GENERIC_WORDS = new Set([...STREET_TYPES, ...DIRECTIONS, ...PARTICLES].flatMap(splitEntry));

function expandWord(word: string): string[] {
  const ordinalDigits = /^(\d+)(?:st|nd|rd|th)$/.exec(word)?.[1];
  return ordinalDigits ? [ordinalDigits] : (EXPANSIONS.get(word) ?? []);
}

function splitIntoTokens(normalizedText: string): Token[] {
  const words = normalizedText
    .replace(JOINED_TYPE_PATTERN, ' $1')
    .split(/[,;\n]/)
    .flatMap((part, partIndex) => (part.match(WORD_PATTERN) ?? []).map((text) => ({ text, partIndex })));
  return words.map(({ text, partIndex }, index) => {
    const expansions = expandWord(text);
    return {
      text,
      canonical: expansions[0] ?? text,
      forms: [...new Set([text, foldUmlauts(text), ...expansions])],
      isGeneric: GENERIC_WORDS.has(text),
      partIndex,
      isLast: index === words.length - 1,
    };
  });
}

export function tokenizeText(text: string): Token[] {
  return splitIntoTokens(normalizeText(text));
}

const nameTokenCache = new QuickLRU<string, Token[]>({ maxSize: 5000 });

/** For the street and area names of address data, which recur across queries. Callers share the result. */
export function tokenizeName(name: string): Token[] {
  const cachedTokens = nameTokenCache.get(name);
  if (cachedTokens) return cachedTokens;
  const tokens = tokenizeText(name);
  nameTokenCache.set(name, tokens);
  return tokens;
}

/** Omits apartments, suites and floors, which share the position of their building. */
export function tokenizeWithoutUnits(text: string): Token[] {
  return splitIntoTokens(
    UNIT_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ' '), normalizeText(text)),
  );
}

export function buildPhrase(tokens: Token[], separator = ''): string {
  return tokens
    .map((token) => token.canonical)
    .join(separator)
    .slice(0, MAX_KEY_LENGTH);
}

export function buildKey(tokens: Token[], separator = ''): string {
  return foldUmlauts(buildPhrase(tokens, separator));
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}
