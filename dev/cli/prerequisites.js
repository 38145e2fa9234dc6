import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST, PORTS } from '../emulators.js';

const REQUIRED_PROGRAMS = {
  java: 'Install Java 17 or later: the Firestore emulator runs on it.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
};

async function assertPortFree(name, port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} (${name}) is in use. Stop the process that holds it, then retry.`,
    );
  });
  await once(server.close(), 'close');
}

export async function assertPrerequisites() {
  for (const [program, advice] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true }))
      throw new Error(`"${program}" is not on PATH. ${advice}`);
  }
  for (const [name, port] of Object.entries(PORTS)) await assertPortFree(name, port);
}

export function findChromium() {
  const path = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
  if (!path) throw new Error('"chromium" is not on PATH. Install Chromium, or set CHROMIUM_PATH.');
  return path;
}
