import { formatFareRange, getFareRange } from './fares.js';
import { Refusal } from './refusals.js';
import { getRouteRefusal, measureRouteKm } from './routes.js';
import { getDepartureRefusal } from './schedules.js';
import { formatDateTime } from './time.js';

export const getOfferRoute = ({ from, via = [], to }) => [from, ...via, to];

/** Throws a Refusal whose `field` names the offer field that breaks a rule. */
export function assertValidOffer(offer, vehicle, now) {
  const route = getOfferRoute(offer);
  const routeRefusal = getRouteRefusal(route);
  if (routeRefusal) throw new Refusal(routeRefusal, { field: 'via' });

  const departureRefusal = getDepartureRefusal(offer.departAt, now);
  if (departureRefusal) throw new Refusal(departureRefusal, { field: 'departAt' });

  if (offer.seats > vehicle.seats) throw new Refusal('too_many_seats', { field: 'seats' });

  const fareRange = getFareRange(measureRouteKm(route));
  if (offer.farePerSeat < fareRange.min || offer.farePerSeat > fareRange.max) {
    const message = `Choose a fare from ${formatFareRange(fareRange)} for this route.`;
    throw new Refusal('fare_out_of_range', { field: 'farePerSeat', message });
  }
}

export const describeOverlap = ({ departAt }) =>
  `You already offer a ride around ${formatDateTime(departAt)}.`;
