import { readFileSync } from 'node:fs';
import { runScript } from '../../scripts/runScript.js';
import { assertPrerequisites, findChromium } from './prerequisites.js';
import {
  createProcessGroup,
  EMULATOR_LOG_PATH,
  runCommand,
  startTestServers,
} from './processes.js';

function assertNoExternalRequests() {
  if (readFileSync(EMULATOR_LOG_PATH, 'utf8').includes('External network resource requested')) {
    throw new Error(`A function requested an external host. See ${EMULATOR_LOG_PATH}.`);
  }
}

await runScript(async () => {
  await assertPrerequisites();
  findChromium();
  const processes = createProcessGroup();
  try {
    await startTestServers(processes);
    await runCommand('jest', []);
    await runCommand('playwright', ['test']);
    assertNoExternalRequests();
  } finally {
    await processes.stopAll();
  }
});
