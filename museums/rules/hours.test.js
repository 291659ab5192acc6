import fc from 'fast-check';
import catalog from '../../data/museums.json';
import { createHours, createMuseum, NOW } from '../../test/support/fixtures.js';
import { getOpenStatus, getWeekSchedule, isWithinOpeningHours } from './hours.js';
import { describeDaySchedule, describeOpenStatus } from './hoursText.js';

const FRIDAY = 5;
const SATURDAY = 6;

function getStatusText(museumFields, timestamp = NOW) {
  const museum = createMuseum({ hours: createHours(), ...museumFields });
  const { label, detail } = describeOpenStatus(getOpenStatus(museum, new Date(timestamp)));
  return label + detail;
}

describe('windows', () => {
  test.each([
    ['09:59', 'Closed, opens 10 AM'],
    ['10:00', 'Open until 5 PM'],
    ['16:59', 'Open until 5 PM'],
    ['17:00', 'Closed, opens Sat 10 AM'],
  ])('a 10:00 to 17:00 window reads, at %s, "%s"', (time, expectedText) => {
    expect(getStatusText({}, `2027-01-08T${time}-06:00`)).toBe(expectedText);
  });

  test("uses the museum's weekday rather than the device's", () => {
    const fields = { timeZone: 'Pacific/Guam', hours: createHours({ weekdays: [SATURDAY] }) };

    expect(getStatusText(fields, '2027-01-08T19:00-06:00')).toBe('Open until 5 PM');
  });

  test('applies daylight saving time on the day it starts', () => {
    expect(getStatusText({ timeZone: 'America/New_York' }, '2027-03-14T14:00Z')).toBe(
      'Open until 5 PM',
    );
  });

  test('finds the earliest later window of an unordered day', () => {
    const hours = [
      ...createHours({ open: '18:00', close: '20:00' }),
      ...createHours({ open: '13:30' }),
    ];

    expect(getStatusText({ hours })).toBe('Closed, opens 1:30 PM');
  });

  test.each([
    ['17:00', '20:00', 'Open until 8 PM'],
    ['10:00', '21:00', 'Open until 9 PM'],
    ['11:00', '14:00', 'Open until 5 PM'],
    ['17:00', '01:00', 'Open until 1 AM'],
    ['17:30', '20:00', 'Open until 5 PM'],
  ])('10:00 to 17:00 plus a window from %s to %s reads "%s"', (open, close, expectedText) => {
    const hours = [...createHours({ open, close }), ...createHours()];

    expect(getStatusText({ hours })).toBe(expectedText);
  });

  test.each(['2027-01-08T23:00-06:00', '2027-01-09T00:30-06:00'])(
    'an overnight Friday window is open at %s',
    (timestamp) => {
      const hours = createHours({ weekdays: [FRIDAY], open: '18:00', close: '01:00' });

      expect(getStatusText({ hours }, timestamp)).toBe('Open until 1 AM');
    },
  );
});

describe('unlisted hours', () => {
  test('is unknown without hours or appointment days', () => {
    expect(getStatusText({ hours: [] })).toBe('Hours not listed');
  });

  test('is unknown outside every season', () => {
    const hours = createHours({ season: { start: '05-01', end: '10-31' } });

    expect(getStatusText({ hours })).toBe('Hours not listed');
  });

  test('includes the last day of a season that wraps the year', () => {
    const hours = createHours({ season: { start: '11-01', end: '01-08' } });

    expect(getStatusText({ hours })).toBe('Open until 5 PM');
  });

  test('qualifies hours that are over 18 months old', () => {
    expect(getStatusText({ hoursUpdatedAt: '2025-07-07' })).toBe('Usually open until 5 PM');
  });
});

describe('closures and holidays', () => {
  test('a closure on the next day ends an overnight window at midnight', () => {
    const fields = { hours: createHours({ close: '01:00' }), closures: [{ date: '2027-01-09' }] };

    expect(getStatusText(fields)).toBe('Open until 12 AM');
  });

  test('skips closure dates when it finds the next opening', () => {
    const closures = [{ date: '2027-01-08' }, { date: '2027-01-09' }];

    expect(getStatusText({ closures })).toBe('Closed, opens Sun 10 AM');
  });

  test.each([
    ['Martin Luther King Jr. Day', '2027-01-18', {}],
    ['Easter', '2027-03-28', {}],
    ['December 24', '2026-12-24', {}],
    ['Victoria Day in Ontario', '2027-05-24', { country: 'CA', region: 'ON' }],
  ])('does not claim to be open on %s', (_holidayName, date, museumFields) => {
    expect(getStatusText(museumFields, `${date}T12:00-06:00`)).toBe('Holiday hours may differ');
  });

  test("ignores another country's holiday", () => {
    expect(getStatusText({}, '2027-07-01T12:00-05:00')).toBe('Open until 5 PM');
  });

  test('does not promise an opening on a holiday', () => {
    expect(getStatusText({}, '2027-01-17T18:00-06:00')).toBe('Closed');
  });
});

describe('appointment days', () => {
  test('applies on a weekday without public hours', () => {
    expect(getStatusText({ hours: [], appointmentOnly: [{ weekday: FRIDAY }] })).toBe(
      'By appointment',
    );
  });

  test('the week schedule prefers public hours to an appointment on the same weekday', () => {
    const museum = createMuseum({
      hours: createHours({ weekdays: [FRIDAY] }),
      appointmentOnly: [{ weekday: FRIDAY }, { weekday: SATURDAY }],
    });

    const dayTexts = getWeekSchedule(museum, NOW).slice(0, 3).map(describeDaySchedule);

    expect(dayTexts).toEqual(['10 AM – 5 PM', 'By appointment', 'Closed']);
  });
});

test('isWithinOpeningHours agrees with getOpenStatus for catalog museums', () => {
  const instantArbitrary = fc
    .nat(365 * 48)
    .map((step) => new Date(NOW.getTime() + step * 1_800_000));
  const property = fc.property(
    fc.constantFrom(...catalog.museums),
    instantArbitrary,
    (museum, now) => {
      const isOpen = ['open', 'holiday'].includes(getOpenStatus(museum, now).status);

      expect(isWithinOpeningHours(museum, now)).toBe(isOpen);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
