import { pickSeriesChanges } from './input-changes';

const BASE_INPUTS = {
  title: 'Check cooler',
  location: { address: '1420 P Street NW', lat: 38.9, lng: -77 },
  window: { windowStart: '2027-03-01T09:00:00.000Z', windowEnd: '2027-03-01T10:00:00.000Z' },
  repeat: { recurrence: { frequency: 'daily' }, endDate: null },
  priority: 'normal',
  clientName: '',
  clientPhone: '',
  comments: '',
  reference: '',
  assigneeId: null,
  templateId: null,
  siteId: null,
  checkInRadiusM: 150,
  serviceDurationMinutes: 30,
};

function pickChanges(changedInputs) {
  return pickSeriesChanges(BASE_INPUTS, { ...BASE_INPUTS, ...changedInputs }, 'UTC');
}

test('sends the address with a moved pin', () => {
  const location = { ...BASE_INPUTS.location, lat: 38.91 };
  expect(pickChanges({ location })).toEqual({ ...location, siteId: null });
});

test('sends both times when one changes', () => {
  const window = { ...BASE_INPUTS.window, windowEnd: '2027-03-01T11:00:00.000Z' };
  expect(pickChanges({ window })).toEqual({ startTime: '09:00', endTime: '11:00', endDayOffset: 0 });
});

test('starts a new recurrence on the date of the window', () => {
  const recurrence = { frequency: 'monthly', dayOfMonth: 1 };
  expect(pickChanges({ repeat: { recurrence, endDate: null } })).toEqual({
    recurrence,
    startDate: '2027-03-01',
  });
});

test('keeps startDate when only endDate changes', () => {
  expect(pickChanges({ repeat: { ...BASE_INPUTS.repeat, endDate: '2027-04-01' } })).toEqual({
    endDate: '2027-04-01',
  });
});
