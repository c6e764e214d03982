import { pointSchema } from '@waypost/domain/geo';
import type { GeocodeResult } from '@waypost/domain/geocoding';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
// A fraction or a degree sign is required: "12, 14" is a pair of house numbers.
const ANGLE = String.raw`[+-]?(?:${NUMBER}\s*[°º](?:\s*${NUMBER}\s*['′’])?(?:\s*${NUMBER}\s*["″”])?|\d{1,3}[.,]\d+)`;
const SEPARATOR = String.raw`[\s,;/]+`;
const PAIR_PATTERNS = [
  String.raw`(?<lat>${ANGLE}\s*[NS]?)${SEPARATOR}(?<lng>${ANGLE}\s*[EW]?)`,
  String.raw`(?<lat>[NS]\s*${ANGLE})${SEPARATOR}(?<lng>[EW]\s*${ANGLE})`,
  String.raw`(?<lng>${ANGLE}\s*[EW])${SEPARATOR}(?<lat>${ANGLE}\s*[NS])`,
].map((pair) => new RegExp(String.raw`^(?:geo:|[(\[])?${pair}[)\]]?$`, 'i'));
const MAP_LINK_PATTERN = /^https?:\S*?[@=](?<lat>-?\d+\.\d+)(?:,|%2C)(?<lng>-?\d+\.\d+)/i;

function parseAngle(text: string): number {
  const numbers = text.match(new RegExp(NUMBER, 'g')) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map((number) => Number(number.replace(',', '.')));
  return (/[-SW]/i.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads decimal degrees, degrees with minutes and seconds, or the position in a map link. */
export function parseCoordinates(query: string): GeocodeResult | null {
  const text = query.trim().replaceAll('−', '-');
  const pair = PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find((match) => match !== null);
  const { lat, lng } = (pair ?? MAP_LINK_PATTERN.exec(text))?.groups ?? {};
  if (!lat || !lng) return null;
  const { data: point } = pointSchema.safeParse({ lat: parseAngle(lat), lng: parseAngle(lng) });
  if (!point) return null;
  return {
    ...point,
    label: `${point.lat.toFixed(6)}, ${point.lng.toFixed(6)}`,
    matchLevel: 'coordinates',
    // A link can hold the centre of the map view instead of its marker.
    isHighConfidence: pair !== undefined,
  };
}
