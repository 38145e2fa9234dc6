import {
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { ACCOUNT } from '../../../functions/domain/limits.js';
import { watchDocument, watchQuery } from './listeners';

export function createAccountRepository(db) {
  function createContactsBatch(userId, contacts) {
    const batch = writeBatch(db);
    for (let slot = 0; slot < ACCOUNT.maxEmergencyContacts; slot += 1) {
      const reference = doc(db, 'emergencyContacts', `${userId}_${slot}`);
      if (contacts[slot]) batch.set(reference, { userId, ...contacts[slot] });
      else batch.delete(reference);
    }
    return batch;
  }

  return {
    watchProfile: (userId, observer) => watchDocument(doc(db, 'users', userId), observer),
    watchContacts: (userId, observer) =>
      watchQuery(
        query(collection(db, 'emergencyContacts'), where('userId', '==', userId)),
        observer,
      ),
    updateProfile: (userId, changes) => updateDoc(doc(db, 'users', userId), changes),
    setFollow(followerId, { followeeId, isFollowed }) {
      const reference = doc(db, 'follows', `${followerId}_${followeeId}`);
      return isFollowed
        ? setDoc(reference, { followerId, followeeId, createdAt: serverTimestamp() })
        : deleteDoc(reference);
    },
    saveContacts: (userId, contacts) => createContactsBatch(userId, contacts).commit(),
    setUpProfile: (userId, { contacts, ...profile }) =>
      createContactsBatch(userId, contacts)
        .update(doc(db, 'users', userId), profile)
        .commit(),
  };
}
