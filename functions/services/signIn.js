import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { encodeRecord } from '../domain/datetimeFields.js';
import { DAY_MS, HOUR_MS, SIGN_IN } from '../domain/limits.js';
import { DEFAULT_NOTIFICATIONS } from '../domain/notifications.js';
import { Refusal, throwIfRefused } from '../domain/refusals.js';
import { awaitAdapter } from './adapterErrors.js';
import { readRecord } from './records.js';

const computeHash = (context, text) =>
  createHmac('sha256', context.getCodeHashKey()).update(text).digest('hex');

const hashCode = (context, { phone, code }) => computeHash(context, `code:${phone}:${code}`);

export const getCodeReference = (context, phone) =>
  context.db.doc(`signInCodes/${computeHash(context, `phone:${phone}`)}`);

const listSendsSince = (record, cutoff) =>
  (record?.sendTimes ?? []).filter((time) => time > cutoff);

async function storeCode(context, { phone, code, callerAddress }) {
  const now = await context.clock.now();
  const codeReference = getCodeReference(context, phone);
  const callerReference = context.db.doc(
    `signInCallers/${computeHash(context, `address:${callerAddress}`)}`,
  );

  await context.db.runTransaction(async (transaction) => {
    const record = await readRecord(codeReference, transaction);
    if (record?.unlocksAt > now) throw new Refusal('number_locked');
    if (record?.resendAt > now) throw new Refusal('code_too_soon');

    const numberSends = listSendsSince(record, now - DAY_MS);
    const callerSends = listSendsSince(
      await readRecord(callerReference, transaction),
      now - HOUR_MS,
    );
    if (numberSends.length >= SIGN_IN.maxSendsPerNumberPerDay) throw new Refusal('code_limit');
    if (callerSends.length >= SIGN_IN.maxSendsPerAddressPerHour) throw new Refusal('code_limit');

    transaction.set(
      callerReference,
      encodeRecord({ sendTimes: [...callerSends, now], deleteAt: now + HOUR_MS }),
    );
    transaction.set(
      codeReference,
      encodeRecord({
        codeHash: hashCode(context, { phone, code }),
        expiresAt: now + SIGN_IN.codeLifetimeMs,
        resendAt: now + SIGN_IN.resendIntervalMs,
        wrongCount: record?.wrongCount ?? 0,
        sendTimes: [...numberSends, now],
        deleteAt: now + DAY_MS,
      }),
    );
  });
}

export async function requestCode(context, { input: { phone }, callerAddress }) {
  const code = String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0');
  await storeCode(context, { phone, code, callerAddress });
  const text = `${code} is your Veldam code. It is valid for 5 minutes. Do not share it.`;
  try {
    await awaitAdapter(context.smsSender.send(phone, text), 'sms_failed');
  } catch (error) {
    // Allows an immediate retry. The attempt still counts towards the daily limit.
    await getCodeReference(context, phone).update({ resendAt: null });
    throw error;
  }
}

/**
 * Returns a refusal reason or null. Throwing inside the transaction would roll back `wrongCount`.
 */
async function consumeCode(context, { phone, code }) {
  const now = await context.clock.now();
  const reference = getCodeReference(context, phone);
  const actualHash = hashCode(context, { phone, code });

  return context.db.runTransaction(async (transaction) => {
    const record = await readRecord(reference, transaction);
    if (record?.unlocksAt > now) return 'number_locked';
    if (!record?.codeHash || now >= record.expiresAt) return 'code_expired';

    if (timingSafeEqual(Buffer.from(actualHash), Buffer.from(record.codeHash))) {
      transaction.update(reference, { codeHash: null, wrongCount: 0 });
      return null;
    }
    if (record.wrongCount + 1 < SIGN_IN.maxWrongCodes) {
      transaction.update(reference, { wrongCount: record.wrongCount + 1 });
      return 'code_wrong';
    }
    const unlocksAt = now + SIGN_IN.lockDurationMs;
    transaction.update(reference, encodeRecord({ codeHash: null, wrongCount: 0, unlocksAt }));
    return 'number_locked';
  });
}

async function findOrCreateAuthUser({ auth }, phoneNumber) {
  try {
    return await auth.getUserByPhoneNumber(phoneNumber);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
    return auth.createUser({ uid: randomUUID(), phoneNumber });
  }
}

export const buildNewUser = ({ id, phone, now }) => ({
  id,
  phone,
  name: null,
  gender: null,
  dob: null,
  photoUrl: null,
  roles: ['rider'],
  verification: 'none',
  rejectReason: null,
  licenceVerification: 'none',
  licenceRejectReason: null,
  ratingAvg: 0,
  ratingCount: 0,
  status: 'active',
  notifications: DEFAULT_NOTIFICATIONS,
  createdAt: now,
});

async function issueToken(context, phone) {
  const { uid } = await findOrCreateAuthUser(context, phone);
  const userReference = context.db.doc(`users/${uid}`);
  if (!(await readRecord(userReference))) {
    await userReference.create(
      encodeRecord(buildNewUser({ id: uid, phone, now: await context.clock.now() })),
    );
  }
  return context.auth.createCustomToken(uid);
}

export async function verifyCode(context, { input }) {
  throwIfRefused(await consumeCode(context, input));
  try {
    return { token: await issueToken(context, input.phone) };
  } catch (error) {
    // No token was issued, so the code is restored for a retry.
    await getCodeReference(context, input.phone).update({ codeHash: hashCode(context, input) });
    throw error;
  }
}
