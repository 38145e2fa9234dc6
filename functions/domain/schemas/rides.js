import { PAISE_PER_RUPEE } from '../fares.js';
import { ROUTE, SEARCH } from '../limits.js';
import { parseWholeRupees } from '../text.js';
import {
  DATETIME_MESSAGE,
  datetimeField,
  defineId,
  defineInteger,
  defineList,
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
  vehicleId: defineId('vehicleId', 'Choose a vehicle.'),
  from: placeField,
  to: placeField,
  via: defineOptional(defineList(pointField, ROUTE.maxViaPins, VIA_MESSAGE), []),
  departAt: datetimeField,
  seats: seatsField,
  farePerSeat: defineInteger(0, Infinity, FARE_MESSAGE).multipleOf(PAISE_PER_RUPEE, FARE_MESSAGE),
  genderPref: genderPrefField,
  repeatDays: defineOptional(
    defineList(defineInteger(1, 7, REPEAT_MESSAGE), 7, REPEAT_MESSAGE),
    [],
  ),
});

/** The form holds the departure as epoch milliseconds and the fare as typed rupees. */
export const offerFormSchema = publishRideSchema.omit({ requestId: true }).extend({
  departAt: defineInteger(0, Infinity, DATETIME_MESSAGE),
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
