export const DOCUMENT_KINDS_BY_SUBJECT = Object.freeze({
  identity: ['id_front', 'id_back', 'selfie'],
  licence: ['licence'],
  vehicle: ['rc'],
});

// Each returns `{ state, rejectReason }`, where `state` is none, pending, approved or rejected.
export const getIdentityStatus = (user) => ({
  state: user.verification,
  rejectReason: user.rejectReason,
});
export const getLicenceStatus = (user) => ({
  state: user.licenceVerification,
  rejectReason: user.licenceRejectReason,
});
export const getVehicleStatus = (vehicle) =>
  vehicle.review ?? { state: vehicle.verified ? 'approved' : 'none' };
