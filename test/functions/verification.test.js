import { expectRefusal, setUpBackend, START_TIME } from '../support/functionsSuite.js';

const backend = setUpBackend();
let applicant;
let verifier;

const decideReview = (reviewId, decision, reason) =>
  backend.callAs(verifier, 'decideReview', { reviewId, decision, reason });
const submitDocuments = (subject) =>
  backend.submitDocuments(applicant, subject, applicant.vehicleId);
const getVehicleReference = () => backend.db.doc(`vehicles/${applicant.vehicleId}`);

beforeEach(async () => {
  applicant = await backend.createPilot({
    verification: 'none',
    licenceVerification: 'none',
    roles: ['rider'],
    photoUrl: 'data:image/jpeg;base64,AAAA',
  });
  await getVehicleReference().update({ verified: false });
  verifier = await backend.createVerifier();
});

test('approving an identity verifies the user but grants no role', async () => {
  await decideReview(await submitDocuments('identity'), 'approved');
  expect(await backend.readUser(applicant)).toMatchObject({
    verification: 'approved',
    roles: ['rider'],
  });
});

test('a decision records who made it and when', async () => {
  await decideReview(await submitDocuments('licence'), 'rejected', 'Expired');
  expect(await backend.listRecords('verificationDocs')).toMatchObject([
    { reviewedBy: verifier.id, reviewedAt: START_TIME },
  ]);
});

test('approving a licence grants the pilot role', async () => {
  await decideReview(await submitDocuments('licence'), 'approved');
  expect((await backend.readUser(applicant)).roles).toEqual(['rider', 'pilot']);
});

test('an identity submitted under another name revokes the licence', async () => {
  await decideReview(await submitDocuments('licence'), 'approved');
  await backend.db.doc(`users/${applicant.id}`).update({ name: 'Another Person' });
  await submitDocuments('identity');
  expect(await backend.readUser(applicant)).toMatchObject({
    licenceVerification: 'none',
    roles: ['rider'],
  });
});

test('a pending licence does not stop a verified rider from booking', async () => {
  const rider = await backend.createRider();
  await backend.submitDocuments(rider, 'licence');
  const booking = await backend.holdSeats(
    rider,
    await backend.publishRide(await backend.createPilot()),
  );
  expect(booking.status).toBe('pending_payment');
});

test('a rejection needs a reason', async () => {
  await expectRefusal(decideReview(await submitDocuments('identity'), 'rejected'), 'invalid_input');
});

test('an earlier review cannot approve resubmitted documents', async () => {
  const firstReviewId = await submitDocuments('identity');
  await decideReview(firstReviewId, 'rejected', 'Blurred');
  await submitDocuments('identity');
  await expectRefusal(decideReview(firstReviewId, 'approved'), 'review_outdated');
});

test('a vehicle edited after submission cannot be approved', async () => {
  const reviewId = await submitDocuments('vehicle');
  await getVehicleReference().update({ plate: 'AP 16 ZZ 0001', review: null });
  await expectRefusal(decideReview(reviewId, 'approved'), 'review_outdated');
});

test('nobody reviews themselves', async () => {
  await expectRefusal(
    decideReview(await backend.submitDocuments(verifier, 'licence'), 'approved'),
    'self_review',
  );
});

test("another member's documents cannot be submitted", async () => {
  const docIds = await backend.uploadDocuments(verifier, 'licence');
  await expectRefusal(
    backend.callAs(applicant, 'submitVerification', { subject: 'licence', docIds }),
    'documents_missing',
  );
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with the notification toggle %s, a decision sends %s messages',
  async (isEnabled, expectedCount) => {
    await backend.db.doc(`users/${applicant.id}`).update({ 'notifications.account': isEnabled });
    await decideReview(await submitDocuments('licence'), 'approved');
    expect(await backend.listMessages(applicant.id)).toHaveLength(expectedCount);
  },
);

test('the script grants the verifier role', async () => {
  backend.runScript('grantVerifier', ['--phone', applicant.phone.slice(3)]);
  expect((await backend.readUser(applicant)).roles).toContain('verifier');
});
