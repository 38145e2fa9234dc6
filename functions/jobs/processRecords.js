import { error as logError } from 'firebase-functions/logger';
import { decodeSnapshot } from '../domain/datetimeFields.js';
import { iterateSnapshots } from '../services/records.js';

const JOB_PAGINATION = { pageSize: 100, maxPages: 10 };

/**
 * Calls `handleRecord` for a bounded number of records. A failure is logged and retried by the next
 * run.
 */
export async function processRecords(query, handleRecord) {
  for await (const snapshot of iterateSnapshots(query, JOB_PAGINATION)) {
    try {
      await handleRecord(decodeSnapshot(snapshot));
    } catch (error) {
      logError(`Job failed on record id=${snapshot.id}`, error);
    }
  }
}
