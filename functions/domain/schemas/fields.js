import * as z from 'zod/mini';
import { isValidPoint } from '../geo.js';
import { MAX_SEATS, ROUTE } from '../limits.js';
import { REFUSAL_MESSAGES, Refusal } from '../refusals.js';
import { GENDER_PREFERENCES, VEHICLE_TYPES } from '../statuses.js';
import { normalizeText, parseMobileNumber } from '../text.js';

// Bounds the work of normalization, which runs before each field's own length check.
const MAX_RAW_TEXT_LENGTH = 2000;

export const defineObject = (shape) => z.object(shape, REFUSAL_MESSAGES.invalid_input);

// The callable SDK encodes undefined as null, so optional fields accept both.
export const defineOptional = (schema, defaultValue) =>
  z.pipe(
    z.nullish(schema),
    z.transform((value) => value ?? defaultValue),
  );

export const defineId = (fieldName) => z.uuid(`${fieldName} must be a UUID.`);

export const defineInteger = (min, max, message) =>
  z.int(message).check(z.gte(min, message), z.lte(max, message));

/** A string converted by `parse`, which returns null for invalid input. */
export function defineParsedText(parse, message) {
  const rawText = z.string(message).check(z.maxLength(MAX_RAW_TEXT_LENGTH, message));
  return z.pipe(rawText, z.transform(parse)).check(z.refine((value) => value !== null, message));
}

export function defineText({ minLength = 1, maxLength, message }) {
  const lengthMessage = `Use at most ${maxLength} characters.`;
  const rawText = z.string(message).check(z.maxLength(MAX_RAW_TEXT_LENGTH, lengthMessage));
  const normalizedText = z
    .string()
    .check(
      z.overwrite(normalizeText),
      z.minLength(minLength, message),
      z.maxLength(maxLength, lengthMessage),
    );
  return z.pipe(rawText, normalizedText);
}

export const phoneField = defineParsedText(
  parseMobileNumber,
  'Enter a 10-digit Indian mobile number.',
);

export const labelField = defineText({
  maxLength: ROUTE.maxLabelLength,
  message: 'Give this place a name.',
});

const coordinates = {
  lat: z.number(REFUSAL_MESSAGES.invalid_position),
  lng: z.number(REFUSAL_MESSAGES.invalid_position),
};

const defineLocation = (shape) =>
  z
    .object(shape, 'Choose this place on the map.')
    .check(z.refine(isValidPoint, REFUSAL_MESSAGES.invalid_position));

export const pointField = defineLocation(coordinates);
export const placeField = defineLocation({ ...coordinates, label: labelField });

export const datetimeField = z.pipe(
  z.iso.datetime({ offset: true, error: 'Choose a date and time.' }),
  z.transform(Date.parse),
);

export const seatsField = defineInteger(1, MAX_SEATS.car, `Choose 1 to ${MAX_SEATS.car} seats.`);
export const vehicleTypeField = z.enum(VEHICLE_TYPES, 'Choose bike or car.');
export const genderPrefField = z.enum(GENDER_PREFERENCES, 'Choose a gender preference.');

/** Returns the parsed input, or throws an `invalid_input` Refusal that names the first bad field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  throw new Refusal('invalid_input', { message, field: path[0] ?? null });
}
