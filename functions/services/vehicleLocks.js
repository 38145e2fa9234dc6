// The security rules refuse edits to a vehicle while `lockedBy` holds the id of a ride or series.
import { FieldValue } from 'firebase-admin/firestore';

export function lockVehicle({ db }, transaction, vehicleId, lockIds) {
  transaction.update(db.doc(`vehicles/${vehicleId}`), {
    lockedBy: FieldValue.arrayUnion(...lockIds),
  });
}

export function unlockVehicle({ db }, transaction, vehicleId, lockId) {
  transaction.update(db.doc(`vehicles/${vehicleId}`), { lockedBy: FieldValue.arrayRemove(lockId) });
}
