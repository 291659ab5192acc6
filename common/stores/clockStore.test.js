import { startClock, stopClock, useClockStore } from './clockStore.js';

function startClockAt(timestamp) {
  jest.useFakeTimers({ now: new Date(timestamp) });
  startClock();
}

afterEach(stopClock);

test('ticks at the start of the next minute', () => {
  startClockAt('2027-01-08T18:00:45Z');

  jest.advanceTimersByTime(20_000);

  expect(useClockStore.getState().now.toISOString()).toBe('2027-01-08T18:01:00.000Z');
});

test("changes today only at the device's midnight", () => {
  startClockAt('2027-01-08T23:58:00-06:00');

  jest.advanceTimersByTime(5 * 60_000);

  expect(useClockStore.getState().today.toISOString()).toBe('2027-01-09T06:00:00.000Z');
});
