import { encodeRecord } from '../domain/datetimeFields.js';
import { ACCOUNT } from '../domain/limits.js';
import { getUnrefundedAmount } from '../domain/refunds.js';
import { Refusal } from '../domain/refusals.js';
import { canReportBooking } from '../domain/reports.js';
import { getOtherPartyId } from '../domain/statuses.js';
import { readOwnBooking } from './bookings.js';
import { deriveId, iterateRecords, readRecord } from './records.js';
import { updateRide } from './rideTransaction.js';

const isParty = (report, user) => [report.reporterId, report.subjectId].includes(user.id);

export async function reportBooking(context, { user, input: { bookingId, reason } }) {
  const booking = await readOwnBooking(context, user.id, bookingId);
  if (!canReportBooking(booking)) throw new Refusal('not_allowed');
  const reference = context.db.doc(`reports/${deriveId('report', bookingId, user.id)}`);
  const parties = { reporterId: user.id, subjectId: getOtherPartyId(booking, user.id) };
  const now = await context.clock.now();

  // A later report on the same booking adds to the earlier one and keeps its position in the queue.
  await context.db.runTransaction(async (transaction) => {
    const { reasons: earlierReasons = [], createdAt = now } =
      (await readRecord(reference, transaction)) ?? {};
    const reasons = [...new Set([...earlierReasons, reason])];
    if (reasons.length > ACCOUNT.maxReportsPerBooking) throw new Refusal('report_limit');
    transaction.set(
      reference,
      encodeRecord({
        bookingId,
        rideId: booking.rideId,
        ...parties,
        reasons,
        state: 'open',
        createdAt,
      }),
    );
  });
}

async function describeReport(
  { db },
  { id, bookingId, reporterId, subjectId, reasons, createdAt },
) {
  const paths = [`bookings/${bookingId}`, `users/${reporterId}`, `users/${subjectId}`];
  const [booking, ...users] = await Promise.all(paths.map((path) => readRecord(db.doc(path))));
  const [reporter, subject] = users.map((user) => ({
    id: user.id,
    name: user.name,
    phone: user.phone,
    status: user.status,
  }));
  const { ride, departAt } = booking;
  return {
    id,
    reasons,
    createdAt,
    reporter,
    subject,
    ride,
    departAt,
    refundableAmount: getUnrefundedAmount(booking),
  };
}

export async function listReports(context, { user }) {
  const query = context.db.collection('reports').where('state', '==', 'open').orderBy('createdAt');
  const reports = [];
  for await (const report of iterateRecords(query, { pageSize: ACCOUNT.queuePageSize })) {
    if (!isParty(report, user)) reports.push(report);
    if (reports.length === ACCOUNT.queuePageSize) break;
  }
  return { reports: await Promise.all(reports.map((report) => describeReport(context, report))) };
}

async function readReportAsVerifier({ db }, verifier, reportId) {
  const report = await readRecord(db.doc(`reports/${reportId}`));
  if (!report) throw new Refusal('not_found');
  if (isParty(report, verifier)) throw new Refusal('self_review');
  return report;
}

export async function refundReport(context, { user, input }) {
  const report = await readReportAsVerifier(context, user, input.reportId);
  await updateRide(context, report, ({ aggregate, booking }) => {
    // Cancelling would take live tracking and SOS away from a rider who is in the vehicle.
    if (booking.status === 'picked_up') throw new Refusal('trip_in_progress');
    const refundAmount = getUnrefundedAmount(booking);
    if (refundAmount === 0) throw new Refusal('nothing_to_refund');
    aggregate.cancelBooking(booking, { reason: 'verifier_refund', refundAmount });
    booking.refundedBy = user.id;
  });
}

export async function closeReport(context, { user, input }) {
  const { id } = await readReportAsVerifier(context, user, input.reportId);
  const changes = { state: 'closed', closedBy: user.id, closedAt: await context.clock.now() };
  await context.db.doc(`reports/${id}`).update(encodeRecord(changes));
}
