import { expect, test } from 'vitest';
import { templateContentSchema } from './form-template';

const FIELD = { key: 'notes', label: 'Notes', type: 'text' };

function buildFields(count) {
  return Array.from({ length: count }, (_, index) => ({ ...FIELD, key: `field${index}` }));
}

test('makes a field optional by default', () => {
  expect(templateContentSchema.parse({ name: 'Report', fields: [FIELD] }).fields[0].required).toBe(false);
});

test('accepts 100 fields', () => {
  expect(templateContentSchema.safeParse({ name: 'Report', fields: buildFields(100) }).success).toBe(true);
});

test.each([
  ['no fields', [], 'must have at least 1 item'],
  ['101 fields', buildFields(101), 'must have at most 100 items'],
  [
    'keys that differ only in surrounding spaces',
    [FIELD, { ...FIELD, key: ' notes ' }],
    'must have unique keys',
  ],
  ['the key __proto__', [{ ...FIELD, key: '__proto__' }], 'must not be __proto__'],
  ['a blank label', [{ ...FIELD, label: ' ' }], 'must not be empty'],
  [
    'a select without options',
    [{ ...FIELD, type: 'select', options: [] }],
    'must have at least 1 item when type is select',
  ],
  ['a repeated option', [{ ...FIELD, type: 'select', options: ['Yes', 'Yes'] }], 'must not have duplicates'],
  ['maxItems 0', [{ ...FIELD, type: 'image', maxItems: 0 }], 'must be between 1 and 30'],
  ['maxItems 31', [{ ...FIELD, type: 'image', maxItems: 31 }], 'must be between 1 and 30'],
])('refuses a template with %s', (_description, fields, message) => {
  expect(templateContentSchema.safeParse({ name: 'Report', fields }).error.issues).toMatchObject([
    { message },
  ]);
});
