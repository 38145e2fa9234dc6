// For each subject of a review: which document holds its status, and how a submission and a
// decision change that document (`target`). `isCurrent` is false once the reviewed data changed.
import { FieldValue } from 'firebase-admin/firestore';
import { getIdentityStatus, getLicenceStatus, getVehicleStatus } from '../domain/verification.js';

const getUserPath = ({ userId }) => `users/${userId}`;

// Otherwise one person's licence could be combined with another person's identity.
function revokeMismatchedLicence({ licenceReview, name, dob }) {
  if (!licenceReview || (licenceReview.name === name && licenceReview.dob === dob)) return {};
  return {
    licenceVerification: 'none',
    licenceReview: null,
    roles: FieldValue.arrayRemove('pilot'),
  };
}

export const REVIEW_SUBJECTS = {
  identity: {
    getPath: getUserPath,
    getStatus: getIdentityStatus,
    isCurrent: (user) => user.verification === 'pending',
    buildSubmission: (user) => ({
      verification: 'pending',
      rejectReason: null,
      ...revokeMismatchedLicence(user),
    }),
    buildDecision: ({ state, rejectReason }) => ({ verification: state, rejectReason }),
  },
  licence: {
    getPath: getUserPath,
    getStatus: getLicenceStatus,
    isCurrent: (user, reviewId) => user.licenceReview?.id === reviewId,
    buildSubmission: ({ name, dob }, id) => ({
      licenceVerification: 'pending',
      licenceRejectReason: null,
      licenceReview: { id, name, dob },
    }),
    buildDecision: ({ state, rejectReason }) => ({
      licenceVerification: state,
      licenceRejectReason: rejectReason,
      ...(state === 'approved' && { roles: FieldValue.arrayUnion('pilot') }),
    }),
  },
  vehicle: {
    getPath: ({ vehicleId }) => `vehicles/${vehicleId}`,
    getStatus: getVehicleStatus,
    isCurrent: (vehicle, reviewId) => vehicle.review?.id === reviewId,
    buildSubmission: (_vehicle, id) => ({ review: { id, state: 'pending', rejectReason: null } }),
    buildDecision: (review) => ({ verified: review.state === 'approved', review }),
  },
};
