import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { TRIP } from '../support/backend.js';
import { backend, getTimeInMinutes, test } from './fixtures.js';

const { rider, femaleCarPilot: pilot, verifier } = LOGINS;
const MARKUP = '<img src=x onerror=alert(1)> & "Gate"';
let booking;
let pilotApp;

const getMarker = (app) => app.page.locator('[class*="pin-vehicle"]');
const listSosEvents = () => backend.listRecords('sosEvents');

async function expectDialerThenComposer(app) {
  await expect(app.getControl('Dialer', 'dialog')).toContainText('112');
  await app.pressButton('Return to Veldam');
  const composer = app.getControl('SMS composer', 'dialog');
  await expect(composer).toContainText(
    /To: \+919848012345.*SOS from Lakshmi Reddy.*White Maruti Swift, TS 09 EA 1234.*Last position.*\?q=17\.4/s,
  );
  await expect(composer).toContainText(booking.tripLink.url);
}

test.beforeEach(async ({ app, createApp }) => {
  const ride = await backend.publishRide(pilot, {
    departAt: getTimeInMinutes(10),
    to: { ...TRIP.to, label: MARKUP },
  });
  booking = await backend.createPaidBooking(rider, ride);
  await app.openProfileLink(rider, 'Settings');
  await app.pressButton('Emergency contacts');
  await app.pressButton('Pick a contact');
  await app.pressButton('Save contacts');
  await app.expectText('Notifications');

  pilotApp = await createApp();
  await pilotApp.openOfferedRides(pilot);
  await pilotApp.pressButton('Start trip');
  await app.expectText(/About \d+ min to the pickup point/);
});

test("acceptance 9: the rider's marker moves within 10 seconds, with the pilot on another screen", async ({
  app,
}) => {
  await pilotApp.pressButton('Back');
  const initialPath = await getMarker(app).getAttribute('d');
  await expect(getMarker(app)).not.toHaveAttribute('d', initialPath, { timeout: 10_000 });
});

test('acceptance 10: SOS opens the dialer, composes the SMS and stores an event', async ({
  app,
}) => {
  await app.pressButton('SOS');
  await expectDialerThenComposer(app);
  await expect.poll(listSosEvents).toMatchObject([{ userId: rider.id, bookingId: booking.id }]);
});

test('acceptance 10, offline: the event survives a restart and is stored exactly once', async ({
  app,
}) => {
  await app.setOffline(true);
  await app.restartOffline();
  await app.expectText(/Last updated \d+:\d\d/);
  await app.pressButton('SOS');
  await expectDialerThenComposer(app);
  await app.restartOffline();
  await expect(getMarker(app)).toBeVisible();
  expect(await listSosEvents()).toEqual([]);

  await app.setOffline(false);
  await expect
    .poll(() => app.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('/sos/');
  expect(await listSosEvents()).toHaveLength(1);
});

test('acceptance 11: completing shows Rate trip, and a second rating is refused', async ({
  app,
  createApp,
}) => {
  const secondPhone = await createApp();
  await secondPhone.openAs(rider);
  await secondPhone.expectText('Live trip');
  await app.pressButton('Picked up');
  await pilotApp.pressButton('Complete');
  await pilotApp.pressButton('Yes, complete');

  await app.chooseOption('5 stars');
  await app.fillField('Comment', 'Smooth ride');
  await app.pressButton('Submit rating');
  await expect(app.getControl('Find ride')).toBeVisible();
  await secondPhone.chooseOption('1 star');
  await secondPhone.pressButton('Submit rating');
  await secondPhone.expectText('You have already rated this trip.');
});

test('the pilot ends the trip and rates the rider', async () => {
  await pilotApp.pressButton('Picked up');
  await pilotApp.expectText('On board');
  await pilotApp.pressButton('End trip');
  await pilotApp.pressButton('Yes, end trip');
  await pilotApp.chooseOption('4 stars');
  await pilotApp.pressButton('Submit rating');
  await expect(pilotApp.getControl('Offer a ride')).toBeVisible();
  expect((await backend.readUser(rider)).ratingAvg).toBe(4);
});

test('a past ride shows what it earned', async () => {
  await backend.callAs(rider, 'cancelBooking', { bookingId: booking.id });
  await pilotApp.pressButton('End trip');
  await pilotApp.pressButton('Yes, end trip');
  await pilotApp.pressButton('My offered rides');
  await pilotApp.chooseOption('Past');
  await expect(pilotApp.getByTestId('offered-ride')).toContainText(/Completed.*Earned₹20/);
});

test('a pilot with no contacts still reaches 112, and a verifier sees the event', async ({
  createApp,
}) => {
  await pilotApp.pressButton('SOS');
  await expect(pilotApp.getControl('Dialer', 'dialog')).toContainText('112');
  const verifierApp = await createApp();
  await verifierApp.openProfileLink(verifier, 'Verifier desk');
  await verifierApp.chooseOption('SOS');
  await verifierApp.expectText('+91 90000 00004');
});

test('the trip page shows markup in a name or label as text', async ({ app: { page } }) => {
  await backend.db.doc(`bookings/${booking.id}`).update({ 'rider.name': MARKUP });
  await page.goto(booking.tripLink.url);
  await expect(page.getByText(MARKUP)).toHaveCount(2);
  await expect(page.getByRole('link', { name: 'Show the position on a map' })).toBeVisible();
});

test('trip links expire with the trip', async ({ request }) => {
  const urls = [booking.tripLink.url, (await backend.readUser(pilot)).activeTrip.tripLink.url];
  const fetchStatuses = () =>
    Promise.all(urls.map(async (url) => (await request.get(url)).status()));
  expect(await fetchStatuses()).toEqual([200, 200]);
  await backend.callAs(pilot, 'cancelRide', { rideId: booking.rideId });
  expect(await fetchStatuses()).toEqual([404, 404]);
});

test('SOS continues when the pilot ends the trip during the call', async ({ app }) => {
  await app.pressButton('Picked up');
  await app.expectText('On your way');
  await app.pressButton('SOS');
  await backend.callAs(pilot, 'endTrip', { rideId: booking.rideId });
  await app.expectText('Rate trip');
  await expectDialerThenComposer(app);
});
