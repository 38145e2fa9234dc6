import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseMobileNumber } from '../functions/domain/text.js';

/** Connects with Application Default Credentials. */
export function connectProject(projectId) {
  if (!projectId) throw new Error('--project is required');
  return { db: getFirestore(initializeApp({ projectId })) };
}

export const USER_OPTIONS = { project: { type: 'string' }, phone: { type: 'string', default: '' } };

/** Returns the document snapshot of the user that USER_OPTIONS name. */
export async function findUserByPhone(options) {
  const phone = parseMobileNumber(options.phone);
  if (!phone) throw new Error(`--phone must be an Indian mobile number, got "${options.phone}"`);
  const { db } = connectProject(options.project);
  const [user] = (await db.collection('users').where('phone', '==', phone).get()).docs;
  if (!user)
    throw new Error(`No user has phone=${phone}. An account is created at the first sign-in.`);
  return user;
}
