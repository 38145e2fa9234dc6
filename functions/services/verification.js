import { encodeRecord } from '../domain/datetimeFields.js';
import { buildDecisionMessage } from '../domain/notifications.js';
import { Refusal } from '../domain/refusals.js';
import { isSubmitted } from '../domain/statuses.js';
import { DOCUMENT_KINDS_BY_SUBJECT } from '../domain/verification.js';
import { notifyUser } from './notifications.js';
import { deriveId, readRecord } from './records.js';
import { REVIEW_SUBJECTS } from './reviewSubjects.js';
import { readActiveUser } from './users.js';

async function readSubmittedDocuments({ db }, transaction, { userId, subject, docIds }) {
  const records = await Promise.all(
    docIds.map((id) => readRecord(db.doc(`verificationDocs/${id}`), transaction)),
  );
  return DOCUMENT_KINDS_BY_SUBJECT[subject].map((kind) => {
    const record = records.find(
      (candidate) => candidate?.userId === userId && candidate.kind === kind,
    );
    if (!record) throw new Refusal('documents_missing');
    return { id: record.id, kind, fileKey: record.fileKey };
  });
}

const snapshotApplicant = ({ name, gender, dob, photoUrl, phone }) => ({
  name,
  gender,
  dob,
  photoUrl,
  phone,
});
const snapshotVehicle = ({ type, model, colour, plate, seats }) => ({
  type,
  model,
  colour,
  plate,
  seats,
});

/**
 * Creates a review: an immutable snapshot of the documents and details that the verifier will see.
 */
export async function submitVerification(context, { user: { id: userId }, input }) {
  const { db, clock } = context;
  const { subject, docIds, vehicleId = null } = input;
  const subjectRules = REVIEW_SUBJECTS[subject];
  const reviewReference = db.doc(
    `reviews/${deriveId('review', userId, subject, vehicleId, ...docIds)}`,
  );
  const targetReference = db.doc(subjectRules.getPath({ userId, vehicleId }));
  const createdAt = await clock.now();

  await db.runTransaction(async (transaction) => {
    const existingReview = await readRecord(reviewReference, transaction);
    if (existingReview?.state === 'pending') return;
    const user = await readActiveUser(context, userId, transaction);
    if (subject === 'identity' && !user.photoUrl) throw new Refusal('profile_incomplete');

    const isVehicle = subject === 'vehicle';
    const target = isVehicle ? await readRecord(targetReference, transaction) : user;
    if (isVehicle && target?.ownerId !== userId) throw new Refusal('not_found');
    if (existingReview || isSubmitted(subjectRules.getStatus(target).state))
      throw new Refusal('already_submitted');

    const review = {
      userId,
      subject,
      vehicleId,
      applicant: snapshotApplicant(user),
      vehicle: isVehicle ? snapshotVehicle(target) : null,
      documents: await readSubmittedDocuments(context, transaction, { userId, subject, docIds }),
      state: 'pending',
      createdAt,
    };
    transaction.create(reviewReference, encodeRecord(review));
    transaction.update(targetReference, subjectRules.buildSubmission(target, reviewReference.id));
  });
}

export async function decideReview(
  context,
  { user: verifier, input: { reviewId, decision, reason } },
) {
  const { db, clock } = context;
  const reviewReference = db.doc(`reviews/${reviewId}`);
  const outcome = {
    id: reviewId,
    state: decision,
    rejectReason: decision === 'rejected' ? reason : null,
  };
  const audit = encodeRecord({ reviewedBy: verifier.id, reviewedAt: await clock.now() });

  const decidedReview = await db.runTransaction(async (transaction) => {
    const review = await readRecord(reviewReference, transaction);
    if (review?.state !== 'pending') return null;
    if (review.userId === verifier.id) throw new Refusal('self_review');

    const subjectRules = REVIEW_SUBJECTS[review.subject];
    const targetReference = db.doc(subjectRules.getPath(review));
    const target = await readRecord(targetReference, transaction);
    if (!target || !subjectRules.isCurrent(target, reviewId)) {
      transaction.update(reviewReference, { state: 'outdated' });
      return null;
    }
    transaction.update(targetReference, subjectRules.buildDecision(outcome));
    transaction.update(reviewReference, { ...outcome, ...audit });
    for (const { id } of review.documents)
      transaction.update(db.doc(`verificationDocs/${id}`), audit);
    return review;
  });

  if (!decidedReview) throw new Refusal('review_outdated');
  await notifyUser(
    context,
    decidedReview.userId,
    buildDecisionMessage(decidedReview.subject, outcome),
  );
}
