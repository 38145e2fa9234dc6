import {
  cursorSchema,
  emptySchema,
  requestCodeSchema,
  userIdSchema,
  verifyCodeSchema,
} from '../domain/schemas/account.js';
import {
  bookingIdSchema,
  bookRideSchema,
  cancelBookingSchema,
  rateBookingSchema,
  sosEventIdSchema,
  startCheckoutSchema,
} from '../domain/schemas/bookings.js';
import {
  publishRideSchema,
  rideIdSchema,
  searchRidesSchema,
  seriesIdSchema,
} from '../domain/schemas/rides.js';
import {
  decideReviewSchema,
  reportBookingSchema,
  reportIdSchema,
  submitVerificationSchema,
} from '../domain/schemas/verification.js';
import { bookRide } from '../services/bookings.js';
import { cancelBooking, cancelRide, quoteCancellation } from '../services/cancellations.js';
import { startCheckout, syncPayment } from '../services/checkout.js';
import { requestDeletion } from '../services/deletion.js';
import { clearFlag, reinstateMember, suspendMember } from '../services/moderation.js';
import { getMember, listFollowed } from '../services/network.js';
import { publishRide } from '../services/offers.js';
import { rateBooking } from '../services/ratings.js';
import { closeReport, listReports, refundReport, reportBooking } from '../services/reports.js';
import { searchRides } from '../services/search.js';
import { stopSeries } from '../services/series.js';
import { requestCode, verifyCode } from '../services/signIn.js';
import { getSosDetails } from '../services/sos.js';
import {
  completeBooking,
  endTrip,
  markNoShow,
  markPickedUp,
  startTrip,
} from '../services/trips.js';
import { decideReview, submitVerification } from '../services/verification.js';
import { defineCallable } from './defineCallable.js';

/**
 * `access` is 'public', 'account' (active), 'member' (the default: also has a profile) or
 * 'verifier'.
 */
export const CALLABLES = {
  requestCode: { access: 'public', schema: requestCodeSchema, service: requestCode },
  verifyCode: { access: 'public', schema: verifyCodeSchema, service: verifyCode },

  publishRide: { schema: publishRideSchema, service: publishRide },
  searchRides: { schema: searchRidesSchema, service: searchRides },
  bookRide: { schema: bookRideSchema, service: bookRide },
  startCheckout: { schema: startCheckoutSchema, service: startCheckout },
  syncPayment: { schema: bookingIdSchema, service: syncPayment },

  quoteCancellation: { schema: bookingIdSchema, service: quoteCancellation },
  cancelBooking: { schema: cancelBookingSchema, service: cancelBooking },
  cancelRide: { schema: rideIdSchema, service: cancelRide },
  stopSeries: { schema: seriesIdSchema, service: stopSeries },

  startTrip: { schema: rideIdSchema, service: startTrip },
  markPickedUp: { schema: bookingIdSchema, service: markPickedUp },
  markNoShow: { schema: bookingIdSchema, service: markNoShow },
  completeBooking: { schema: bookingIdSchema, service: completeBooking },
  endTrip: { schema: rideIdSchema, service: endTrip },
  rateBooking: { schema: rateBookingSchema, service: rateBooking },

  getMember: { schema: userIdSchema, service: getMember },
  listFollowed: { schema: cursorSchema, service: listFollowed },

  submitVerification: { schema: submitVerificationSchema, service: submitVerification },
  reportBooking: { schema: reportBookingSchema, service: reportBooking },
  requestDeletion: { access: 'account', schema: emptySchema, service: requestDeletion },

  decideReview: { access: 'verifier', schema: decideReviewSchema, service: decideReview },
  listReports: { access: 'verifier', schema: emptySchema, service: listReports },
  refundReport: { access: 'verifier', schema: reportIdSchema, service: refundReport },
  closeReport: { access: 'verifier', schema: reportIdSchema, service: closeReport },
  suspendMember: { access: 'verifier', schema: userIdSchema, service: suspendMember },
  reinstateMember: { access: 'verifier', schema: userIdSchema, service: reinstateMember },
  clearFlag: { access: 'verifier', schema: userIdSchema, service: clearFlag },
  getSosDetails: { access: 'verifier', schema: sosEventIdSchema, service: getSosDetails },
};

export function createCallables(context) {
  return Object.fromEntries(
    Object.entries(CALLABLES).map(([name, definition]) => [
      name,
      defineCallable(context, definition),
    ]),
  );
}
