import { MINUTE_MS } from '@waypost/domain/time';
import { locateEvent, measureVisit } from './visit-route';

function buildTime(timeOfDay) {
  return `2027-01-08T${timeOfDay}:00.000Z`;
}

const NOW = new Date(buildTime('11:00'));
const ACCEPTANCE = { toStatus: 'accepted', userId: 'maya' };
const TRACK = {
  segments: [
    [
      { lat: 1, lng: 1, at: buildTime('09:00') },
      { lat: 2, lng: 2, at: buildTime('09:03') },
    ],
  ],
};

function measureMinutes(task, { events = [], track = TRACK } = {}) {
  const { travelMs, onSiteMs } = measureVisit(
    { task: { checkedInAt: buildTime('09:20'), ...task }, events },
    track,
    NOW,
  );
  return { travel: travelMs && travelMs / MINUTE_MS, onSite: onSiteMs && onSiteMs / MINUTE_MS };
}

function locateComment(fields) {
  return locateEvent(
    { lat: null, lng: null, userId: 'maya', at: buildTime('09:02'), ...fields },
    { events: [ACCEPTANCE] },
    TRACK,
  );
}

describe('measureVisit', () => {
  test('splits a completed visit at the check-in', () => {
    expect(measureMinutes({ status: 'completed', completedAt: buildTime('10:05') })).toEqual({
      travel: 20,
      onSite: 45,
    });
  });

  test('ends the time on site at a cancellation', () => {
    const events = [{ fromStatus: 'in_progress', toStatus: 'cancelled', at: buildTime('09:30') }];
    expect(measureMinutes({ status: 'cancelled' }, { events }).onSite).toBe(10);
  });

  test('does not count a rejected check-in as an arrival', () => {
    expect(measureMinutes({ status: 'accepted' })).toEqual({ travel: 120, onSite: null });
  });

  test('has no travel time without a track', () => {
    expect(measureMinutes({ status: 'in_progress' }, { track: { segments: [] } })).toEqual({
      travel: null,
      onSite: 100,
    });
  });
});

describe('locateEvent', () => {
  test("prefers the event's own position", () => {
    expect(locateComment({ lat: 5, lng: 6 })).toEqual({ lat: 5, lng: 6 });
  });

  test('takes the fix that is closest in time', () => {
    expect(locateComment({})).toMatchObject({ lat: 2, lng: 2 });
  });

  test('returns null when no fix is close in time', () => {
    expect(locateComment({ at: buildTime('09:10') })).toBeNull();
  });

  test("does not put a dispatcher's event on the employee's track", () => {
    expect(locateComment({ userId: 'sam' })).toBeNull();
  });
});
