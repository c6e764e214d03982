const ENGLISH_COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const NUMBER_FIRST_COUNTRY_CODES = new Set(
  'US CA GB IE AU NZ FR LU MC ZA IN PK LK SG MY PH TH VN'.split(' '),
);
const COUNTRY_ALIASES: Record<string, string[]> = {
  US: ['USA', 'United States of America'],
  GB: ['UK'],
  LI: ['FL'],
};

export function getCountryName(countryCode: string): string {
  return ENGLISH_COUNTRY_NAMES.of(countryCode) ?? countryCode;
}

/** The ways an address names its country: by code, in English and in the country's main language. */
export function listCountryNames(countryCode: string): string[] {
  if (!countryCode) return [];
  const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
  const localName = new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode;
  return [...(COUNTRY_ALIASES[countryCode] ?? []), getCountryName(countryCode), localName, countryCode];
}

export function isNumberWrittenFirst(countryCode: string): boolean {
  return !countryCode || NUMBER_FIRST_COUNTRY_CODES.has(countryCode);
}
