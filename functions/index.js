import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, projectID } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { FUNCTIONS_REGION } from './domain/backend.js';
import { loadAdapter } from './loadAdapter.js';
import { NOTIFIER_PORT } from './ports/notifier.js';
import { PAYMENTS_PORT } from './ports/payments.js';
import { SMS_SENDER_PORT } from './ports/smsSender.js';

const codeHashKey = defineSecret('CODE_HASH_KEY');

setGlobalOptions({ secrets: [codeHashKey, defineSecret('ADAPTER_SECRETS')] });

export const {
  requestCode,
  verifyCode,
  publishRide,
  searchRides,
  bookRide,
  startCheckout,
  syncPayment,
  quoteCancellation,
  cancelBooking,
  cancelRide,
  stopSeries,
  startTrip,
  markPickedUp,
  markNoShow,
  completeBooking,
  endTrip,
  rateBooking,
  getMember,
  listFollowed,
  submitVerification,
  reportBooking,
  requestDeletion,
  decideReview,
  listReports,
  refundReport,
  closeReport,
  suspendMember,
  reinstateMember,
  clearFlag,
  getSosDetails,
  tripPage,
  paymentWebhook,
  frequentJobs,
  paymentJobs,
  hourlyJobs,
} = createFunctions({
  db: getFirestore(initializeApp()),
  auth: getAuth(),
  clock: { now: () => Date.now() },
  smsSender: loadAdapter(SMS_SENDER_PORT),
  payments: loadAdapter(PAYMENTS_PORT),
  notifier: loadAdapter(NOTIFIER_PORT),
  getCodeHashKey: () => codeHashKey.value(),
  getFunctionsUrl: () => `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
});
