import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { EMULATOR_ENVIRONMENT, PORTS, PROJECT_ID } from '../emulators.js';
import { assertPrerequisites, findChromium } from './prerequisites.js';

export const EMULATOR_LOG_PATH = 'emulators.log';

const spawnTool = execa({ preferLocal: true, env: EMULATOR_ENVIRONMENT });

export const runCommand = (command, args) => spawnTool(command, args, { stdio: 'inherit' });

/** Owns long-running child processes. `stopAll` also runs on Ctrl-C and when any of them exits. */
export function createProcessGroup() {
  const children = [];
  let stopPromise;
  let reportStopped;
  const stopped = new Promise((resolve) => {
    reportStopped = resolve;
  });

  // Signals each child once: a second SIGINT makes the Firebase CLI exit without stopping Java.
  function stopAll() {
    stopPromise ??= Promise.all(children.map((child) => child.kill('SIGINT') && child)).then(
      reportStopped,
    );
    return stopPromise;
  }

  /** Resolves when the process prints `readyText`. Its output goes to `logPath`. */
  function startServer({ command, args, readyText, logPath, env }) {
    const child = spawnTool(command, args, {
      all: true,
      buffer: false,
      detached: true,
      reject: false,
      stdin: 'ignore',
      env,
    });
    children.push(child);
    child.all.pipe(createWriteStream(logPath));
    return new Promise((resolve, reject) => {
      createInterface({ input: child.all }).on(
        'line',
        (line) => line.includes(readyText) && resolve(),
      );
      child.then(() => {
        if (!stopPromise) {
          console.error(`"${command}" exited unexpectedly. See ${logPath}.`);
          process.exitCode = 1;
        }
        reject(new Error('Startup was aborted.'));
        stopAll();
      });
    });
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => stopAll().then(() => process.exit()));
  return { startServer, stopAll, stopped };
}

export const describeEmulators = (configPath = 'firebase.dev.json') => ({
  command: 'firebase',
  args: [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    configPath,
  ],
  readyText: 'All emulators ready',
  logPath: EMULATOR_LOG_PATH,
  // The default of 10 seconds is too short while Metro is bundling on the same cores.
  env: { FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
});

/** Calls `runTasks` while the emulators and a production web build of the dev entry are running. */
export async function runWithTestServers(runTasks) {
  await assertPrerequisites();
  findChromium();
  await runCommand('expo', ['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  const { startServer, stopAll } = createProcessGroup();
  try {
    await startServer(describeEmulators());
    await startServer({
      command: 'sirv',
      args: ['dev/dist', '--port', String(PORTS.app)],
      readyText: 'ready',
      logPath: 'web.log',
    });
    await runTasks();
  } finally {
    await stopAll();
  }
}
