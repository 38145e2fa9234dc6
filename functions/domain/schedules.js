import { DAY_MS, SCHEDULE } from './limits.js';
import { getIsoWeekday } from './time.js';

/** `toleranceMs` accepts a past `departAt` whose search window still reaches the future. */
export function getDepartureRefusal(departAt, now, toleranceMs = 0) {
  if (departAt + toleranceMs <= now) return 'time_in_past';
  return departAt > now + SCHEDULE.horizonMs ? 'time_too_far' : null;
}

/** Returns the first departure on one of `repeatDays` that is not before `earliestDepartAt`. */
export function findNextDeparture(earliestDepartAt, repeatDays) {
  let departAt = earliestDepartAt;
  while (!repeatDays.includes(getIsoWeekday(departAt))) departAt += DAY_MS;
  return departAt;
}

/**
 * Lists the departures on `repeatDays` from `firstDepartAt` that are between `now` and the horizon.
 */
export function listDepartures(firstDepartAt, repeatDays, now) {
  const departures = [];
  for (let departAt = firstDepartAt; departAt <= now + SCHEDULE.horizonMs; departAt += DAY_MS) {
    if (departAt > now && repeatDays.includes(getIsoWeekday(departAt))) departures.push(departAt);
  }
  return departures;
}
