import fc from 'fast-check';
import { MS_PER_MINUTE } from '../../common/rules/calendar.js';
import { createHours, createMembership, createMuseum, NOW } from '../../test/support/fixtures.js';
import { createMemberContext } from '../../test/support/widgetFixtures.js';
import { createWidgetTimeline } from './timeline.js';
import { createWidgetModel } from './widgetModel.js';

function createTimeline(overrides, now = NOW) {
  return createWidgetTimeline(createMemberContext(overrides), now);
}

/** Returns `[ISO minute, text]` for each entry at which `getText` of the first row changes. */
function listChanges(timeline, getText = (row) => row.subtitle.text) {
  return timeline
    .map(({ date, model }) => [date.toISOString().slice(0, 16), getText(model.rows[0])])
    .filter(([, text], index, changes) => text !== changes[index - 1]?.[1]);
}

test('has one prompt entry without a location', () => {
  const timeline = createTimeline({ location: null });

  expect(timeline.map(({ model }) => model.message)).toEqual(['Open the app to set location']);
});

test('has an entry at least every 30 minutes for two days', () => {
  const entries = createTimeline({ museums: [createMuseum()] }).slice(0, -1);

  const gapsMs = entries.slice(1).map(({ date }, index) => date - entries[index].date);

  expect(Math.max(...gapsMs)).toBe(1_800_000);
  expect(entries.at(-1).date.toISOString()).toBe('2027-01-10T18:00:00.000Z');
});

test("has an entry at each opening, closing and midnight in the museum's time zone", () => {
  const hours = createHours({ open: '09:45', close: '16:10' });
  const museums = [createMuseum({ hours, timeZone: 'America/New_York' })];

  expect(listChanges(createTimeline({ museums })).slice(0, 4)).toEqual([
    ['2027-01-08T18:00', 'Open until 4:10 PM'],
    ['2027-01-08T21:10', 'Closed, opens Sat 9:45 AM'],
    ['2027-01-09T05:00', 'Closed, opens 9:45 AM'],
    ['2027-01-09T14:45', 'Open until 4:10 PM'],
  ]);
});

test('closes at the clock change when daylight saving skips the closing time', () => {
  const museums = [createMuseum({ hours: createHours({ open: '20:00', close: '02:15' }) })];

  const changes = listChanges(createTimeline({ museums }, new Date('2027-03-10T18:00:00Z')));

  expect(changes).toContainEqual(['2027-03-14T08:00', 'Closed, opens 8 PM']);
});

test("expires a card at the device's midnight and drops coverage in the last entry", () => {
  const timeline = createTimeline({
    museums: [createMuseum({ timeZone: 'America/Los_Angeles' })],
    memberships: [createMembership({ expiry: '2027-01-12' })],
  });

  expect(listChanges(timeline, (row) => row.coverage?.label)).toEqual([
    ['2027-01-08T18:00', 'Covered'],
    ['2027-01-13T06:00', 'Expired'],
    ['2027-01-16T06:00', undefined],
  ]);
});

test('ends in an entry that claims no open status', () => {
  const { model } = createTimeline().at(-1);

  expect(model.rows[0].accessibilityLabel).toBe('Lakeside Gallery, 0.0 mi, Chicago, IL');
});

test('ends early when the entry limit is reached', () => {
  const museums = ['05', '10', '20'].map((minute) =>
    createMuseum({ hours: createHours({ open: `09:${minute}`, close: `17:${minute}` }) }),
  );

  const timeline = createTimeline({ museums });

  expect(timeline).toHaveLength(128);
  expect(timeline.at(-1).model.message).toBe('Tap to refresh');
});

test('agrees with the rules every 10 minutes across daylight saving changes and holidays', () => {
  const stepMs = 10 * MS_PER_MINUTE;
  const timeArbitrary = fc
    .tuple(
      fc.constantFrom('00', '01', '02', '03', '09', '17', '23'),
      fc.constantFrom('00', '20', '50'),
    )
    .map((parts) => parts.join(':'));
  const museumArbitrary = fc
    .record({
      timeZone: fc.constantFrom('America/Chicago', 'America/St_Johns', 'Europe/London'),
      hours: fc.record({ open: timeArbitrary, close: timeArbitrary }).map(createHours),
    })
    .map(createMuseum);
  const startArbitrary = fc.constantFrom('2027-03-10', '2027-03-24', '2027-10-27', '2027-11-03');

  fc.assert(
    fc.property(museumArbitrary, startArbitrary, (museum, startDate) => {
      const context = createMemberContext({ museums: [museum] });
      const timeline = createWidgetTimeline(context, new Date(startDate));
      const mismatchedDates = [];
      for (
        let date = timeline[0].date;
        date < timeline.at(-1).date;
        date = new Date(date.getTime() + stepMs)
      ) {
        const [actualRow] = timeline.findLast((entry) => entry.date <= date).model.rows;
        const [expectedRow] = createWidgetModel(context, date).rows;
        if (actualRow.accessibilityLabel !== expectedRow.accessibilityLabel)
          mismatchedDates.push(date);
      }
      expect(mismatchedDates).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
