import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sanitizeFileName } from './media';

describe('sanitizeFileName', () => {
  test.each([
    ['invoice 2291.pdf', 'invoice 2291.pdf'],
    ['Счёт №5.xlsx', 'Счёт №5.xlsx'],
    ['../../notes.txt', 'notes.txt'],
    ['C:\\scans\\page.png', 'C__scans_page.png'],
    ['report\u202efdp.exe', 'report_fdp.exe'],
    ['..', 'file'],
    ['.profile', 'file.profile'],
  ])('converts %j to %j', (fileName, expected) => {
    expect(sanitizeFileName(fileName)).toBe(expected);
  });

  test('keeps the extension of a long name', () => {
    expect(sanitizeFileName(`${'a'.repeat(300)}.pdf`)).toBe(`${'a'.repeat(60)}.pdf`);
  });

  test('returns at most 255 bytes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (stem) => {
        expect(new TextEncoder().encode(sanitizeFileName(`${stem}.extension1`)).length).toBeLessThanOrEqual(
          255,
        );
      }),
      { seed: 1 },
    );
  });
});
