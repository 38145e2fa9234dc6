import { execFileSync } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { EMULATOR_ENVIRONMENT } from '../../dev/emulators.js';
import { PLACES } from '../../dev/seed/places.js';
import { seedMember } from '../../dev/seed/seedDatabase.js';
import { serializeDatetimes } from '../../functions/domain/datetimeFields.js';
import { getFareRange } from '../../functions/domain/fares.js';
import { getDistanceKm } from '../../functions/domain/geo.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { DOCUMENT_KINDS_BY_SUBJECT } from '../../functions/domain/verification.js';
import { createCallables } from '../../functions/handlers/callables.js';
import { createPaymentWebhook } from '../../functions/handlers/paymentWebhook.js';
import { runJobs } from '../../functions/jobs/index.js';
import { readRecord, readRecords } from '../../functions/services/records.js';
import { listTextsSentTo } from '../fakes/outbox.js';

/** 3 km, so ₹40 is a valid fare. */
export const TRIP = { from: PLACES.ameerpet, to: PLACES.begumpet };
export const CAR = {
  type: 'car',
  seats: 4,
  model: 'Maruti Swift',
  colour: 'White',
  plate: 'TS 09 EA 1234',
};

export const getMaxFare = ({ from, to }) => getFareRange(getDistanceKm(from, to)).max;

/** Calls the real handlers in this process, against the emulators, to arrange and inspect state. */
export class TestBackend {
  constructor(context) {
    Object.assign(this, context, { context, callables: createCallables(context) });
  }

  async clearData() {
    const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = EMULATOR_ENVIRONMENT;
    const projectPath = `emulator/v1/projects/${this.auth.app.options.projectId}`;
    await fetch(`http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`, {
      method: 'DELETE',
    });
    await fetch(`http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`, {
      method: 'DELETE',
    });
  }

  callAs(user, name, input, headers = {}) {
    const rawRequest = { headers, socket: { remoteAddress: '127.0.0.1' } };
    return this.callables[name].run({ auth: user && { uid: user.id }, data: input, rawRequest });
  }

  /** Runs an operator's script against this project and returns its output. */
  runScript(name, args) {
    const projectArgs = ['--project', this.auth.app.options.projectId];
    return execFileSync('node', [`scripts/${name}.js`, ...projectArgs, ...args], {
      encoding: 'utf8',
      env: process.env,
    });
  }

  readRecord = (path) => readRecord(this.db.doc(path));
  listRecords = (collection) => readRecords(this.db.collection(collection));
  readRide = ({ id }) => this.readRecord(`rides/${id}`);
  readBooking = ({ id }) => this.readRecord(`bookings/${id}`);
  readUser = ({ id }) => this.readRecord(`users/${id}`);
  listMessages = (recipient) => listTextsSentTo(this.db, recipient);
  runJobs = (jobs) => runJobs(this.context, jobs);

  /** Returns every document of the product by path, subcollections included. */
  async dumpDatabase(parent = this.db) {
    const documents = {};
    const collections = (await parent.listCollections()).filter(({ id }) => !id.startsWith('fake'));
    for (const collection of collections) {
      for (const reference of await collection.listDocuments()) {
        Object.assign(
          documents,
          { [reference.path]: await readRecord(reference) },
          await this.dumpDatabase(reference),
        );
      }
    }
    return documents;
  }

  async readLatestCode(phone) {
    const [text] = await this.listMessages(phone);
    return text.slice(0, 6);
  }

  createRider(overrides) {
    const phone = `+918${randomInt(1e8, 1e9)}`;
    return seedMember(this.context, {
      id: randomUUID(),
      phone,
      name: 'Test Rider',
      gender: 'female',
      ...overrides,
    });
  }

  createPilot(overrides) {
    return this.createRider({
      name: 'Test Pilot',
      gender: 'male',
      vehicle: CAR,
      vehicleId: randomUUID(),
      ...overrides,
    });
  }

  createVerifier() {
    return this.createRider({ name: 'Test Verifier', roles: ['rider', 'verifier'] });
  }

