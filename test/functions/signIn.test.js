import { MINUTE_MS, SIGN_IN } from '../../functions/domain/limits.js';
import { expectRefusal, setUpBackend } from '../support/functionsSuite.js';
import { countOutcomes } from '../support/outcomes.js';

const backend = setUpBackend();
const PHONE = '+919876543210';

const verifyCode = (code, phone = PHONE) => backend.callAs(null, 'verifyCode', { phone, code });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function requestCode(phone = PHONE) {
  backend.clock.advanceTime(SIGN_IN.resendIntervalMs);
  await backend.callAs(null, 'requestCode', { phone });
  return backend.readLatestCode(PHONE);
}

async function submitWrongCodes(code, count) {
  for (let attempt = 0; attempt < count; attempt += 1)
    await countOutcomes([verifyCode(getWrongCode(code))]);
}

test('three spellings of a number sign in to one account', async () => {
  for (const phone of ['98765 43210', '+91-98765-43210', '098765 43210'])
    await verifyCode(await requestCode(phone), phone);
  expect(await backend.listRecords('users')).toMatchObject([
    { phone: PHONE, roles: ['rider'], verification: 'none' },
  ]);
});

test('the stored record holds neither the code nor the number', async () => {
  const code = await requestCode();
  expect(JSON.stringify(await backend.listRecords('signInCodes'))).not.toMatch(
    new RegExp(`\\b${code}\\b|9876543210`),
  );
});

test('a code works only once', async () => {
  const code = await requestCode();
  await verifyCode(code);
  await expectRefusal(verifyCode(code), 'code_expired');
});

test('a code expires after 5 minutes', async () => {
  const code = await requestCode();
  backend.clock.advanceTime(5 * MINUTE_MS);
  await expectRefusal(verifyCode(code), 'code_expired');
});

test('five wrong codes lock out the right one', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 5);
  await expectRefusal(verifyCode(code), 'number_locked');
});

test('the lock lasts 15 minutes', async () => {
  await submitWrongCodes(await requestCode(), 5);
  backend.clock.advanceTime(14 * MINUTE_MS);
  await expectRefusal(requestCode(), 'number_locked');
  await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token');
});

test('a new code does not reset the count of wrong ones', async () => {
  await submitWrongCodes(await requestCode(), 4);
  await expectRefusal(verifyCode(getWrongCode(await requestCode())), 'number_locked');
});

test('a malformed code does not use up a try', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 4);
  await expectRefusal(verifyCode('12'), 'invalid_input');
  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});

test('of 20 concurrent guesses, the fifth judged one locks out the rest', async () => {
  const wrongCode = getWrongCode(await requestCode());
  const guesses = Array.from({ length: 20 }, () => verifyCode(wrongCode));
  expect(await countOutcomes(guesses)).toEqual({ code_wrong: 4, number_locked: 16 });
});

test('a second code within 30 seconds is refused', async () => {
  await requestCode();
  await expectRefusal(backend.callAs(null, 'requestCode', { phone: PHONE }), 'code_too_soon');
});

test('the eleventh code of a day is refused', async () => {
  for (let count = 0; count < 10; count += 1) await requestCode();
  await expectRefusal(requestCode(), 'code_limit');
});

test('the per-address cap ignores client-supplied X-Forwarded-For entries', async () => {
  const requestFromAddress = (index) =>
    backend.callAs(
      null,
      'requestCode',
      { phone: String(9100000000 + index) },
      { 'x-forwarded-for': `client-${index}, 127.0.0.9` },
    );
  for (let index = 0; index < SIGN_IN.maxSendsPerAddressPerHour; index += 1)
    await requestFromAddress(index);
  await expectRefusal(requestFromAddress(999), 'code_limit');
});

test('a failed SMS can be retried at once', async () => {
  jest.spyOn(backend.smsSender, 'send').mockRejectedValueOnce(new Error('Gateway timeout'));
  await expectRefusal(requestCode(), 'sms_failed');
  await backend.callAs(null, 'requestCode', { phone: PHONE });
  expect(await backend.listMessages(PHONE)).toHaveLength(1);
});

test('a code can be retried if no token was issued', async () => {
  const code = await requestCode();
  jest
    .spyOn(backend.auth, 'createCustomToken')
    .mockRejectedValueOnce(new Error('Auth unavailable'));
  await expect(verifyCode(code)).rejects.toThrow('Auth unavailable');
  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});
