import { Refusal } from '../../functions/domain/refusals.js';

const NETWORK_ERROR_CODES = [
  'unavailable',
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/unavailable',
];

function classifyError({ name, code, message }) {
  // The callable SDK reports a failed fetch as "internal", and a server crash as "INTERNAL".
  const isFailedFetch = code === 'functions/internal' && message.startsWith('internal');
  if (name === 'TimeoutError' || isFailedFetch || NETWORK_ERROR_CODES.includes(code))
    return 'no_network';
  return code === 'permission-denied' ? 'not_allowed' : 'server_error';
}

/** Converts any thrown error to the serializable `{ reason, message, … }` that screens show. */
export const describeError = (error) =>
  error.details?.reason ? error.details : new Refusal(classifyError(error)).details;
