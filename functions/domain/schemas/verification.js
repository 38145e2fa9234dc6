import { ACCOUNT, MAX_SEATS } from '../limits.js';
import { parsePlate } from '../plates.js';
import { DOCUMENT_KINDS_BY_SUBJECT } from '../verification.js';
import {
  defineChoice,
  defineId,
  defineList,
  defineObject,
  defineParsedText,
  defineText,
  seatsField,
  vehicleTypeField,
} from './fields.js';

const reasonField = defineText({ maxLength: ACCOUNT.maxReasonLength, message: 'Give a reason.' });

export const reasonSchema = defineObject({ reason: reasonField });

export const vehicleSchema = defineObject({
  type: vehicleTypeField,
  model: defineText({ maxLength: 40, message: 'Enter the make and model.' }),
  colour: defineText({ maxLength: 20, message: 'Enter the colour.' }),
  plate: defineParsedText(parsePlate, 'Enter the plate with its spaces, like TS 09 EA 1234.'),
  seats: seatsField,
}).refine(({ type, seats }) => seats <= MAX_SEATS[type], {
  path: ['seats'],
  message: 'A bike has 1 seat.',
});

export const submitVerificationSchema = defineObject({
  subject: defineChoice(
    Object.keys(DOCUMENT_KINDS_BY_SUBJECT),
    'subject must be identity, licence or vehicle.',
  ),
  vehicleId: defineId('vehicleId').nullish(),
  docIds: defineList(defineId('Each of docIds'), 3, 'docIds must list at most 3 ids.'),
});

export const decideReviewSchema = defineObject({
  reviewId: defineId('reviewId'),
  decision: defineChoice(['approved', 'rejected'], 'decision must be approved or rejected.'),
  reason: reasonField.nullish(),
}).refine(({ decision, reason }) => decision === 'approved' || Boolean(reason), {
  path: ['reason'],
  message: 'Give a reason.',
});

export const reportBookingSchema = defineObject({
  bookingId: defineId('bookingId'),
  reason: reasonField,
});

export const reportIdSchema = defineObject({ reportId: defineId('reportId') });
