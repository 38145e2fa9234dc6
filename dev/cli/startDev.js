import { readFileSync, utimesSync, watch, writeFileSync } from 'node:fs';
import { formatMobileNumber } from '../../functions/domain/text.js';
import { runJobs } from '../../functions/jobs/index.js';
import { runScript } from '../../scripts/runScript.js';
import { APP_URL, LOOPBACK_HOST, PORTS } from '../emulators.js';
import { LOGINS } from '../seed/logins.js';
import { seedLogins, seedRides } from '../seed/seedDatabase.js';
import { createDevContext } from '../serverContext.js';
import { assertPrerequisites } from './prerequisites.js';
import { createProcessGroup, describeEmulators } from './processes.js';

const JOB_INTERVAL_MS = 10_000;
const LAN_CONFIG_PATH = 'firebase.lan.json';

// Opt-in: it exposes the emulators, which have no authentication, to the local network.
const lanHost = process.env.DEV_LAN_HOST;

const METRO = {
  command: 'expo',
  args: ['start', 'dev', '--port', String(PORTS.app)],
  readyText: 'Waiting on',
  logPath: 'metro.log',
  env: { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? 'localhost' },
};

function writeLanConfig() {
  writeFileSync(
    LAN_CONFIG_PATH,
    readFileSync('firebase.dev.json', 'utf8').replaceAll(LOOPBACK_HOST, '0.0.0.0'),
  );
  return LAN_CONFIG_PATH;
}

function printInstructions() {
  console.log(`\nVeldam is running at ${APP_URL}`);
  if (lanHost) console.log(`On a phone, open exp://${lanHost}:${PORTS.app}`);
  console.log('\nTest logins (choose one in the dev panel, which also shows the SMS codes):');
  for (const { phone, name, description } of Object.values(LOGINS)) {
    console.log(`  ${formatMobileNumber(phone)}  ${description.padEnd(26)}${name}`);
  }
  console.log('\nLogs: emulators.log, metro.log. Ctrl-C stops everything.');
}

await runScript(async () => {
  await assertPrerequisites();
  const processes = createProcessGroup();
  try {
    console.log('Starting the emulators and Metro…');
    await Promise.all([
      processes.startServer(describeEmulators(lanHost && writeLanConfig())),
      processes.startServer(METRO),
    ]);

    const context = createDevContext();
    await seedLogins(context);
    await seedRides(context);
    // The Functions emulator never fires schedules, and watches only dev/functions.
    setInterval(() => runJobs(context).catch(console.error), JOB_INTERVAL_MS);
    watch('functions', { recursive: true }, () =>
      utimesSync('dev/functions/index.cjs', new Date(), new Date()),
    );

    printInstructions();
    await processes.stopped;
  } finally {
    await processes.stopAll();
  }
});
process.exit();
