import { formatOnTimePercent } from './report-figures';

test.each([
  [null, '–'],
  [0, '0%'],
  [66.67, '67%'],
  [99.8, '99%'],
  [100, '100%'],
])('formats an onTimePercent of %s as %s', (onTimePercent, expectedText) => {
  expect(formatOnTimePercent({ onTimePercent })).toBe(expectedText);
});
