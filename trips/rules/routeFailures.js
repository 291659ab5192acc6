import { describeRequestError, OFFLINE_MESSAGE } from '../../common/rules/requestErrors.js';

/** A failure detected on the device, before any request. `code` is a key of `FAILURES_BY_CODE`. */
export class RoutePreconditionError extends Error {
  constructor(code) {
    super(`Route precondition failed with code ${code}`);
    this.code = code;
  }
}

const FAILURES_BY_CODE = {
  OFFLINE: {
    title: OFFLINE_MESSAGE,
    message: 'New routes are planned online.',
    canRetry: true,
  },
  NO_POSITION: {
    title: "Your location isn't available",
    message: 'Choose a town or museum in its place.',
    canRetry: true,
  },
  SAME_ENDPOINTS: {
    title: 'Start and destination are the same',
    message: 'Change one of them to get a route.',
  },
  ROUTE_TOO_LONG: {
    title: 'That drive is too long',
    message: 'The limit is 3,000 km (1,864 mi). Split it into two trips at a city on the way.',
  },
  NO_ROAD_CONNECTION: {
    title: 'No road connects these places',
    message: 'Choose places you can drive between.',
  },
  NO_ROAD_NEARBY: {
    title: 'No road near one of these places',
    message: 'Try the nearest town instead.',
  },
};

/** Returns `{ title, message, canRetry? }` for any error raised while planning a route. */
export function describeRouteFailure(error) {
  return (
    FAILURES_BY_CODE[error.response?.data?.code ?? error.code] ?? {
      title: "The route couldn't be planned",
      message: describeRequestError(error, 'Route planning'),
      canRetry: true,
    }
  );
}
