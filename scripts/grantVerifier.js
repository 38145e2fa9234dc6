// Usage: npm run grant-verifier -- --project <id> --phone <mobile number> [--revoke]
import { parseArgs } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { parseMobileNumber } from '../functions/domain/text.js';
import { connectProject } from './connectProject.js';
import { runScript } from './runScript.js';

await runScript(async () => {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      phone: { type: 'string', default: '' },
      revoke: { type: 'boolean' },
    },
  });
  const phone = parseMobileNumber(values.phone);
  if (!phone) throw new Error(`--phone must be an Indian mobile number, got "${values.phone}"`);

  const { db } = connectProject(values.project);
  const [user] = (await db.collection('users').where('phone', '==', phone).get()).docs;
  if (!user)
    throw new Error(`No user has phone=${phone}. They must sign in to the app once first.`);
  await user.ref.update({
    roles: values.revoke ? FieldValue.arrayRemove('verifier') : FieldValue.arrayUnion('verifier'),
  });
  console.log(`${values.revoke ? 'Revoked' : 'Granted'} the verifier role: ${phone}`);
});
