import moment from 'moment-timezone';

const TIME_FORMATS = [
  'H:mm',
  'HH:mm',
  'H:mm:ss',
  'HH:mm:ss',
  'H',
  'HH',
  'HHmm',
  'Hmm',
  'ha',
  'hha',
  'h:mma',
  'hh:mma',
  'h:mm:ssa',
  'hh:mm:ssa',
];
const MAX_DATE_TIME_LENGTH = 60;
const MINUTES_PER_DAY = 24 * 60;
/** An Excel time that lost its cell format. */
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
/** "0.25" is 00:25, or 06:00 as a fraction of a day. */
const AMBIGUOUS_FRACTION_PATTERN = /^0[.,](?!00)[0-5]\d$/;
/** The time follows a year or a day, and has a colon, an "h" or a meridiem. */
const DATE_TIME_PATTERN =
  /^(?<dateText>.{4,}\d\d)(?:T|,? (?:at )?)(?<timeText>\d{1,2}(?:[:h]\d\d.*|(?:\.\d\d)? ?[ap]\.?m\.?))$/i;

/** Splits "15 Jan 2027 9:00". Returns null for a cell that does not hold both parts. */
export function splitDateTime(text: string): { dateText: string; timeText: string } | null {
  if (text.length > MAX_DATE_TIME_LENGTH) return null;
  const { dateText, timeText } = DATE_TIME_PATTERN.exec(text)?.groups ?? {};
  return dateText && timeText ? { dateText, timeText } : null;
}

/** Reads "9:30", "9.30", "9h30", "0930" or "9:30 a.m." as HH:mm. */
export function parseTime(text: string): string | null {
  if (text.length > MAX_DATE_TIME_LENGTH || AMBIGUOUS_FRACTION_PATTERN.test(text)) return null;
  if (DAY_FRACTION_PATTERN.test(text)) {
    const minuteCount = Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
    return moment.utc(0).add(minuteCount, 'minutes').format('HH:mm');
  }
  const normalizedText = text
    .toLowerCase()
    .replace(/^(?:12 )?noon$/, '12:00')
    .replace(/(?<=:\d\d:\d\d)\.\d+$/, '')
    .replace(/(?<=\d)(?:[.,]| ?h ?)(?=\d)/g, ':')
    .replace(/[ .]|(?:uhr|hrs|h)$/g, '');
  const format = TIME_FORMATS.find((candidate) => moment.utc(normalizedText, candidate, true).isValid());
  return format ? moment.utc(normalizedText, format, true).format('HH:mm') : null;
}

/** Splits "9:00–11:00" or "9am to 1pm". Returns null for a text that is not two times. */
export function splitTimeRange(text: string): { fromText: string; toText: string } | null {
  const [fromText, toText, extraText] = text.split(/ ?\p{Dash} ?| to /u);
  if (!fromText || !toText || extraText !== undefined) return null;
  return parseTime(fromText) && parseTime(toText) ? { fromText, toText } : null;
}

/** With a `toText` of "3 PM", a `fromText` of "1:00" can be 01:00 or 13:00. */
export function isMeridiemMissing(fromText: string, toText: string): boolean {
  if (!/p\.? ?m/i.test(toText) || fromText.startsWith('0')) return false;
  const afternoonTime = parseTime(`${fromText}pm`);
  return (
    afternoonTime !== null &&
    afternoonTime !== parseTime(fromText) &&
    afternoonTime < (parseTime(toText) ?? '')
  );
}
