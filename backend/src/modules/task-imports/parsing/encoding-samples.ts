import { importEncodingSchema, type EncodingSample, type ImportEncoding } from '@waypost/domain/task-import';
import iconv from 'iconv-lite';
import { buildExcerpt } from './text';

const WORD_PATTERN = /[A-Za-z\x80-\xff]+/g;
const NON_ASCII_PATTERN = /[\x80-\xff]/;
/** What iconv-lite returns for bytes that the encoding does not define. */
const REPLACEMENT_CHARACTER = '\ufffd';

interface Decoding {
  encoding: ImportEncoding;
  words: string[];
}

/** Decodes the non-ASCII words of `content`. Of `encodings` that agree on every word, keeps the first. */
function decodeWords(content: Buffer, encodings: ImportEncoding[]): Decoding[] {
  const rawWords = [...new Set(content.toString('latin1').match(WORD_PATTERN))];
  const bytes = Buffer.from(rawWords.filter((word) => NON_ASCII_PATTERN.test(word)).join('\n'), 'latin1');
  return encodings
    .map((encoding) => ({ encoding, text: iconv.decode(bytes, encoding) }))
    .filter(({ text }, index, all) => all.findIndex((other) => other.text === text) === index)
    .map(({ encoding, text }) => ({ encoding, words: text.split('\n') }));
}

/** The word on which most `decodings` differ. The first word, such as "Café", can be equal in several. */
function findSampleIndex(decodings: Decoding[]): number {
  const spellingCounts = (decodings[0]?.words ?? []).map(
    (_, index) => new Set(decodings.map(({ words }) => words[index])).size,
  );
  return spellingCounts.indexOf(Math.max(...new Set(spellingCounts)));
}

/** One word of `content` in each encoding, with `detectedEncoding` first. Null if the choice changes nothing. */
export function buildEncodingSamples(
  content: Buffer,
  detectedEncoding: ImportEncoding,
): EncodingSample[] | null {
  const decodings = decodeWords(content, [detectedEncoding, ...importEncodingSchema.options]);
  const sampleIndex = findSampleIndex(decodings);
  const samples = decodings
    .map(({ encoding, words }) => ({ encoding, text: buildExcerpt(words[sampleIndex] ?? '') }))
    .filter(({ text }) => !text.includes(REPLACEMENT_CHARACTER));
  return samples.length > 1 ? samples : null;
}
