import { readFileSync } from 'node:fs';
import { runScript } from '../../scripts/runScript.js';
import { EMULATOR_LOG_PATH, runCommand, runWithTestServers } from './processes.js';

function assertNoExternalRequests() {
  if (readFileSync(EMULATOR_LOG_PATH, 'utf8').includes('External network resource requested')) {
    throw new Error(`A function requested an external host. See ${EMULATOR_LOG_PATH}.`);
  }
}

async function runAllTests() {
  await runCommand('jest', ['--ignoreProjects', 'indexes']);
  await runCommand('playwright', ['test']);
  // Last, because it checks the queries that all other tests made.
  await runCommand('jest', ['--selectProjects', 'indexes']);
  assertNoExternalRequests();
}

// With arguments, runs that command instead: npm test -- jest payments
const [command, ...args] = process.argv.slice(2);

await runScript(() => runWithTestServers(command ? () => runCommand(command, args) : runAllTests));
