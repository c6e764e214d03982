import type { Token } from './tokens';

export interface HouseNumber {
  /** "30b" for "30 B". */
  key: string;
  /** The leading digits. */
  value: number;
}

export function isNumberToken({ text }: Token): boolean {
  return /^\d/.test(text) && !/^\d+(?:st|nd|rd|th)$/.test(text);
}

export function isNumberSuffix({ text }: Token): boolean {
  return /^(?:[a-z]|1\/2|bis|ter|rear)$/.test(text);
}

export function parseHouseNumber(tokens: Token[]): HouseNumber | null {
  const digits = /^\d{1,9}/.exec(tokens[0]?.text ?? '')?.[0];
  if (!digits) return null;
  const text = tokens.map((token) => token.text).join(' ');
  return { key: text.replace(/ (?=[a-z])/g, ''), value: Number(digits) };
}
