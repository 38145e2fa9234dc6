import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { TRIP } from '../support/backend.js';
import { backend, getTimeInMinutes, test } from './fixtures.js';

let ride;

test.beforeEach(async ({ app }) => {
  ride = await backend.publishRide(LOGINS.femaleCarPilot, { departAt: getTimeInMinutes(28) });
  await app.openAs(LOGINS.rider);
  await app.pressButton(/^Change options/);
  await app.increaseSeatsTo(3);
  await app.searchTo(TRIP.to);
  await app.bookFirstResult();
  await app.expectText(/Seats held for \d+:\d\d/);
});

test('acceptance 6: paying for 3 seats confirms the booking and fills the ride', async ({
  app,
  createApp,
}) => {
  await app.expectText('3 seats × ₹40');
  await app.finishCheckout('Pay ₹120', 'Succeed');
  await app.expectText('Booking confirmed');
  await app.expectText(ride.plate);

  const pilotApp = await createApp();
  await pilotApp.openAs(LOGINS.femaleCarPilot);
  await pilotApp.chooseOption('Owner-pilot');
  await pilotApp.pressButton('My offered rides');
  await expect(pilotApp.getByTestId('offered-ride')).toContainText(
    /Full.*0 of 3 seats left.*Lakshmi Reddy/,
  );
});

test('a failed payment shows the reason, and Retry completes it', async ({ app }) => {
  await app.chooseOption('Card');
  await app.finishCheckout('Pay ₹120', 'Fail');
  await app.expectText('Your bank declined the payment.');
  await app.finishCheckout('Retry', 'Succeed');
  await app.expectText('Booking confirmed');
});
