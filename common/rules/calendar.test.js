import { getZonedDateTime } from './calendar.js';

// Jest's device time zone is America/Chicago, which skips 02:00 to 03:00 on 2027-03-14.
test.each([
  ["in the device's DST gap", '2027-03-14T12:30Z', 'Pacific/Honolulu', '2027-03-14', '02:30'],
  ['a minute before DST starts', '2027-03-14T06:59Z', 'America/New_York', '2027-03-14', '01:59'],
  ['as DST starts', '2027-03-14T07:00Z', 'America/New_York', '2027-03-14', '03:00'],
  ['in the repeated hour', '2027-11-07T06:30Z', 'America/New_York', '2027-11-07', '01:30'],
  ['with a half-hour offset', '2027-01-09T03:00Z', 'America/St_Johns', '2027-01-08', '23:30'],
  ['with a zero offset', '2027-01-09T00:00Z', 'Europe/London', '2027-01-09', '00:00'],
])('converts an instant %s', (_description, timestamp, timeZone, date, time) => {
  expect(getZonedDateTime(new Date(timestamp), timeZone)).toEqual({ date, time });
});
