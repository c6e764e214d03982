import { describe, expect, test } from 'vitest';
import { listFormValueIssues, listMissingFields } from './form-response';

function buildField(type, overrides = {}) {
  return { key: 'answer', label: 'Answer', type, required: true, options: ['Yes', 'No'], ...overrides };
}

function createMediaIds(count) {
  return Array.from({ length: count }, () => crypto.randomUUID());
}

describe('listMissingFields', () => {
  test.each([
    ['text', ' \n'],
    ['checkbox', false],
    ['select', ''],
    ['image', []],
    ['signature', ''],
  ])('lists a required %s field whose value is %j', (type, answer) => {
    expect(listMissingFields([buildField(type)], { answer })).toHaveLength(1);
  });

  test('takes 0 as a value', () => {
    expect(listMissingFields([buildField('number')], { answer: 0 })).toEqual([]);
  });

  test('omits an optional field', () => {
    expect(listMissingFields([buildField('text', { required: false })], {})).toEqual([]);
  });

  test('lists an unanswered field whose key is a member of Object.prototype', () => {
    expect(listMissingFields([buildField('text', { key: 'constructor' })], {})).toHaveLength(1);
  });
});

describe('listFormValueIssues', () => {
  test('accepts a response without its required values', () => {
    expect(listFormValueIssues([buildField('text')], {})).toEqual([]);
  });

  test('accepts more than 10 photos when maxItems allows them', () => {
    expect(
      listFormValueIssues([buildField('image', { maxItems: 30 })], { answer: createMediaIds(30) }),
    ).toEqual([]);
  });

  test('reports a key that the template lacks', () => {
    expect(listFormValueIssues([buildField('text')], { other: 'Yes' })).toEqual([
      { path: 'other', message: 'is not a field of the template' },
    ]);
  });

  test.each([
    ['text', 'must have at most 4000 characters', 'a'.repeat(4001)],
    ['number', 'must be a number', '12'],
    ['checkbox', 'must be a boolean', 'true'],
    ['select', "must be one of the field's options", 'Maybe'],
    ['image', 'must have at most 10 items', createMediaIds(11)],
    ['file', 'must be an array of media ids', 'invoice.pdf'],
    ['signature', 'must be SVG path data of M and L commands', 'Maya Okafor'],
  ])('reports that a %s value %s', (type, message, answer) => {
    expect(listFormValueIssues([buildField(type)], { answer })).toEqual([{ path: 'answer', message }]);
  });
});
