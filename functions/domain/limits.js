export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SIGN_IN = Object.freeze({
  codeLength: 6,
  codeLifetimeMs: 5 * MINUTE_MS,
  maxWrongCodes: 5,
  lockDurationMs: 15 * MINUTE_MS,
  resendIntervalMs: 30 * SECOND_MS,
  maxSendsPerNumberPerDay: 10,
  // High because carrier-grade NAT puts many subscribers behind one IP address.
  maxSendsPerAddressPerHour: 100,
});

export const ACCOUNT = Object.freeze({
  minAgeYears: 18,
  maxAgeYears: 120,
  maxNameLength: 60,
  maxEmergencyContacts: 3,
  // Leaves 9 days of the 30-day deadline for retries of the purge job.
  purgeDelayMs: 21 * DAY_MS,
  maxReasonLength: 500,
  maxReportsPerBooking: 5,
  queuePageSize: 25,
});

export const IMAGE = Object.freeze({
  document: { maxSidePx: 1800, maxBytes: 700_000 },
  thumbnail: { maxSidePx: 192, maxBytes: 8_000 },
});

export const MAX_SEATS = Object.freeze({ bike: 1, car: 6 });

export const ROUTE = Object.freeze({
  maxViaPins: 8,
  minLengthKm: 0.5,
  maxDetourRatio: 2,
  maxLabelLength: 80,
  cityDistanceKm: 30,
  citySpeedKmh: 25,
  highwaySpeedKmh: 55,
});

export const AREA = Object.freeze({ maxSuggestionKm: 5 });

export const FARE = Object.freeze({ minRupeesPerKm: 10, maxRupeesPerKm: 25 });

export const SCHEDULE = Object.freeze({ horizonMs: 14 * DAY_MS });

export const SEARCH = Object.freeze({
  radiusKm: 2,
  windowMinutes: 30,
  widenedWindowMinutes: 90,
  maxResults: 50,
  // About 550 m: the precision of the ride coordinates that unverified members receive.
  coarseGridDegrees: 0.005,
  coarseDistanceKm: 0.5,
});

export const BOOKING = Object.freeze({
  holdDurationMs: 10 * MINUTE_MS,
  maxHoldsPerRider: 3,
  maxCheckouts: 10,
  fullRefundNoticeMs: 60 * MINUTE_MS,
  lateRefundPercent: 50,
  freeCancellationDelayMs: 15 * MINUTE_MS,
  paymentPollingDurationMs: 7 * DAY_MS,
});

export const TRIP = Object.freeze({
  earliestStartMs: 15 * MINUTE_MS,
  startTimeoutMs: 60 * MINUTE_MS,
  pingIntervalMs: 5 * SECOND_MS,
  stalePingAgeMs: 30 * SECOND_MS,
  pingTimeoutMs: 3 * HOUR_MS,
  maxPingInaccuracyM: 500,
  sosAfterTripMs: 3 * HOUR_MS,
  emergencyNumber: '112',
});

export const RATING = Object.freeze({
  windowMs: 7 * DAY_MS,
  maxCommentLength: 500,
  flagOneStarCount: 3,
  flagWindowMs: 30 * DAY_MS,
});
