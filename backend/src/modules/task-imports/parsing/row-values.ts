import type { Point } from '@waypost/domain/geo';
import { MAX_ADDRESS_LENGTH, MAX_EMAIL_LENGTH, MAX_PHONE_LENGTH } from '@waypost/domain/limits';
import { PRIORITIES, type Priority } from '@waypost/domain/task';
import type { ImportField } from '@waypost/domain/task-import';
import { isAssignable, type User } from '@waypost/domain/user';
import { parseCoordinates } from '../../geocoding/text/coordinates';
import type { RowReader } from './row-reader';
import { buildMatchKey, splitIntoWords } from './text';

const PRIORITY_SYNONYMS: Record<Priority, string> = {
  low: 'low minor niedrig basse baja низкий düşük',
  normal: 'normal medium standard regular routine mittel normale media обычный средний orta',
  high: 'high important hoch haute alta высокий yüksek',
  urgent: 'urgent critical emergency asap dringend urgente срочно срочный acil',
};
const PRIORITIES_BY_KEY = new Map(
  PRIORITIES.flatMap((priority) =>
    PRIORITY_SYNONYMS[priority].split(' ').map((word) => [buildMatchKey(word), priority] as const),
  ),
);

/** The apostrophe of '0123 keeps digits as text. "123.0" went through a float column. */
const WRAPPED_IDENTIFIER_PATTERN = /^'(.*)$|^(\d+)[.,]0$/;
const SCIENTIFIC_NOTATION_PATTERN = /^-?\d(?:[.,]\d+)?E[+-]\d\d$/i;

export type UsersByKey = Map<string, User[]>;

/** Returns null for an empty cell. */
export function readText(
  reader: RowReader,
  field: ImportField,
  maxLength: number,
  text = reader.getText(field),
): string | null {
  if (text.length > maxLength) return reader.rejectValue(field, `is longer than ${maxLength} characters.`);
  return text || null;
}

/** Reads a phone or order number, which spreadsheets tend to treat as a quantity. */
export function readIdentifier(reader: RowReader, field: ImportField, maxLength: number): string | null {
  const text = reader.getText(field).replace(WRAPPED_IDENTIFIER_PATTERN, '$1$2');
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return reader.rejectValue(
      field,
      'lost digits in the spreadsheet. Format the column as text and enter it again.',
    );
  }
  return readText(reader, field, maxLength, text);
}

/** Text without a digit usually belongs to another column. */
export function readPhone(reader: RowReader): string | null {
  const phone = readIdentifier(reader, 'phone', MAX_PHONE_LENGTH);
  return phone && !/\p{Nd}/u.test(phone) ? reader.rejectValue('phone', 'is not a phone number.') : phone;
}

export function readPriority(reader: RowReader): Priority | null {
  const text = reader.getText('priority');
  if (!text) return null;
  return (
    PRIORITIES_BY_KEY.get(buildMatchKey(text)) ??
    reader.rejectValue('priority', 'is not Low, Normal, High or Urgent.')
  );
}

function getAngleText(reader: RowReader, field: 'latitude' | 'longitude'): string {
  const text = reader.getText(field).replace(/^'/, '');
  const decimalText = SCIENTIFIC_NOTATION_PATTERN.test(text) ? String(Number(text.replace(',', '.'))) : text;
  // parseCoordinates accepts whole degrees only with a degree sign.
  return decimalText.replace(/^[+−-]?\d+$/, '$&°');
}

export function readPoint(reader: RowReader): Point | null {
  const latitudeText = getAngleText(reader, 'latitude');
  const longitudeText = getAngleText(reader, 'longitude');
  if (!latitudeText && !longitudeText) return null;
  const lat =
    parseCoordinates(`${latitudeText}; 0°`)?.lat ??
    reader.rejectValue('latitude', 'must be a number from -90 to 90.');
  const lng =
    parseCoordinates(`0°; ${longitudeText}`)?.lng ??
    reader.rejectValue('longitude', 'must be a number from -180 to 180.');
  if (lat === null || lng === null) return null;
  // Exports write 0, 0 for an unknown position.
  return lat === 0 && lng === 0 ? null : { lat, lng };
}

/** Joins an address that is spread over columns. A row with only a `point` gets its coordinates as the address. */
export function readAddress(reader: RowReader, point: Point | null): string | null {
  if (!reader.getText('address')) {
    return point
      ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`
      : reader.rejectValue('address', 'has no address. Every task needs one.');
  }
  const lines: ImportField[][] = [['houseNumber', 'address'], ['city'], ['region', 'postcode']];
  const address = lines
    .flatMap((fields) =>
      fields
        .map((field) => reader.getText(field))
        .join(' ')
        .split(/,? ?\n/),
    )
    .map((line) => line.trim())
    .filter(Boolean)
    .join(', ');
  return readText(reader, 'address', MAX_ADDRESS_LENGTH, address);
}

/** Equal for "Maya Okafor" and "OKAFOR, Maya". */
function buildUserKey(nameOrEmail: string): string {
  return nameOrEmail.includes('@') ? nameOrEmail.toLowerCase() : splitIntoWords(nameOrEmail).sort().join(' ');
}

/** Indexes the users who can take tasks by e-mail address, full name and first name. */
export function indexAssignableUsers(users: User[]): UsersByKey {
  const usersByKey: UsersByKey = new Map();
  for (const user of users.filter(isAssignable)) {
    const firstName = user.displayName.replace(/\s.*/, '');
    for (const key of new Set([user.email, user.displayName, firstName].map(buildUserKey))) {
      usersByKey.set(key, [...(usersByKey.get(key) ?? []), user]);
    }
  }
  return usersByKey;
}

export function readAssignee(reader: RowReader, usersByKey: UsersByKey): User | null {
  const text = readText(reader, 'assignee', MAX_EMAIL_LENGTH);
  if (!text || text.toLowerCase() === 'unassigned') return null;
  const [user, secondMatch] = usersByKey.get(buildUserKey(text)) ?? [];
  if (secondMatch)
    return reader.rejectValue('assignee', 'matches several employees. Write the e-mail address instead.');
  return user ?? reader.rejectValue('assignee', 'is not the name or e-mail address of an active employee.');
}
