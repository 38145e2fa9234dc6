import { PAISE_PER_RUPEE } from './fares.js';

// Excludes U+200C and U+200D, which Telugu spelling requires.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;

// Arabic-Indic, Urdu, Devanagari and Telugu digits, ten per script in numeric order.
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९౦౧౨౩౪౫౬౭౮౯';
const NATIVE_DIGIT = new RegExp(`[${NATIVE_DIGITS}]`, 'g');

export function normalizeText(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();
}

export const normalizeDigits = (text) =>
  normalizeText(text).replace(NATIVE_DIGIT, (digit) => NATIVE_DIGITS.indexOf(digit) % 10);

/** Returns the E.164 form of an Indian mobile number, or null. */
export function parseMobileNumber(text) {
  const digits = normalizeDigits(text).replace(/^tel:|[\s().\u2010-\u2015-]/gi, '');
  // An optional country code (+91, 91, 091 or 0091), an optional trunk 0, then the national number.
  const [, nationalNumber] = digits.match(/^(?:(?:\+|0{0,2})91)?0?([6-9]\d{9})$/) ?? [];
  return nationalNumber ? `+91${nationalNumber}` : null;
}

export const formatMobileNumber = (phone) => phone.replace(/^(\+91)(\d{5})/, '$1 $2 ');

/** Returns the paise in a whole-rupee amount such as "40", "₹ 1,200" or "Rs. 40/-", or null. */
export function parseWholeRupees(text) {
  const digits = normalizeDigits(text).replace(
    /^(₹|rs\.?|inr) ?|(\.00?)? ?(\/-|rs|rupees)?$/gi,
    '',
  );
  const isWholeNumber = /^(\d+|\d{1,2}(,\d{2})*,\d{3})$/.test(digits);
  return isWholeNumber ? Number(digits.replaceAll(',', '')) * PAISE_PER_RUPEE : null;
}

export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatVehicle = ({ colour, model }) => `${colour} ${model}`;
