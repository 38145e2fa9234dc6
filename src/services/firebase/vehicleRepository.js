import { collection, deleteDoc, doc, query, setDoc, where } from 'firebase/firestore';
import { watchQuery } from './listeners';

export const createVehicleRepository = (db) => ({
  watchVehicles: (userId, observer) =>
    watchQuery(query(collection(db, 'vehicles'), where('ownerId', '==', userId)), observer),
  saveVehicle: (ownerId, { id, ...vehicle }) =>
    setDoc(doc(db, 'vehicles', id), {
      ...vehicle,
      ownerId,
      verified: false,
      review: null,
      lockedBy: [],
    }),
  deleteVehicle: (vehicleId) => deleteDoc(doc(db, 'vehicles', vehicleId)),
});
