import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { backend, test } from './fixtures.js';

const PHONE = '+919876543210';

async function signUp(app) {
  await app.requestCode('98765 43210');
  await app.submitCode(await backend.readLatestCode(PHONE));
}

test.beforeEach(({ app }) => app.openAs(null));

test('acceptance 1: a new number reaches Profile setup, then Home with no upcoming rides', async ({
  app,
}) => {
  await signUp(app);
  await app.expectText('Profile setup');
  await app.fillProfile({ name: 'K.V.S.N. Raju' });
  await app.pressButton('Save profile');
  await app.expectText('No upcoming rides');
  await app.openTab('Upcoming');
  await app.expectText('Rides you book appear here.');
});

test('Profile setup stores a Telugu name, a photo, and picked and typed contacts', async ({
  app,
}) => {
  await signUp(app);
  await app.fillProfile({ name: ' శ్రీనివాస్  రావు ' });
  await app.pickPhoto('Add photo');
  await app.pressButton('Pick a contact');
  await app.pressButton('Type one');
  await app.fillField('Contact 2 name', 'Nanna');
  await app.fillField('Contact 2 mobile', '+91-99887-76655');
  await app.pressButton('Save profile');
  await app.expectText('No upcoming rides');

  const { uid } = await backend.auth.getUserByPhoneNumber(PHONE);
  expect(await backend.readUser({ id: uid })).toMatchObject({
    name: 'శ్రీనివాస్ రావు',
    dob: '1994-04-23',
    photoUrl: expect.stringContaining('data:image/jpeg'),
  });
  expect(await backend.listRecords('emergencyContacts')).toMatchObject([
    { name: 'Amma', phone: '+919848012345' },
    { name: 'Nanna', phone: '+919988776655' },
  ]);
});

test('Profile setup refuses a minor and keeps the typed name', async ({ app }) => {
  await signUp(app);
  await app.fillProfile({ name: 'Sai', dob: `${new Date().getFullYear() - 16}-01-01` });
  await app.pressButton('Save profile');
  await app.expectText('You must be 18 or older to use Veldam.');
  await expect(app.getControl('Full name', 'textbox')).toHaveValue('Sai');
});

test('a returning user stays signed in after a restart', async ({ app }) => {
  await app.requestCode(LOGINS.rider.phone);
  await app.submitCode(await backend.readLatestCode(LOGINS.rider.phone));
  await app.expectText(LOGINS.rider.name);
  await app.page.reload();
  await expect(app.getControl('Find ride')).toBeVisible();
});

test('a wrong code shows the reason', async ({ app }) => {
  await app.requestCode(PHONE);
  await app.submitCode((await backend.readLatestCode(PHONE)) === '000000' ? '111111' : '000000');
  await app.expectText('That code is not right.');
});

test('an unreachable server keeps the number and offers Retry', async ({ app }) => {
  await app.page.route('**/requestCode', (route) => route.abort(), { times: 1 });
  await app.pressButton('Continue with mobile number');
  await app.fillField('Mobile number', '098765 43210');
  await app.pressButton('Send code');
  await app.expectText('We could not reach Veldam.');
  await app.pressButton('Retry');
  await app.expectText('We sent it to +91 98765 43210.');
});
