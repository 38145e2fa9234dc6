import { RATING } from './limits.js';

export const RATING_TAGS = ['On time', 'Courteous', 'Felt safe', 'Late', 'Rude', 'Felt unsafe'];

export const getBookingRole = (booking, userId) => (booking.riderId === userId ? 'rider' : 'pilot');

export function getRatingRefusal(booking, userId, now) {
  if (!booking.completedAt) return 'rating_unavailable';
  if (booking.ratedBy.includes(getBookingRole(booking, userId))) return 'already_rated';
  return now > booking.completedAt + RATING.windowMs ? 'rating_expired' : null;
}
