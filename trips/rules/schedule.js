import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { getZonedDateTime, MS_PER_MINUTE } from '../../common/rules/calendar.js';
import { getDistanceKm, METERS_PER_KM } from '../../common/rules/geometry.js';
import { getOpenStatus } from '../../museums/rules/hours.js';
import { getRouteLengthKm } from './corridor.js';

export const MORNING_DEPARTURE_TIME = '09:00';
// A visit that ends before 5 AM is followed by the morning of the same date.
const HOURS_TO_NEXT_MORNING_DATE = 19;
const TIME_STEP_MINUTES = 5;
const PARKING_MINUTES = 5;
// Local streets: 1.3 km of road per straight-line kilometer, at 40 km/h.
const CIRCUITY_FACTOR = 1.3;
const LOCAL_MINUTES_PER_KM = 1.5;
const MAX_DIRECT_LEG_KM = 10;
const EMPTY_LEG = { distanceKm: 0, minutes: 0 };

/** Returns `{ distanceKm, minutes }` between two `{ point, roadKm, offRouteKm }` waypoints. */
function estimateDrive(from, to, routeMinutesPerKm) {
  const routeKm = to.roadKm - from.roadKm;
  const detourKm = (from.offRouteKm + to.offRouteKm) * CIRCUITY_FACTOR;
  const routeLeg = {
    distanceKm: routeKm + detourKm,
    minutes: routeKm * routeMinutesPerKm + detourKm * LOCAL_MINUTES_PER_KM,
  };
  if (routeKm > MAX_DIRECT_LEG_KM) return routeLeg;

  // Between two museums in one town, the driver does not return to the route.
  const directKm = getDistanceKm(from.point, to.point) * CIRCUITY_FACTOR;
  const directLeg = { distanceKm: directKm, minutes: directKm * LOCAL_MINUTES_PER_KM };
  return directLeg.minutes < routeLeg.minutes ? directLeg : routeLeg;
}

function roundUpToMultiple(value, step) {
  return Math.ceil(value / step) * step;
}

/** Returns the timestamp of the first multiple of `TIME_STEP_MINUTES` at or after `instant`. */
export function roundUpToTimeStep(instant) {
  return roundUpToMultiple(instant.getTime(), TIME_STEP_MINUTES * MS_PER_MINUTE);
}

/** Adds parking to `estimateDrive` and rounds it, so that the displayed legs and times add up. */
function estimateLeg(from, to, routeMinutesPerKm) {
  const { distanceKm, minutes } = estimateDrive(from, to, routeMinutesPerKm);
  return {
    distanceKm,
    minutes: roundUpToMultiple(Math.round(minutes) + PARKING_MINUTES, TIME_STEP_MINUTES),
  };
}

// Hours are checked at the rounded time, so the displayed time and status always agree.
function getArrivalDate(leaveAt, leg) {
  return new Date(roundUpToTimeStep(leaveAt) + leg.minutes * MS_PER_MINUTE);
}

function getNextMorning(instant, timeZone) {
  const { date } = getZonedDateTime(addHours(instant, HOURS_TO_NEXT_MORNING_DATE), timeZone);
  return fromZonedTime(`${date}T${MORNING_DEPARTURE_TIME}`, timeZone);
}

function scheduleVisit(museum, item, earliestArrivalAt) {
  const { opensAt } = getOpenStatus(museum, earliestArrivalAt);
  const nextOpening = opensAt?.dayOffset <= 1 ? opensAt : undefined;
  const arrivalAt =
    item.waitsForOpening && nextOpening
      ? fromZonedTime(`${nextOpening.date}T${nextOpening.time}`, museum.timeZone)
      : earliestArrivalAt;
  const visitEndAt = addMinutes(arrivalAt, item.visitMinutes);
  const leaveAt = item.isOvernight ? getNextMorning(visitEndAt, museum.timeZone) : visitEndAt;
  return { item, nextOpening, arrivalAt, visitEndAt, leaveAt };
}

/**
 * Times the drive past `locations`, the results of `findCorridorMuseums`. Returns `entries`, each
 * `{ museum, roadKm, offRouteKm, leg, arrivalAt }`, and the `destination`'s `{ leg, arrivalAt }`.
 * A stop's entry also has `item`, `visitEndAt`, `leaveAt` and, if it is closed on arrival but
 * opens by the next day, `nextOpening`.
 */
export function scheduleTrip({ trip, locations, departureDate }) {
  const itemsByMuseumId = new Map(trip.itineraryItems.map((item) => [item.museumId, item]));
  const totalKm = trip.distanceM / METERS_PER_KM;
  // The simplified line is slightly shorter than the road.
  const roadKmPerLineKm = totalKm / (getRouteLengthKm(trip.geometry) || 1);
  const routeMinutesPerKm = trip.durationS / 60 / (totalKm || 1);
  let origin = { point: trip.start, roadKm: 0, offRouteKm: 0, leaveAt: departureDate };

  const entries = locations.map(({ museum, alongRouteKm, offRouteKm }) => {
    const roadKm = alongRouteKm * roadKmPerLineKm;
    const waypoint = { point: museum, roadKm, offRouteKm };
    const isStart = origin.point.museumId === museum.id;
    const leg = isStart ? EMPTY_LEG : estimateLeg(origin, waypoint, routeMinutesPerKm);
    const arrivalAt = getArrivalDate(origin.leaveAt, leg);
    const entry = { museum, roadKm, offRouteKm, leg, arrivalAt };
    const item = itemsByMuseumId.get(museum.id);
    if (!item) return entry;

    const visit = scheduleVisit(museum, item, arrivalAt);
    origin = { ...waypoint, leaveAt: visit.leaveAt };
    return { ...entry, ...visit };
  });

  const end = { point: trip.end, roadKm: totalKm, offRouteKm: 0 };
  const leg = estimateLeg(origin, end, routeMinutesPerKm);
  return { entries, destination: { leg, arrivalAt: getArrivalDate(origin.leaveAt, leg) } };
}