  /**
   * Stores the documents that `subject` requires, as a client upload would, and returns their ids.
   */
  uploadDocuments({ id: userId }, subject) {
    const uploadDocument = async (kind) => {
      const id = randomUUID();
      await this.db
        .doc(`verificationImages/${id}`)
        .set({ userId, base64: readFileSync('dev/seed/portraits/male-2.jpg', 'base64') });
      await this.db.doc(`verificationDocs/${id}`).set({ userId, kind, fileKey: id });
      return id;
    };
    return Promise.all(DOCUMENT_KINDS_BY_SUBJECT[subject].map(uploadDocument));
  }

  /** Returns the id of the new review. */
  async submitDocuments(user, subject, vehicleId) {
    const docIds = await this.uploadDocuments(user, subject);
    await this.callAs(user, 'submitVerification', { subject, vehicleId, docIds });
    return (await this.listRecords('reviews')).find(
      ({ documents }) => documents[0].id === docIds[0],
    ).id;
  }

  async buildOffer(pilot, overrides) {
    const departAt = (await this.clock.now()) + 3 * HOUR_MS;
    const defaults = { requestId: randomUUID(), vehicleId: pilot.vehicleId, ...TRIP, departAt };
    return serializeDatetimes({
      ...defaults,
      seats: 3,
      farePerSeat: 4000,
      genderPref: 'any',
      ...overrides,
    });
  }

  async buildSearch(overrides) {
    const departAt = (await this.clock.now()) + 3 * HOUR_MS;
    return serializeDatetimes({
      ...TRIP,
      departAt,
      vehicleType: 'car',
      seats: 1,
      genderPref: 'any',
      ...overrides,
    });
  }

  async publishRide(pilot, overrides) {
    const { rideIds } = await this.callAs(
      pilot,
      'publishRide',
      await this.buildOffer(pilot, overrides),
    );
    return this.readRide({ id: rideIds[0] });
  }

  async searchRides(rider, overrides) {
    return (await this.callAs(rider, 'searchRides', await this.buildSearch(overrides))).rides;
  }

  async holdSeats(rider, ride, overrides) {
    const input = { requestId: randomUUID(), rideId: ride.id, seats: 1, ...TRIP, ...overrides };
    const { bookingId } = await this.callAs(rider, 'bookRide', input);
    return this.readBooking({ id: bookingId });
  }

  /** Returns the id of the payment. */
  async startCheckout(booking, method = 'upi') {
    await this.callAs({ id: booking.riderId }, 'startCheckout', { bookingId: booking.id, method });
    return (await this.readBooking(booking)).payment.id;
  }

  async payBooking(booking, outcome = { status: 'succeeded' }) {
    await this.payments.finishCheckout(await this.startCheckout(booking), outcome);
    await this.callAs({ id: booking.riderId }, 'syncPayment', { bookingId: booking.id });
    return this.readBooking(booking);
  }

  /** Delivers a webhook request to the real handler and returns its HTTP status. */
  async deliverWebhook({ body, ...request }) {
    let status;
    const response = { sendStatus: (code) => (status = code) };
    await createPaymentWebhook(this.context)({ ...request, rawBody: Buffer.from(body) }, response);
    return status;
  }

  /** Returns the amounts that the processor has refunded or is refunding. */
  async listRefundedAmounts() {
    const refunds = await this.listRecords('fakeRefunds');
    return refunds.filter(({ status }) => status !== 'failed').map(({ amount }) => amount);
  }

  async startTrip(ride) {
    await this.callAs({ id: ride.pilotId }, 'startTrip', { rideId: ride.id });
  }

  /** Runs a whole trip that departs in a minute, and returns the completed booking. */
  async completeTrip(pilot, rider) {
    const ride = await this.publishRide(pilot, { departAt: (await this.clock.now()) + MINUTE_MS });
    const booking = await this.createPaidBooking(rider, ride);
    await this.startTrip(ride);
    await this.callAs(rider, 'markPickedUp', { bookingId: booking.id });
    await this.callAs(pilot, 'endTrip', { rideId: ride.id });
    return this.readBooking(booking);
  }

  createFollow({ id: followerId }, { id: followeeId }) {
    return this.db.doc(`follows/${followerId}_${followeeId}`).set({ followerId, followeeId });
  }

  async createPaidBooking(rider, ride, overrides) {
    return this.payBooking(await this.holdSeats(rider, ride, overrides));
  }
}
