import * as z from 'zod/mini';
import { PAISE_PER_RUPEE } from '../fares.js';
import { ROUTE, SEARCH } from '../limits.js';
import { parseWholeRupees } from '../text.js';
import {
  datetimeField,
  defineId,
  defineInteger,
  defineObject,
  defineOptional,
  defineParsedText,
  genderPrefField,
  placeField,
  pointField,
  seatsField,
  vehicleTypeField,
} from './fields.js';

const FARE_MESSAGE = 'Enter the fare in whole rupees.';
const VIA_MESSAGE = `Add at most ${ROUTE.maxViaPins} pins on the way.`;
const REPEAT_MESSAGE = 'repeatDays must list weekdays from 1 (Monday) to 7 (Sunday).';
const WINDOW_MESSAGE = `windowMinutes must be ${SEARCH.windowMinutes} to ${SEARCH.widenedWindowMinutes}.`;

export const rideIdSchema = defineObject({ rideId: defineId('rideId') });
export const seriesIdSchema = defineObject({ seriesId: defineId('seriesId') });

export const publishRideSchema = defineObject({
  requestId: defineId('requestId'),
  vehicleId: z.uuid('Choose a vehicle.'),
  from: placeField,
  to: placeField,
  via: defineOptional(
    z.array(pointField, VIA_MESSAGE).check(z.maxLength(ROUTE.maxViaPins, VIA_MESSAGE)),
    [],
  ),
  departAt: datetimeField,
  seats: seatsField,
  farePerSeat: z
    .int(FARE_MESSAGE)
    .check(z.gte(0, FARE_MESSAGE), z.multipleOf(PAISE_PER_RUPEE, FARE_MESSAGE)),
  genderPref: genderPrefField,
  repeatDays: defineOptional(
    z
      .array(defineInteger(1, 7, REPEAT_MESSAGE), REPEAT_MESSAGE)
      .check(z.maxLength(7, REPEAT_MESSAGE)),
    [],
  ),
});

/** The form holds the departure as epoch milliseconds and the fare as typed rupees. */
export const offerFormSchema = z.extend(z.omit(publishRideSchema, { requestId: true }), {
  departAt: z.number('Choose a date and time.'),
  farePerSeat: defineParsedText(parseWholeRupees, FARE_MESSAGE),
});

export const searchRidesSchema = defineObject({
  from: placeField,
  to: placeField,
  departAt: datetimeField,
  vehicleType: vehicleTypeField,
  seats: seatsField,
  genderPref: genderPrefField,
  windowMinutes: defineOptional(
    defineInteger(SEARCH.windowMinutes, SEARCH.widenedWindowMinutes, WINDOW_MESSAGE),
    SEARCH.windowMinutes,
  ),
});
