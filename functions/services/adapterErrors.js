import { error as logError } from 'firebase-functions/logger';
import { Refusal } from '../domain/refusals.js';

/** Awaits an adapter call. Logs its failure and rethrows it as a Refusal with `reason`. */
export async function awaitAdapter(promise, reason) {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logError(`Adapter call failed with reason=${reason}`, error);
    throw new Refusal(reason);
  }
}
