import { convertToBoardFilters, convertToTaskFilters } from './board-filters';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const FRIDAY = '2027-01-15';

function getDateShownOnTuesday(dateOpenedOnMonday) {
  const filters = convertToBoardFilters(
    { startDate: dateOpenedOnMonday, endDate: dateOpenedOnMonday },
    MONDAY,
  );
  return convertToTaskFilters(filters, '', TUESDAY).startDate;
}

test('a Board opened on today follows the current date', () => {
  expect(getDateShownOnTuesday(MONDAY)).toBe(TUESDAY);
});

test('a Board opened on another date keeps that date', () => {
  expect(getDateShownOnTuesday(FRIDAY)).toBe(FRIDAY);
});
