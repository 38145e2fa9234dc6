import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { TRIP } from '../support/backend.js';
import { backend, getTimeInMinutes, test } from './fixtures.js';

const { rider, unverifiedRider, verifier, maleCarPilot: pilot } = LOGINS;

/** Returns a 4000×3000 JPEG of small print on sensor-like noise. */
async function createLargePhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    const noise = context.createImageData(4000, 3000);
    for (let index = 0, seed = 1; index < noise.data.length; index += 1) {
      seed = (seed * 48271) % 2147483647;
      noise.data[index] = index % 4 === 3 ? 255 : 150 + (seed % 100);
    }
    context.putImageData(noise, 0, 0);
    context.font = '60px sans-serif';
    for (let y = 100; y < 3000; y += 110)
      context.fillText('XXXX XXXX 4821 DOB 23/04/1994 '.repeat(4), 60, y);
    return canvas.toDataURL('image/jpeg', 0.95).split(',')[1];
  });
  return { name: 'id.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

async function submitDocuments(app, subject, labels) {
  for (const label of labels) await app.pickPhoto(`Add ${label}`);
  await app.pressButton(`Submit ${subject}`);
  await expect(app.getByTestId(`verification-${subject}`)).toContainText('Pending');
}

test('acceptance 5: an unverified rider is led to Verification instead of Payment', async ({
  app,
}) => {
  await backend.publishRide(pilot, { departAt: getTimeInMinutes(20) });
  await app.openAs(unverifiedRider);
  await app.searchTo(TRIP.to);
  await app.getByTestId('ride-result').click();
  await app.pressButton('Verify your profile to book');
  await expect(app.getControl('Verification', 'heading')).toBeVisible();
  expect(await backend.listRecords('bookings')).toEqual([]);
});

test('acceptance 12: deletion signs the user out and sets deletion_requested', async ({ app }) => {
  await app.openProfileLink(rider, 'Settings');
  await app.pressButton('Delete my account and data');
  await app.pressButton('Yes, delete');
  await app.requestCode(rider.phone);
  expect((await backend.readUser(rider)).status).toBe('deletion_requested');
  await app.submitCode(await backend.readLatestCode(rider.phone));
  await app.expectText('Deletion requested');
});

test('a new pilot is rejected, resubmits, is approved and publishes a ride', async ({
  app,
  createApp,
}) => {
  await app.openAs(null);
  await app.requestCode('9876543210');
  await app.submitCode(await backend.readLatestCode('+919876543210'));
  await app.fillProfile({ name: 'Kiran Varma' });
  await app.pickPhoto('Add photo');
  await app.pressButton('Save profile');
  await app.chooseOption('Owner-pilot');
  await app.pressButton(/^Identity/);
  await submitDocuments(app, 'identity', ['ID front', 'ID back', 'Selfie']);

  const verifierApp = await createApp();
  await verifierApp.openProfileLink(verifier, 'Verifier desk');
  await verifierApp.getByTestId('application').click();
  await verifierApp.pressButton('Reject');
  await verifierApp.fillField('Reason', 'The ID is blurred.');
  await verifierApp.pressButton('Reject with this reason');
  await app.expectText('The ID is blurred.');

  await submitDocuments(app, 'identity', ['ID front', 'ID back', 'Selfie']);
  await submitDocuments(app, 'licence', ['Licence']);
  await app.pressButton('Add a vehicle');
  await app.fillField('Make and model', 'Honda City');
  await app.fillField('Colour', 'Grey');
  await app.fillField('Number plate', 'ts09ea9999');
  await app.pressButton('Save vehicle');
  await submitDocuments(app, 'vehicle', ['Registration']);

  for (const expectedCount of [3, 2, 1]) {
    await expect(verifierApp.getByTestId('application')).toHaveCount(expectedCount);
    await verifierApp.getByTestId('application').first().click();
    await verifierApp.pressButton('Approve');
  }
  await expect(app.getText(/^Approved$/)).toHaveCount(3);

  await app.pressButton('Back');
  await app.fillOffer({ ...TRIP, departAt: getTimeInMinutes(60), fare: '40' });
  await app.pressButton('Publish ride');
  await expect(app.getByTestId('offered-ride')).toContainText('TS 09 EA 9999');
});

test('a 12-megapixel photo is stored at 1800 px and under 700 KB', async ({ app }) => {
  await app.openProfileLink(unverifiedRider, /^Verification/);
  await app.pickPhoto('Add ID front', await createLargePhoto(app.page));
  await expect(app.getControl('Replace ID front').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1800,
  );
  await submitDocuments(app, 'identity', ['ID back', 'Selfie']);
  const sizes = (await backend.listRecords('verificationImages')).map(({ base64 }) =>
    Buffer.byteLength(base64, 'base64'),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(700_000);
});

test('a failed submission keeps the photos, and Retry uploads none twice', async ({ app }) => {
  await app.page.route('**/submitVerification', (route) => route.abort(), { times: 1 });
  await app.openProfileLink(unverifiedRider, /^Verification/);
  for (const label of ['ID front', 'ID back', 'Selfie']) await app.pickPhoto(`Add ${label}`);
  await app.pressButton('Submit identity');
  await app.pressButton('Retry');
  await app.expectText('Our staff are checking your documents.');
  expect(await backend.listRecords('verificationImages')).toHaveLength(3);
});

test('editing a vehicle clears its verification', async ({ app }) => {
  await app.openProfileLink(pilot, 'Vehicles');
  await app.pressButton('Edit');
  await app.fillField('Colour', 'Green');
  await app.pressButton('Save vehicle');
  await expect(app.getByTestId('vehicle')).toContainText(/Green Tata Nexon.*Needed/);
});

test('a deleted vehicle leaves the list', async ({ app }) => {
  await app.openProfileLink(pilot, 'Vehicles');
  await app.pressButton('Delete vehicle');
  await app.pressButton('Yes, delete');
  await app.expectText('No vehicles yet');
});

test('Back asks before it discards typed text', async ({ app }) => {
  await app.openProfileLink(unverifiedRider, 'Edit profile');
  await app.fillField('Full name', 'Sai Teja Reddy');
  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(app.getControl('Full name', 'textbox')).toHaveValue('Sai Teja Reddy');
});

test('a notification toggle is stored', async ({ app }) => {
  await app.openProfileLink(rider, 'Settings');
  await app.getControl('Trip updates', 'switch').click();
  await expect(app.getControl('Trip updates', 'switch')).not.toBeChecked();
  expect((await backend.readUser(rider)).notifications).toMatchObject({
    trips: false,
    bookings: true,
  });
});

test('signing out leaves no personal data on the device', async ({ app }) => {
  await backend.createPaidBooking(rider, await backend.publishRide(pilot));
  const readStorage = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await app.openProfileLink(rider, 'Settings');
  await expect.poll(readStorage).toContain(TRIP.to.label);
  await app.pressButton('Sign out');
  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp([rider.id, rider.name, TRIP.to.label, TRIP.from.lat].join('|')));
});

test('a report leads to a refund and a suspension', async ({ app, createApp }) => {
  await backend.createPaidBooking(rider, await backend.publishRide(pilot));
  await app.openAs(rider);
  await app.openTab('Upcoming');
  await app.getByTestId('booking').click();
  await app.pressButton('Report a problem');
  await app.fillField('Reason', 'Asked for cash');
  await app.pressButton('Send report');
  await app.expectText('Our staff will review your report.');

  const verifierApp = await createApp();
  await verifierApp.openProfileLink(verifier, 'Verifier desk');
  await verifierApp.chooseOption('Reports');
  await verifierApp.pressButton('Refund ₹40');
  await verifierApp.pressButton('Yes, refund');
  await app.expectText('Refunded by Veldam after a report.');
  await verifierApp.pressButton('Suspend');
  await verifierApp.pressButton('Yes, suspend');
  await expect(verifierApp.getControl('Reinstate')).toBeVisible();
});
