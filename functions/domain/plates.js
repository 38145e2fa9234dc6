import { normalizeDigits } from './text.js';

// State code, RTO number, series letters, number. Without letters, only a separator or the full
// six digits show where the RTO number ends.
const STATE_PLATE_PATTERNS = [
  /^([A-Z]{2}) ?(\d{1,2}) ?((?:[A-Z] ?){1,3})(\d{1,4})$/,
  /^([A-Z]{2}) ?(\d{1,2}) ()(\d{1,4})$/,
  /^([A-Z]{2}) ?(\d{2})()(\d{4})$/,
];
const BHARAT_PLATE_PATTERN = /^(\d{2}) ?BH ?(\d{4}) ?([A-Z]{1,2})$/;

/**
 * Returns a registration number in its canonical spaced form, or null. The state code is never
 * changed.
 */
export function parsePlate(text) {
  const plate = normalizeDigits(text)
    .toUpperCase()
    .replace(/[\s./‐–—-]+/g, ' ')
    .trim();

  const bharatMatch = plate.match(BHARAT_PLATE_PATTERN);
  if (bharatMatch) {
    const [, year, number, series] = bharatMatch;
    return `${year} BH ${number} ${series}`;
  }

  const stateMatch = STATE_PLATE_PATTERNS.map((pattern) => plate.match(pattern)).find(Boolean);
  if (!stateMatch) return null;
  const [, state, office, series, number] = stateMatch;
  return [state, office.padStart(2, '0'), series.replaceAll(' ', ''), number.padStart(4, '0')]
    .filter(Boolean)
    .join(' ');
}
