import { chooseAddressText } from './address-text';

const HOUSE = { label: '1420 P Street NW, Washington', matchLevel: 'address', isHighConfidence: true };
const STREET = { label: 'P Street NW, Washington', matchLevel: 'street', isHighConfidence: false };

test('completes a partly typed address', () => {
  expect(chooseAddressText('1420 p st', HOUSE)).toBe(HOUSE.label);
});

test('corrects a typo', () => {
  expect(chooseAddressText('1420 P Stret', HOUSE)).toBe(HOUSE.label);
});

test.each(['1420 P St NW, Suite 300', '1420 P St Apt B', '1420 P St Apt 1', '1420 P St #1'])(
  'keeps the unit of %s',
  (typedText) => {
    expect(chooseAddressText(typedText, HOUSE)).toBe(typedText);
  },
);

test('keeps the unit when the pin of the same house needs confirmation', () => {
  expect(chooseAddressText('1420 P St Apt 4', { ...HOUSE, isHighConfidence: false })).toBe('1420 P St Apt 4');
});

test('takes the label when the dispatcher chooses another house', () => {
  expect(chooseAddressText('1421 P St', { ...HOUSE, isHighConfidence: false })).toBe(HOUSE.label);
});

test('keeps a house number that only matched its street', () => {
  expect(chooseAddressText('9000 P Street NW', STREET)).toBe('9000 P Street NW');
});
