// The v3 entry, because the others add about 400 KB of locales and converters to the phone bundle.
import { z } from 'zod/v3';
import { isValidPoint } from '../geo.js';
import { MAX_SEATS, ROUTE } from '../limits.js';
import { REFUSAL_MESSAGES, Refusal } from '../refusals.js';
import { GENDER_PREFERENCES, VEHICLE_TYPES } from '../statuses.js';
import { normalizeText, parseMobileNumber } from '../text.js';

// Bounds the work of normalization, which runs before each field's own length check.
const MAX_RAW_TEXT_LENGTH = 2000;

export const defineObject = (shape, message = REFUSAL_MESSAGES.invalid_input) =>
  z.object(shape, { message });

export const defineChoice = (values, message) => z.enum(values, { message });

export const defineId = (fieldName, message = `${fieldName} must be a UUID.`) =>
  z.string({ message }).uuid(message);

export const defineInteger = (min, max, message) =>
  z.number({ message }).int(message).min(min, message).max(max, message);

/** Checks the length before the items, so that an oversized list is refused quickly. */
export const defineList = (itemSchema, maxLength, message) =>
  z
    .custom((value) => Array.isArray(value) && value.length <= maxLength, message)
    .pipe(z.array(itemSchema));

// The callable SDK encodes undefined as null, so optional fields accept both.
export const defineOptional = (schema, defaultValue) =>
  schema.nullish().transform((value) => value ?? defaultValue);

/** A string converted by `parse`, which returns null for invalid input. */
export const defineParsedText = (parse, message) =>
  z
    .string({ message })
    .max(MAX_RAW_TEXT_LENGTH, message)
    .transform(parse)
    .refine((value) => value !== null, message);

export function defineText({ minLength = 1, maxLength, message }) {
  const lengthMessage = `Use at most ${maxLength} characters.`;
  return z
    .string({ message })
    .max(MAX_RAW_TEXT_LENGTH, lengthMessage)
    .transform(normalizeText)
    .pipe(z.string().min(minLength, message).max(maxLength, lengthMessage));
}

export const phoneField = defineParsedText(
  parseMobileNumber,
  'Enter a 10-digit Indian mobile number.',
);

export const labelField = defineText({
  maxLength: ROUTE.maxLabelLength,
  message: 'Give this place a name.',
});

export const MISSING_PLACE_MESSAGE = 'Choose this place on the map.';

const coordinateField = z.number({ message: REFUSAL_MESSAGES.invalid_position });

const defineLocation = (extraFields) =>
  defineObject(
    { lat: coordinateField, lng: coordinateField, ...extraFields },
    MISSING_PLACE_MESSAGE,
  ).refine(isValidPoint, REFUSAL_MESSAGES.invalid_position);

export const pointField = defineLocation({});
export const placeField = defineLocation({ label: labelField });

export const DATETIME_MESSAGE = 'Choose a date and time.';

export const datetimeField = z
  .string({ message: DATETIME_MESSAGE })
  .datetime({ offset: true, message: DATETIME_MESSAGE })
  .transform(Date.parse)
  .refine(Number.isFinite, DATETIME_MESSAGE);

export const seatsField = defineInteger(1, MAX_SEATS.car, `Choose 1 to ${MAX_SEATS.car} seats.`);
export const vehicleTypeField = defineChoice(VEHICLE_TYPES, 'Choose bike or car.');
export const genderPrefField = defineChoice(GENDER_PREFERENCES, 'Choose a gender preference.');

/**
 * Returns the parsed input, or throws an `invalid_input` Refusal that names the first bad field.
 */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  throw new Refusal('invalid_input', { message, field: path[0] ?? null });
}
