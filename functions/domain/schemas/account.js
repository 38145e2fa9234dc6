import * as z from 'zod/mini';
import { ACCOUNT, SIGN_IN } from '../limits.js';
import { GENDERS } from '../statuses.js';
import { normalizeDigits } from '../text.js';
import { getAgeYears } from '../time.js';
import { defineId, defineObject, defineParsedText, defineText, phoneField } from './fields.js';

/** Extracts the code from "123456", "123 456" or a pasted SMS. Returns null if it is ambiguous. */
function parseCode(text) {
  const digitRuns =
    normalizeDigits(text)
      .replace(/(\d)[ -](?=\d)/g, '$1')
      .match(/\d+/g) ?? [];
  const codes = digitRuns.filter((digits) => digits.length === SIGN_IN.codeLength);
  return codes.length === 1 ? codes[0] : null;
}

const NAME_PATTERN = /^\p{L}[\p{L}\p{M}\u200c\u200d .'’-]*$/u;

const contactNameField = defineText({ maxLength: ACCOUNT.maxNameLength, message: 'Enter a name.' });

const memberNameField = z.pipe(
  contactNameField,
  z.string().check(z.regex(NAME_PATTERN, 'Use only letters, spaces and dots in your name.')),
);

export const requestCodeSchema = defineObject({ phone: phoneField });

export const verifyCodeSchema = defineObject({
  phone: phoneField,
  code: defineParsedText(parseCode, `Enter the ${SIGN_IN.codeLength}-digit code from the SMS.`),
});

const contactsField = z
  .array(defineObject({ name: contactNameField, phone: phoneField }))
  .check(z.maxLength(ACCOUNT.maxEmergencyContacts));

export const contactsSchema = defineObject({ contacts: contactsField });

export function createProfileSchema(now) {
  const ageCheck = z.string().check(
    z.refine(
      (dob) => getAgeYears(dob, now) >= ACCOUNT.minAgeYears,
      `You must be ${ACCOUNT.minAgeYears} or older to use Veldam.`,
    ),
    z.refine((dob) => getAgeYears(dob, now) <= ACCOUNT.maxAgeYears, 'Check the year of birth.'),
  );
  return defineObject({
    name: memberNameField,
    gender: z.enum(GENDERS, 'Choose your gender.'),
    dob: z.pipe(z.iso.date('Choose your date of birth.'), ageCheck),
    photoUrl: z.nullable(z.string()),
    contacts: z.optional(contactsField),
  });
}

export const userIdSchema = defineObject({ userId: defineId('userId') });

export const emptySchema = defineObject({});

export const cursorSchema = defineObject({ cursor: z.nullish(defineId('cursor')) });
