import { PROJECT_ID } from '../../dev/emulators.js';
import { createDevContext } from '../../dev/serverContext.js';
import { createManualClock } from '../fakes/clock.js';
import { TestBackend } from './backend.js';

/** Monday, 08:00 IST. */
export const START_TIME = Date.parse('2027-03-01T08:00:00+05:30');

/**
 * Returns a backend with a manual clock and an emulator project of its own, reset before each test.
 */
export function setUpBackend() {
  const context = createDevContext(`${PROJECT_ID}-${process.env.JEST_WORKER_ID}`);
  const backend = new TestBackend({ ...context, clock: createManualClock(START_TIME) });
  beforeEach(async () => {
    backend.clock.setTime(START_TIME);
    await backend.clearData();
  });
  afterEach(() => jest.restoreAllMocks());
  return backend;
}

/** Returns an object that holds a new `pilot`, `rider` and 3-seat `ride` in each test. */
export function setUpRide(backend) {
  const fixture = {};
  beforeEach(async () => {
    fixture.pilot = await backend.createPilot();
    fixture.rider = await backend.createRider();
    fixture.ride = await backend.publishRide(fixture.pilot);
  });
  return fixture;
}

export const expectRefusal = (promise, reason, details = {}) =>
  expect(promise).rejects.toMatchObject({ details: { reason, ...details } });
