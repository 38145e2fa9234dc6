import { RATING } from '../limits.js';
import { RATING_TAGS } from '../ratings.js';
import { PAYMENT_METHODS } from '../statuses.js';
import {
  defineChoice,
  defineId,
  defineList,
  defineInteger,
  defineObject,
  defineOptional,
  defineText,
  placeField,
  seatsField,
} from './fields.js';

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
  method: defineChoice(PAYMENT_METHODS, 'Choose card or UPI.'),
});

export const cancelBookingSchema = defineObject({
  bookingId,
  expectedRefund: defineInteger(0, Infinity, 'expectedRefund must be whole paise.').nullish(),
});

const TAGS_MESSAGE = 'Choose tags from the list.';

export const rateBookingSchema = defineObject({
  bookingId,
  stars: defineInteger(1, 5, 'Choose 1 to 5 stars.'),
  tags: defineOptional(
    defineList(defineChoice(RATING_TAGS, TAGS_MESSAGE), RATING_TAGS.length, TAGS_MESSAGE),
    [],
  ),
  comment: defineOptional(
    defineText({
      minLength: 0,
      maxLength: RATING.maxCommentLength,
      message: 'The comment must be text.',
    }),
    '',
  ),
});

export const sosEventIdSchema = defineObject({ eventId: defineId('eventId') });
