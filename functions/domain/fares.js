import { FARE } from './limits.js';

export const PAISE_PER_RUPEE = 100;

/** Returns the inclusive bounds of the fare per seat, in paise. */
export function getFareRange(routeKm) {
  return {
    min: Math.round(routeKm * FARE.minRupeesPerKm) * PAISE_PER_RUPEE,
    max: Math.round(routeKm * FARE.maxRupeesPerKm) * PAISE_PER_RUPEE,
  };
}

export function formatRupees(paise) {
  const minimumFractionDigits = paise % PAISE_PER_RUPEE === 0 ? 0 : 2;
  return `₹${(paise / PAISE_PER_RUPEE).toLocaleString('en-IN', { minimumFractionDigits })}`;
}

export const formatFareRange = ({ min, max }) => `${formatRupees(min)} to ${formatRupees(max)}`;
