import { Refusal } from '../domain/refusals.js';
import { readRecord } from './records.js';

/** Inside a transaction, this read also serializes the caller against suspension and deletion. */
export async function readActiveUser({ db }, userId, transaction) {
  const user = await readRecord(db.doc(`users/${userId}`), transaction);
  if (user?.status !== 'active') throw new Refusal('account_inactive');
  return user;
}
