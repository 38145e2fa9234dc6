import { formatRupees } from './fares.js';
import { describeOverlap } from './offers.js';
import { REFUSAL_MESSAGES } from './refusals.js';
import { getRideEnds } from './routes.js';
import { formatCount } from './text.js';
import { formatDateTime } from './time.js';

export const DEFAULT_NOTIFICATIONS = Object.freeze({
  bookings: true,
  trips: true,
  network: true,
  account: true,
});

export const CANCEL_REASON_MESSAGES = Object.freeze({
  hold_expired: 'The payment was not completed within 10 minutes.',
  trip_started: 'The trip started before the payment was completed.',
  rider_cancelled: 'Cancelled by the rider.',
  pilot_cancelled: 'Cancelled by the owner-pilot.',
  pilot_unavailable: 'The owner-pilot is no longer available.',
  rider_unavailable: 'The rider is no longer available.',
  not_started: 'The owner-pilot did not start the trip.',
  no_show: 'The rider did not come to the pickup point.',
  trip_timed_out: 'The trip was closed before the rider was picked up.',
  verifier_refund: 'Refunded by Veldam after a report.',
});

const describeTrip = ({ ride, departAt }) =>
  `${ride.from.label} to ${ride.to.label}, ${formatDateTime(departAt)}`;

export const buildConfirmationMessage = (booking) => ({
  category: 'bookings',
  title: 'Booking confirmed',
  body: describeTrip(booking),
});

export const buildNewBookingMessage = (booking) => ({
  category: 'bookings',
  title: `${booking.rider.name} booked ${formatCount(booking.seats, 'seat')}`,
  body: describeTrip(booking),
});

export const buildCancellationMessage = (booking) => ({
  category: 'bookings',
  title: 'Booking cancelled',
  body: `${describeTrip(booking)}. ${CANCEL_REASON_MESSAGES[booking.cancelReason]}`,
});

export const buildSurplusRefundMessage = (booking, amount) => ({
  category: 'bookings',
  title: `We are refunding ${formatRupees(amount)}`,
  body: `This payment could not be used for ${describeTrip(booking)}.`,
});

export const buildSeriesStoppedMessage = ({ from, to }) => ({
  category: 'bookings',
  title: 'Your repeating ride has stopped',
  body: `${from.label} to ${to.label}. ${REFUSAL_MESSAGES.out_of_area}`,
});

export const buildSkippedRideMessage = (ride) => ({
  category: 'bookings',
  title: 'A repeating ride was skipped',
  body: describeOverlap(ride),
});

export const buildDecisionMessage = (subject, { state, rejectReason }) => ({
  category: 'account',
  title: `Your ${subject} verification was ${state}`,
  body: rejectReason ?? 'Thank you for keeping Veldam safe.',
});

export const buildTripStartedMessage = (booking) => ({
  category: 'trips',
  title: `${booking.pilot.name} has started the trip`,
  body: `Look for ${booking.plate} at ${booking.ride.from.label}.`,
});

export const buildFollowerMessage = (ride) => ({
  category: 'network',
  title: `${ride.pilot.name} posted a ride on your route`,
  body: describeTrip({ ride: getRideEnds(ride), departAt: ride.departAt }),
});
