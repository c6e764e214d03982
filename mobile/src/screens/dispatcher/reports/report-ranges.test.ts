import { resolveRange } from './report-ranges';

test.each([
  ['This week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['Last week', '2027-01-04', '2026-12-28', '2027-01-03'],
  ['Last month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['Last 30 days', '2027-01-08', '2026-12-10', '2027-01-08'],
  ['Last year', '2027-01-01', '2026-01-01', '2026-12-31'],
])('resolves "%s" on %s to %s – %s', (preset, today, startDate, endDate) => {
  expect(resolveRange(preset, today)).toEqual({ startDate, endDate });
});
