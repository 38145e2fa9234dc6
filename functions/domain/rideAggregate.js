import { TRIP } from './limits.js';
import { buildCancellationMessage, buildTripStartedMessage } from './notifications.js';
import { deriveBookingStatus } from './refunds.js';
import { isBookingSeated, isHoldExpired, isRideUnstarted } from './statuses.js';

/**
 * A ride and its seated bookings, which always change together. Seat counts are derived from the
 * bookings, never incremented. Refunds and notifications are queued for the caller to perform.
 */
export class RideAggregate {
  newRefunds = [];
  notifications = [];

  constructor({ ride, bookings, now, createId }) {
    Object.assign(this, { ride, bookings, now, createId });
    // A hold ends by its timestamp, whether or not the sweep has run.
    for (const booking of bookings.filter((candidate) => isHoldExpired(candidate, now))) {
      this.cancelBooking(booking, { reason: 'hold_expired' });
    }
  }

  listBookings(...statuses) {
    return this.bookings.filter(({ status }) => statuses.includes(status));
  }

  addBooking(booking) {
    this.bookings.push(booking);
    this.#updateSeats();
  }

  /** For a paid booking, notifies each party other than `actorId`. */
  cancelBooking(booking, { reason, refundAmount = 0, actorId = null }) {
    Object.assign(booking, { status: 'cancelled', cancelReason: reason, cancelledAt: this.now });
    this.addRefund(booking, { kind: 'fare', paymentId: booking.payment?.id, amount: refundAmount });
    this.#updateSeats();
    if (booking.paidAmount === 0) return;
    for (const userId of [booking.riderId, booking.pilotId]) {
      if (userId !== actorId) this.addNotification(userId, buildCancellationMessage(booking));
    }
  }

  /** Cancels every booking that is not picked up, with a full refund. */
  refundWaitingRiders(cause) {
    for (const booking of this.listBookings('pending_payment', 'confirmed')) {
      this.cancelBooking(booking, { ...cause, refundAmount: booking.paidAmount });
    }
  }

  cancelRide(cause) {
    Object.assign(this.ride, { status: 'cancelled', cancelReason: cause.reason });
    this.refundWaitingRiders(cause);
  }

  startTrip() {
    Object.assign(this.ride, {
      status: 'in_progress',
      startedAt: this.now,
      pingDeadlineAt: this.now + TRIP.pingTimeoutMs,
    });
    for (const booking of this.listBookings('pending_payment'))
      this.cancelBooking(booking, { reason: 'trip_started' });
    for (const booking of this.listBookings('confirmed')) {
      booking.tripStartedAt = this.now;
      this.addNotification(booking.riderId, buildTripStartedMessage(booking));
    }
  }

  completeBooking(booking) {
    Object.assign(booking, { status: 'completed', completedAt: this.now });
  }

  completeRide() {
    Object.assign(this.ride, { status: 'completed', completedAt: this.now });
    for (const booking of this.listBookings('picked_up')) this.completeBooking(booking);
  }

  addRefund(booking, { kind, paymentId, amount }) {
    if (amount === 0) return;
    const refund = { id: this.createId(), kind, amount, state: 'due' };
    booking.refunds.push(refund);
    booking.status = deriveBookingStatus(booking);
    this.newRefunds.push({ ...refund, bookingId: booking.id, paymentId });
  }

  addNotification(userId, message) {
    this.notifications.push({ userId, message });
  }

  #updateSeats() {
    const seatsTaken = this.bookings
      .filter(isBookingSeated)
      .reduce((total, { seats }) => total + seats, 0);
    this.ride.seatsLeft = this.ride.seatsTotal - seatsTaken;
    if (isRideUnstarted(this.ride)) this.ride.status = this.ride.seatsLeft > 0 ? 'open' : 'full';
  }
}
