import { z } from 'zod/v3';
import { ACCOUNT, SIGN_IN } from '../limits.js';
import { GENDERS } from '../statuses.js';
import { normalizeDigits } from '../text.js';
import { getAgeYears } from '../time.js';
import {
  defineChoice,
  defineId,
  defineList,
  defineObject,
  defineParsedText,
  defineText,
  phoneField,
} from './fields.js';

/** Extracts the code from "123456", "123 456" or a pasted SMS. Returns null if it is ambiguous. */
function parseCode(text) {
  const digitRuns =
    normalizeDigits(text)
      .replace(/(\d)[ -](?=\d)/g, '$1')
      .match(/\d+/g) ?? [];
  const codes = digitRuns.filter((digits) => digits.length === SIGN_IN.codeLength);
  return codes.length === 1 ? codes[0] : null;
}

const DOB_MESSAGE = 'Choose your date of birth.';
const NAME_PATTERN = /^\p{L}[\p{L}\p{M}\u200c\u200d .'’-]*$/u;

const contactNameField = defineText({ maxLength: ACCOUNT.maxNameLength, message: 'Enter a name.' });

const memberNameField = contactNameField.pipe(
  z.string().regex(NAME_PATTERN, 'Use only letters, spaces and dots in your name.'),
);

export const requestCodeSchema = defineObject({ phone: phoneField });

export const verifyCodeSchema = defineObject({
  phone: phoneField,
  code: defineParsedText(parseCode, `Enter the ${SIGN_IN.codeLength}-digit code from the SMS.`),
});

const contactsField = defineList(
  defineObject({ name: contactNameField, phone: phoneField }),
  ACCOUNT.maxEmergencyContacts,
  `Add at most ${ACCOUNT.maxEmergencyContacts} contacts.`,
);

export const contactsSchema = defineObject({ contacts: contactsField });

export function createProfileSchema(now) {
  const ageCheck = z
    .string()
    .refine(
      (dob) => getAgeYears(dob, now) >= ACCOUNT.minAgeYears,
      `You must be ${ACCOUNT.minAgeYears} or older to use Veldam.`,
    )
    .refine((dob) => getAgeYears(dob, now) <= ACCOUNT.maxAgeYears, 'Check the year of birth.');
  return defineObject({
    name: memberNameField,
    gender: defineChoice(GENDERS, 'Choose your gender.'),
    dob: z.string({ message: DOB_MESSAGE }).date(DOB_MESSAGE).pipe(ageCheck),
    photoUrl: z.string().nullable(),
    contacts: contactsField.optional(),
  });
}

export const userIdSchema = defineObject({ userId: defineId('userId') });

export const emptySchema = defineObject({});

export const cursorSchema = defineObject({ cursor: defineId('cursor').nullish() });
