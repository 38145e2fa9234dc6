import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { MINUTE_MS } from '../../functions/domain/limits.js';
import { TRIP } from '../support/backend.js';
import { backend, getTimeInMinutes, test } from './fixtures.js';

const { rider, femaleCarPilot: pilot } = LOGINS;

const createPaidBooking = async () =>
  backend.createPaidBooking(rider, await backend.publishRide(pilot));

async function openReceipt(app) {
  await app.openAs(rider);
  await app.openTab('History');
  await app.getByTestId('booking').click();
}

for (const [minutesBefore, percent, refund] of [
  [120, 100, '₹40'],
  [30, 50, '₹20'],
]) {
  test(`acceptance 8: cancelling ${minutesBefore} minutes before departure refunds ${percent}%`, async ({
    app,
  }) => {
    const booking = await createPaidBooking();
    await backend.clock.setTime(booking.departAt - minutesBefore * MINUTE_MS);
    await openReceipt(app);
    await app.pressButton('Cancel booking');
    await app.expectText(`You get back ${refund} of ₹40 (${percent}%).`);
    await app.pressButton('Yes, cancel');
    await app.expectText(/^Refunded$/);
    await app.expectText(`${refund} · returned`);
  });
}

test("the pilot's cancellation appears on the rider's receipt", async ({ app, createApp }) => {
  await createPaidBooking();
  await openReceipt(app);
  const pilotApp = await createApp();
  await pilotApp.openOfferedRides(pilot);
  await pilotApp.pressButton('Cancel ride');
  await pilotApp.pressButton('Yes, cancel');
  await app.expectText('Cancelled by the owner-pilot.');
  await app.expectText('₹40 · returned');
});

test('a pilot publishes a repeating ride, cancels a day and stops the series', async ({ app }) => {
  await app.openAs(pilot);
  await app.fillOffer({ ...TRIP, departAt: getTimeInMinutes(60), fare: '40' });
  await app.getControl('Mon', 'checkbox').click();
  await app.getControl('Thu', 'checkbox').click();
  await app.pressButton('Publish ride');
  await expect(app.getByTestId('offered-ride')).toHaveCount(4);
  await app.pressButton('Cancel this day');
  await app.pressButton('Yes, cancel');
  await expect(app.getByTestId('offered-ride')).toHaveCount(3);
  await app.pressButton('Stop repeating');
  await app.pressButton('Yes, stop');
  await app.expectText('Rides you publish from Offer ride appear here.');
});

test('History pages through bookings that share a departure time', async ({ app }) => {
  const booking = await backend.db.doc(`bookings/${(await createPaidBooking()).id}`).get();
  await Promise.all(
    Array.from({ length: 21 }, () =>
      booking.ref.parent.add({ ...booking.data(), status: 'completed' }),
    ),
  );
  await app.openAs(rider);
  await app.openTab('History');
  await app.pressButton('Show older');
  await expect(app.getByTestId('booking')).toHaveCount(2);
});
