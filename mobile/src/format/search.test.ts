import { matchesSearch } from './search';

test.each(['', '  ', 'jose', 'NÚÑEZ', 'nunez jos'])('matches "José Núñez" with %j', (searchText) => {
  expect(matchesSearch('José Núñez', searchText)).toBe(true);
});

test('requires every word', () => {
  expect(matchesSearch('José Núñez', 'jose ramos')).toBe(false);
});
