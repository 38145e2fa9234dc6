import * as z from 'zod/mini';
import { PAYMENT_METHODS } from '../statuses.js';
import { defineId, defineObject, placeField, seatsField } from './fields.js';

const bookingId = defineId('bookingId');

export const bookingIdSchema = defineObject({ bookingId });

export const bookRideSchema = defineObject({
  requestId: defineId('requestId'),
  rideId: defineId('rideId'),
  seats: seatsField,
  from: placeField,
  to: placeField,
});

export const startCheckoutSchema = defineObject({
  bookingId,
  method: z.enum(PAYMENT_METHODS, 'Choose card or UPI.'),
});

export const cancelBookingSchema = defineObject({
  bookingId,
  expectedRefund: z.nullish(z.int('expectedRefund must be whole paise.')),
});
