/** A double holds 15 decimal digits exactly. A longer number would be stored as a different one. */
const MAX_DIGIT_COUNT = 15;
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const DOT_GROUPED_THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

/**
 * Returns null when `text` is not a number. A dot is accepted in every locale, because some keypads have
 * no comma, except where it could be that locale's thousands separator.
 */
export function parseNumberInput(text: string, decimalSeparator: string): number | null {
  const trimmedText = text.trim();
  if (decimalSeparator !== '.' && DOT_GROUPED_THOUSANDS_PATTERN.test(trimmedText)) return null;
  const normalizedText = trimmedText.replace(decimalSeparator, '.');
  const digitCount = normalizedText.replace(/\D/g, '').length;
  return NUMBER_PATTERN.test(normalizedText) && digitCount <= MAX_DIGIT_COUNT ? Number(normalizedText) : null;
}

/** Keeps every digit, and adds neither grouping nor an exponent. */
export function formatNumberInput(value: number, decimalSeparator: string): string {
  return value
    .toLocaleString('en-US', { useGrouping: false, maximumSignificantDigits: MAX_DIGIT_COUNT })
    .replace('.', decimalSeparator);
}
