import { Formatter } from './formatter';

const LOCALE = { languageTag: 'en-US', decimalSeparator: '.', uses24HourClock: true };
const NOW = new Date('2027-01-08T14:41:00Z');

function createFormatter({ timezone = 'America/New_York', ...locale } = {}) {
  return new Formatter(timezone, { ...LOCALE, ...locale });
}

test("formats a time in the company's timezone", () => {
  expect(createFormatter({ timezone: 'Asia/Kolkata' }).formatTime(NOW)).toBe('20:11');
});

test('formats a time on a 12-hour clock when the device uses one', () => {
  expect(createFormatter({ uses24HourClock: false }).formatTime('2027-01-08T19:05:00Z')).toMatch(
    /^2:05\sPM$/,
  );
});

test("formats a date in the device's locale", () => {
  expect(createFormatter({ languageTag: 'de-DE' }).formatDate('2027-01-08', 'long')).toBe(
    'Freitag, 8. Januar',
  );
});

test("decides which date is today in the company's timezone", () => {
  expect(createFormatter({ timezone: 'Pacific/Auckland' }).formatRelativeDate('2027-01-09', NOW)).toBe(
    'Today',
  );
});

test('adds the year to a date of another year', () => {
  expect(createFormatter().formatRelativeDate('2026-12-20', NOW)).toBe('Dec 20, 2026');
});

test.each([
  ['within one morning', '2027-01-08T16:00:00Z', /^10:00 – 11:00\sAM$/],
  ['across noon', '2027-01-08T18:00:00Z', /^10:00\sAM – 1:00\sPM$/],
  ['until the next morning', '2027-01-09T14:00:00Z', /^10:00\sAM – Jan 9, 9:00\sAM$/],
])('formats a window %s on a 12-hour clock', (_description, windowEnd, expected) => {
  const window = { windowStart: '2027-01-08T15:00:00Z', windowEnd };
  expect(createFormatter({ uses24HourClock: false }).formatWindow(window)).toMatch(expected);
});

test('names the end date of a window that crosses midnight', () => {
  const window = { windowStart: '2027-01-09T03:00:00Z', windowEnd: '2027-01-09T07:00:00Z' };
  expect(createFormatter().formatWindow(window)).toBe('22:00 – Jan 9, 02:00');
});

test.each([
  [80.4, '80\u00a0m'],
  [999.6, '1\u00a0km'],
  [1649, '1.6\u00a0km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(createFormatter().formatDistance(distanceM)).toBe(expected);
});
