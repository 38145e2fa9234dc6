import {
  collection,
  doc,
  getDoc,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';
import { ACCOUNT } from '../../../functions/domain/limits.js';
import { watchQuery } from './listeners';

const QUEUES = {
  reviews: ['reviews', where('state', '==', 'pending'), orderBy('createdAt')],
  sos: ['sosEvents', orderBy('at', 'desc')],
  flagged: ['users', where('flaggedAt', '>', new Date(0))],
  suspended: ['users', where('status', '==', 'suspended'), orderBy('moderatedAt', 'desc')],
};

// Images are base64 strings: the React Native build of Firestore decodes Bytes with one function
// argument per byte, which overflows the stack and disables the client.
export const createVerificationRepository = (db) => ({
  uploadDocument: (userId, { id, kind, base64 }) =>
    writeBatch(db)
      .set(doc(db, 'verificationImages', id), { userId, base64 })
      .set(doc(db, 'verificationDocs', id), { userId, kind, fileKey: id })
      .commit(),
  readImage: async (fileKey) =>
    (await getDoc(doc(db, 'verificationImages', fileKey))).get('base64'),
  watchQueue({ name, pageCount }, observer) {
    const [collectionName, ...constraints] = QUEUES[name];
    return watchQuery(
      query(
        collection(db, collectionName),
        ...constraints,
        limit(pageCount * ACCOUNT.queuePageSize),
      ),
      observer,
    );
  },
});
