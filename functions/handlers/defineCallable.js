import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../domain/backend.js';
import { serializeDatetimes } from '../domain/datetimeFields.js';
import { Refusal } from '../domain/refusals.js';
import { parseInput } from '../domain/schemas/fields.js';
import { isProfileComplete, isVerifier } from '../domain/statuses.js';
import { readActiveUser } from '../services/users.js';

const ERROR_CODE_BY_REASON = {
  invalid_input: 'invalid-argument',
  signed_out: 'unauthenticated',
  not_allowed: 'permission-denied',
  account_inactive: 'permission-denied',
  not_found: 'not-found',
  busy: 'aborted',
  code_limit: 'resource-exhausted',
};

async function authorizeCaller(context, auth, access) {
  if (access === 'public') return null;
  if (!auth) throw new Refusal('signed_out');
  const user = await readActiveUser(context, auth.uid);
  if (access !== 'account' && !isProfileComplete(user)) throw new Refusal('profile_incomplete');
  if (access === 'verifier' && !isVerifier(user)) throw new Refusal('not_allowed');
  return user;
}

// Google's front end appends the peer address; the client controls every earlier entry.
const getCallerAddress = ({ headers, socket }) =>
  headers['x-forwarded-for']?.split(',').at(-1).trim() ?? socket.remoteAddress;

function toHttpsError(error) {
  const refusal = error.code === GrpcStatus.ABORTED ? new Refusal('busy') : error;
  if (!(refusal instanceof Refusal)) return error;
  const code = ERROR_CODE_BY_REASON[refusal.details.reason] ?? 'failed-precondition';
  return new HttpsError(code, refusal.message, refusal.details);
}

/**
 * Authorizes the caller, parses the input, then calls `service(context, { user, input,
 * callerAddress })`.
 */
export function defineCallable(context, { access = 'member', schema, service }) {
  return onCall({ region: FUNCTIONS_REGION }, async ({ auth, data, rawRequest }) => {
    try {
      const user = await authorizeCaller(context, auth, access);
      const input = parseInput(schema, data);
      const result = await service(context, {
        user,
        input,
        callerAddress: getCallerAddress(rawRequest),
      });
      // The phone corrects its clock from `respondedAt`.
      return serializeDatetimes({ ...result, respondedAt: await context.clock.now() });
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
