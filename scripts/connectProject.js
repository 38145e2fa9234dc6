import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Connects with Application Default Credentials. */
export function connectProject(projectId) {
  if (!projectId) throw new Error('--project is required');
  return { db: getFirestore(initializeApp({ projectId })) };
}
