import { randomBytes, randomUUID } from 'node:crypto';
import { Contact } from 'expo-contacts';
import { stopLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { backend, setUpApp } from './appSuite';

const { services, signIn } = setUpApp();

test('a 700 KB document survives the React Native build of Firestore', async () => {
  const user = await backend.createRider();
  const document = {
    id: randomUUID(),
    kind: 'selfie',
    base64: randomBytes(700_000).toString('base64'),
  };
  await signIn(user);
  await services.verification.uploadDocument(user.id, document);
  expect((await services.verification.readImage(document.id)) === document.base64).toBe(true);
});

test('a picked contact yields its name and numbers', async () => {
  Contact.presentPicker.mockResolvedValueOnce({
    getFullName: async () => 'Amma',
    getPhones: async () => [{}, { number: '98480 12345' }],
  });
  expect(await services.contacts.pickContact()).toEqual({ name: 'Amma', phones: ['98480 12345'] });
});

describe('the location task, with no screen mounted', () => {
  const [[, runTask]] = defineTask.mock.calls;
  const readPing = () => backend.readRecord(`rides/${ride.id}/pings/latest`);
  let monotonicTime = 0;
  let ride;

  function deliverFix(coords, elapsedMs = 5000) {
    monotonicTime += elapsedMs;
    return runTask({
      data: { locations: [{ timestamp: Date.now(), coords: { accuracy: 10, ...coords } }] },
    });
  }

  beforeEach(async () => {
    jest.spyOn(performance, 'now').mockImplementation(() => monotonicTime);
    const pilot = await backend.createPilot();
    ride = await backend.publishRide(pilot, { departAt: Date.now() + 60_000 });
    await backend.startTrip(ride);
    await signIn(pilot);
    await services.tripTracker.startTracking(ride.id);
    await deliverFix({ latitude: 17.44, longitude: 78.45 });
  });

  test('sends a ping from outside the service area', async () => {
    await deliverFix({ latitude: 12.97, longitude: 77.59 });
    expect((await readPing()).lat).toBe(12.97);
  });

  test.each([
    { latitude: 0, longitude: 0 },
    { latitude: NaN, longitude: 78 },
    { latitude: 17, longitude: 78, accuracy: 2000 },
  ])('ignores the fix %p', async (coords) => {
    await deliverFix(coords);
    expect((await readPing()).lat).toBe(17.44);
  });

  test('sends at most one ping in 5 seconds', async () => {
    await deliverFix({ latitude: 17.45, longitude: 78.45 }, 1000);
    expect((await readPing()).lat).toBe(17.44);
  });

  test('stops once the trip has ended', async () => {
    await backend.callAs({ id: ride.pilotId }, 'endTrip', { rideId: ride.id });
    await deliverFix({ latitude: 17.45, longitude: 78.45 });
    expect(stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});
