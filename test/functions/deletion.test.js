import { PLACES } from '../../dev/seed/places.js';
import { DAY_MS } from '../../functions/domain/limits.js';
import { buildSignedWebhook } from '../fakes/payments.js';
import { CAR, getMaxFare, TRIP } from '../support/backend.js';
import { expectRefusal, setUpBackend } from '../support/functionsSuite.js';

const backend = setUpBackend();
let member;
let other;

const requestDeletion = (user) => backend.callAs(user, 'requestDeletion', {});

async function deleteAndPurge() {
  await requestDeletion(member);
  backend.clock.advanceTime(29 * DAY_MS);
  await backend.runJobs();
}

/** Gives `member` data in every collection, as a pilot and as a rider. */
async function createActivity() {
  const { id: bookingId } = await backend.completeTrip(member, other);
  for (const user of [member, other]) {
    await backend.callAs(user, 'rateBooking', {
      bookingId,
      stars: 2,
      comment: `About ${member.name}`,
    });
    await backend.callAs(user, 'reportBooking', { bookingId, reason: `About ${member.name}` });
  }
  await backend.createPaidBooking(other, await backend.publishRide(member, { repeatDays: [1] }));
  const otherTrip = { from: PLACES.benzCircle, to: PLACES.mangalagiri };
  await backend.createPaidBooking(
    member,
    await backend.publishRide(other, { ...otherTrip, farePerSeat: getMaxFare(otherTrip) }),
  );
  await backend.submitDocuments(member, 'licence');
  await backend.createFollow(member, other);
  await backend.createFollow(other, member);
  await backend.db.doc(`emergencyContacts/${member.id}_0`).set({ userId: member.id });
  await backend.db.doc('sosEvents/event').set({ userId: member.id, ...TRIP.from });
  await backend.callAs(null, 'requestCode', { phone: member.phone });
}

beforeEach(async () => {
  member = await backend.createPilot({
    name: 'Departing Member',
    photoUrl: 'data:image/jpeg;base64,PORTRAIT',
    licenceVerification: 'none',
  });
  other = await backend.createPilot({
    vehicle: { ...CAR, model: 'Kia Sonet', plate: 'AP 16 CD 3456' },
  });
  await backend.auth.createUser({ uid: member.id, phoneNumber: member.phone });
});

test('after the purge, the database holds nothing that identifies the member', async () => {
  await createActivity();
  const { polyline } = (await backend.listRecords('rides')).find(
    ({ pilotId }) => pilotId === member.id,
  );
  const identifiers = [
    member.id,
    member.name,
    member.phone,
    member.photoUrl,
    CAR.plate,
    CAR.model,
    JSON.stringify(polyline),
    ...Object.values(TRIP.from),
    ...Object.values(TRIP.to),
    'verificationImages/',
    'signInCodes/',
  ];
  const listStoredIdentifiers = async () => {
    const dump = JSON.stringify(await backend.dumpDatabase());
    return identifiers.filter((identifier) => dump.includes(identifier));
  };

  expect(await listStoredIdentifiers()).toEqual(identifiers);
  await deleteAndPurge();
  expect(await listStoredIdentifiers()).toEqual([]);
});

test('the purge removes the Auth user', async () => {
  await deleteAndPurge();
  await expect(backend.auth.getUser(member.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the purge keeps payment records', async () => {
  const { paymentRef } = await backend.completeTrip(other, member);
  await deleteAndPurge();
  expect(await backend.listRecords('payments')).toMatchObject([
    { capturedAmount: 4000, reference: paymentRef },
  ]);
});

test("a payment that succeeds after the pilot's purge is still refunded", async () => {
  const paymentId = await backend.startCheckout(
    await backend.holdSeats(other, await backend.publishRide(member)),
  );
  await deleteAndPurge();
  await backend.payments.finishCheckout(paymentId, { status: 'succeeded' });
  await backend.deliverWebhook(buildSignedWebhook(paymentId));
  expect(await backend.listRefundedAmounts()).toEqual([4000]);
});

test('deletion is refused mid-trip for pilot and rider', async () => {
  const ride = await backend.publishRide(member);
  await backend.createPaidBooking(other, ride);
  backend.clock.setTime(ride.departAt);
  await backend.startTrip(ride);
  for (const user of [member, other])
    await expectRefusal(requestDeletion(user), 'trip_in_progress');
});

test('a user with no profile can request deletion', async () => {
  await backend.db.doc(`users/${member.id}`).update({ name: null });
  await requestDeletion(member);
  expect((await backend.readUser(member)).status).toBe('deletion_requested');
});

test('the script requests deletion for a suspended member', async () => {
  await backend.db.doc(`users/${member.id}`).update({ status: 'suspended' });
  backend.runScript('requestDeletion', ['--phone', member.phone]);
  expect((await backend.readUser(member)).status).toBe('deletion_requested');
});
