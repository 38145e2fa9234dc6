import { collection, query, where } from 'firebase/firestore';
import { watchQuery } from './listeners';

export const createVehicleRepository = (db) => ({
  watchVehicles: (userId, observer) =>
    watchQuery(query(collection(db, 'vehicles'), where('ownerId', '==', userId)), observer),
});
