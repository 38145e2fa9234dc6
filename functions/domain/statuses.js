export const GENDERS = ['male', 'female', 'other'];
export const GENDER_PREFERENCES = ['any', 'male', 'female'];
export const VEHICLE_TYPES = ['bike', 'car'];
export const PAYMENT_METHODS = ['upi', 'card'];

export const UNSTARTED_RIDE_STATUSES = ['open', 'full'];
export const ACTIVE_RIDE_STATUSES = [...UNSTARTED_RIDE_STATUSES, 'in_progress'];

export const PAID_ACTIVE_BOOKING_STATUSES = ['confirmed', 'picked_up'];
export const ACTIVE_BOOKING_STATUSES = ['pending_payment', ...PAID_ACTIVE_BOOKING_STATUSES];
export const SEATED_BOOKING_STATUSES = [...ACTIVE_BOOKING_STATUSES, 'completed'];

export const isRideUnstarted = (ride) => UNSTARTED_RIDE_STATUSES.includes(ride.status);
export const isRideActive = (ride) => ACTIVE_RIDE_STATUSES.includes(ride.status);
export const isBookingActive = (booking) => ACTIVE_BOOKING_STATUSES.includes(booking.status);
export const isBookingSeated = (booking) => SEATED_BOOKING_STATUSES.includes(booking.status);
export const isBookingPaidAndActive = (booking) =>
  PAID_ACTIVE_BOOKING_STATUSES.includes(booking.status);

export const isBookingOnTrip = (booking) =>
  isBookingPaidAndActive(booking) && Boolean(booking.tripStartedAt);

export const isHoldExpired = (booking, now) =>
  booking.status === 'pending_payment' && now >= booking.holdExpiresAt;

export const isVerified = (user) => user.verification === 'approved';
export const isVerifiedPilot = (user) => isVerified(user) && user.roles.includes('pilot');
export const isVerifier = (user) => user.roles.includes('verifier');
export const isProfileComplete = (user) => Boolean(user.name && user.gender && user.dob);
export const isSubmitted = (verification) => ['pending', 'approved'].includes(verification);

export const getOtherPartyId = (booking, userId) =>
  userId === booking.riderId ? booking.pilotId : booking.riderId;
