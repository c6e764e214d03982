import { formatNumberInput, parseNumberInput } from './number-input';

describe('parseNumberInput', () => {
  test.each([
    ['0', '.', 0],
    ['-3.5', '.', -3.5],
    [' 12. ', '.', 12],
    ['1.234', '.', 1.234],
    ['3,5', ',', 3.5],
    [',5', ',', 0.5],
    ['3.5', ',', 3.5],
    ['0.125', ',', 0.125],
  ])('reads %j with the separator %j as %d', (text, decimalSeparator, expected) => {
    expect(parseNumberInput(text, decimalSeparator)).toBe(expected);
  });

  test.each([
    ['', '.'],
    ['-', '.'],
    ['1e3', '.'],
    ['12 kg', '.'],
    ['1,234', '.'],
    ['1.234', ','],
    ['1.234,5', ','],
    ['1234567890123456', '.'],
  ])('refuses %j with the separator %j', (text, decimalSeparator) => {
    expect(parseNumberInput(text, decimalSeparator)).toBeNull();
  });
});

describe('formatNumberInput', () => {
  test.each([
    [-1234.5678, ',', '-1234,5678'],
    [0.0000001, '.', '0.0000001'],
  ])('writes %d with the separator %j as %j', (value, decimalSeparator, expected) => {
    expect(formatNumberInput(value, decimalSeparator)).toBe(expected);
  });
});
