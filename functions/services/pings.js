export const getPingReference = (db, rideId) => db.doc(`rides/${rideId}/pings/latest`);
