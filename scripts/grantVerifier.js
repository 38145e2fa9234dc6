// Usage: npm run grant-verifier -- --project <id> --phone <mobile number> [--revoke]
import { parseArgs } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { findUserByPhone, USER_OPTIONS } from './connectProject.js';
import { runScript } from './runScript.js';

await runScript(async () => {
  const { values } = parseArgs({ options: { ...USER_OPTIONS, revoke: { type: 'boolean' } } });
  const user = await findUserByPhone(values);
  await user.ref.update({
    roles: values.revoke ? FieldValue.arrayRemove('verifier') : FieldValue.arrayUnion('verifier'),
  });
  console.log(`${values.revoke ? 'Revoked' : 'Granted'} the verifier role: ${user.get('phone')}`);
});
