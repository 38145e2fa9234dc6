export const REFUSAL_MESSAGES = Object.freeze({
  invalid_input: 'Some of the details are not valid.',
  signed_out: 'Sign in to continue.',
  not_allowed: 'You are not allowed to do this.',
  not_found: 'We could not find that. It may have been removed.',
  account_inactive: 'This account is not active.',
  busy: 'We are busy right now. Please retry.',
  not_configured: 'This feature is not available yet. Please try again later.',
  no_network: 'We could not reach Veldam. Check your connection and retry.',
  server_error: 'Something went wrong on our side. Please retry.',

  out_of_area: 'Service available only in Andhra Pradesh and Telangana',
  invalid_position: 'We could not read this position. Place the pin on the map.',

  code_too_soon: 'Wait 30 seconds before asking for another code.',
  code_limit: 'Too many codes were requested. Try again later.',
  code_wrong: 'That code is not right. Check the SMS and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  number_locked: 'Too many wrong codes. This number is locked for 15 minutes.',
  sms_failed: 'We could not send the SMS. Please retry.',

  not_verified: 'Verify your profile to book',
  pilot_not_verified: 'Verify your profile and driving licence to offer rides.',
  vehicle_not_verified: 'This vehicle must be verified before you offer a ride with it.',
  too_many_seats: 'This vehicle does not have that many seats.',
  route_too_short: 'The route must be at least 500 m long.',
  route_too_indirect: 'The route is more than twice the direct distance. Move or remove a pin.',
  fare_out_of_range: 'The fare is outside the range allowed for this route.',
  time_in_past: 'That time has passed. Choose a later time.',
  time_too_far: 'Choose a time within the next 14 days.',
  no_repeat_date: 'None of those days falls within the next 14 days. Choose an earlier first date.',
  ride_overlaps: 'You already offer a ride at that time.',

  own_ride: 'You cannot book your own ride.',
  already_booked: 'You already have a booking on this ride.',
  ride_unavailable: 'This ride is no longer available.',
  not_enough_seats: 'Not enough seats are left on this ride.',
  gender_mismatch: 'This ride is reserved for riders of another gender.',
  too_many_holds: 'You have 3 unpaid bookings. Pay for or cancel one in Upcoming first.',
  hold_ended: 'Your seats are no longer held. Please book again.',
  checkout_limit: 'Too many payment attempts. Cancel this booking and book again.',
  payments_unavailable: 'The payment service is not responding. Please retry.',
  cannot_cancel: 'This can no longer be cancelled.',
  refund_changed: 'The refund amount has changed. Check it and confirm again.',

  profile_incomplete: 'Add your name, gender, date of birth and photo to your profile first.',
  documents_missing: 'Add every photo before you submit.',
  already_submitted: 'These documents are already submitted.',
  review_outdated: 'This application has changed or was already decided.',
  self_review: 'Another verifier must handle anything that involves you.',
  report_limit: 'You have already reported this booking 5 times.',
  nothing_to_refund: 'Nothing is left to refund on this booking.',
  trip_in_progress: 'A trip is in progress. Try again after it ends.',

  start_too_early: 'You can start at most 15 minutes before departure.',
  trip_not_started: 'This trip is not in progress.',
  booking_changed: 'This booking has changed. Check its status.',
  no_show_too_early: 'You can mark a no-show only after the departure time.',
  riders_waiting: 'Say whether each waiting rider came before you end the trip.',
  rating_unavailable: 'Only completed trips can be rated.',
  rating_expired: 'Trips can be rated for 7 days.',
  already_rated: 'You have already rated this trip.',

  location_denied: 'Allow location access in your phone settings to start the trip.',
  location_imprecise:
    'Switch on Location, and allow precise location for Veldam, to share the trip.',
  camera_denied: 'Allow camera access in your phone settings, or choose from the gallery.',
  contacts_denied: 'Allow contacts access in your phone settings, or type the contact.',
  image_too_large: 'This photo is too large. Try another one.',
});

/** An expected failure of a business rule. `details` is the payload that the client receives. */
export class Refusal extends Error {
  constructor(reason, extraDetails = {}) {
    const details = { reason, message: REFUSAL_MESSAGES[reason], ...extraDetails };
    super(details.message);
    this.name = 'Refusal';
    this.details = details;
  }
}

/** Throws a Refusal unless `reason` is null. Pairs with the domain's `get…Refusal` functions. */
export function throwIfRefused(reason) {
  if (reason) throw new Refusal(reason);
}
