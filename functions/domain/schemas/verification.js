import * as z from 'zod/mini';
import { ACCOUNT, MAX_SEATS } from '../limits.js';
import { parsePlate } from '../plates.js';
import { DOCUMENT_KINDS_BY_SUBJECT } from '../verification.js';
import {
  defineId,
  defineObject,
  defineParsedText,
  defineText,
  seatsField,
  vehicleTypeField,
} from './fields.js';

const DOC_IDS_MESSAGE = 'docIds must list at most 3 UUIDs.';

const reasonField = defineText({ maxLength: ACCOUNT.maxReasonLength, message: 'Give a reason.' });

export const reasonSchema = defineObject({ reason: reasonField });

export const vehicleSchema = defineObject({
  type: vehicleTypeField,
  model: defineText({ maxLength: 40, message: 'Enter the make and model.' }),
  colour: defineText({ maxLength: 20, message: 'Enter the colour.' }),
  plate: defineParsedText(parsePlate, 'Enter the plate with its spaces, like TS 09 EA 1234.'),
  seats: seatsField,
}).check(
  z.refine(({ type, seats }) => seats <= MAX_SEATS[type], {
    path: ['seats'],
    error: 'A bike has 1 seat.',
  }),
);

export const submitVerificationSchema = defineObject({
  subject: z.enum(
    Object.keys(DOCUMENT_KINDS_BY_SUBJECT),
    'subject must be identity, licence or vehicle.',
  ),
  vehicleId: z.nullish(defineId('vehicleId')),
  docIds: z.array(z.uuid(DOC_IDS_MESSAGE), DOC_IDS_MESSAGE).check(z.maxLength(3, DOC_IDS_MESSAGE)),
});

export const decideReviewSchema = defineObject({
  reviewId: defineId('reviewId'),
  decision: z.enum(['approved', 'rejected'], 'decision must be approved or rejected.'),
  reason: z.nullish(reasonField),
}).check(
  z.refine(({ decision, reason }) => decision === 'approved' || Boolean(reason), {
    path: ['reason'],
    error: 'Give a reason.',
  }),
);

export const reportBookingSchema = defineObject({
  bookingId: defineId('bookingId'),
  reason: reasonField,
});

export const reportIdSchema = defineObject({ reportId: defineId('reportId') });
