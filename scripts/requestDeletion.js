// For a suspended member, who cannot request deletion in the app.
// Usage: npm run request-deletion -- --project <id> --phone <mobile number>
import { parseArgs } from 'node:util';
import { buildDeletionFields } from '../functions/services/deletion.js';
import { findUserByPhone, USER_OPTIONS } from './connectProject.js';
import { runScript } from './runScript.js';

await runScript(async () => {
  const user = await findUserByPhone(parseArgs({ options: USER_OPTIONS }).values);
  if (user.get('status') !== 'suspended')
    throw new Error(`Expected status=suspended, got ${user.get('status')}`);
  await user.ref.update(buildDeletionFields(Date.now()));
  console.log(`Requested deletion: ${user.get('phone')}`);
});
