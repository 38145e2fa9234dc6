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
  await pilotApp.openOfferedRides(LOGINS.femaleCarPilot);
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

test('acceptance 7: a payment abandoned for 10 minutes is cancelled and returns its seats', async ({
  app,
}) => {
  await app.finishCheckout('Pay ₹120', 'Stay pending');
  await app.expectText('Waiting for your bank');
  await backend.clock.setTime(getTimeInMinutes(10));
  await backend.runJobs();
  await app.expectText('The payment was not completed within 10 minutes.');
  await app.pressButton('Back to search');
  await app.pressButton('Find ride');
  await expect(app.getByTestId('ride-result')).toContainText('3 seats left');
});

test('a hold resumes from Upcoming after a restart', async ({ app }) => {
  await app.page.reload();
  await app.openTab('Upcoming');
  await expect(app.getByTestId('booking')).toContainText(/Awaiting payment.*Seats held for/);
  await app.getByTestId('booking').click();
  await app.finishCheckout('Pay ₹120', 'Succeed');
  await app.expectText('Booking confirmed');
});
