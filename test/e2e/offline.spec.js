import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { TRIP } from '../support/backend.js';
import { backend, getTimeInMinutes, test } from './fixtures.js';

test.beforeEach(async ({ app }) => {
  await backend.publishRide(LOGINS.maleCarPilot, { departAt: getTimeInMinutes(20) });
  await backend.createPaidBooking(LOGINS.rider, await backend.publishRide(LOGINS.femaleCarPilot));
  await app.openAs(LOGINS.rider);
  await app.searchTo(TRIP.to);
  await app.getByTestId('ride-result').click();
  await app.setOffline(true);
});

test('booking is disabled under the banner', async ({ app }) => {
  await app.expectText('You are offline.');
  await expect(app.getControl('Book')).toBeDisabled();
});

test('an offline start restores the last search, with search disabled', async ({ app }) => {
  await app.restartOffline();
  await expect(app.getControl('To: Begumpet')).toBeVisible();
  await expect(app.getControl('Find ride')).toBeDisabled();
});

test('an offline start opens an upcoming booking', async ({ app }) => {
  await app.restartOffline();
  await app.openTab('Upcoming');
  await app.getByTestId('booking').click();
  await app.expectText('Payment reference');
});

for (const [tab, expectedText] of [
  ['History', 'Anitha Rao'],
  ['Network', 'You follow nobody yet'],
]) {
  test(`${tab} recovers by itself on reconnection`, async ({ app }) => {
    await app.restartOffline();
    await app.openTab(tab);
    await expect(app.getControl('Retry')).toBeVisible();
    await app.setOffline(false);
    await app.expectText(expectedText);
  });
}
