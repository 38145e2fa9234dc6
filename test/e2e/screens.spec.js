import { LOGINS } from '../../dev/seed/logins.js';
import { PLACES } from '../../dev/seed/places.js';
import { TRIP } from '../support/backend.js';
import { auditScreen } from './auditScreen.js';
import { backend, getTimeInMinutes, test } from './fixtures.js';

const { rider, femaleCarPilot: pilot } = LOGINS;
const LONG_NAME = 'Venkata Naga Satya Sri Lakshmi Prasanna Kumari Chintalapudi';
const LONG_TRIP = {
  from: { ...TRIP.from, label: 'అమీర్‌పేట మెట్రో స్టేషన్, మైత్రీవనం ఎదురుగా, గేట్ 2' },
  to: {
    ...TRIP.to,
    label: 'Begumpet Hyderabad Public School main gate, opposite the flyover bus stop',
  },
};

async function publishLongRide(overrides) {
  await backend.db.doc(`users/${pilot.id}`).update({ name: LONG_NAME });
  return backend.publishRide(pilot, { ...LONG_TRIP, departAt: getTimeInMinutes(14), ...overrides });
}

test('sign-in screens pass the audit', async ({ app }) => {
  await app.openAs(null);
  await auditScreen(app, 'welcome');
  await app.pressButton('Continue with mobile number');
  await app.pressButton('Send code');
  await auditScreen(app, 'sign-in-error');
  await app.pressButton('Back');
  await app.requestCode('9876543210');
  await auditScreen(app, 'code');
  await app.submitCode(await backend.readLatestCode('+919876543210'));
  await app.pressButton('Save profile');
  await auditScreen(app, 'profile-setup-errors');
});

test('search and booking screens pass the audit', async ({ app }) => {
  await publishLongRide();
  await backend.publishRide(LOGINS.maleCarPilot, { departAt: getTimeInMinutes(25) });
  await app.openAs(rider);
  await app.pickPlace('To', LONG_TRIP.to);
  await auditScreen(app, 'home');
  await app.pressButton(/^Change options/);
  await auditScreen(app, 'home-expanded');
  await app.pressButton('Find ride');
  await app.expectText(LONG_NAME);
  await auditScreen(app, 'search-results');
  await app.getByTestId('ride-result').first().click();
  await auditScreen(app, 'ride-detail');
  await app.pressButton('Book');
  await app.finishCheckout('Pay ₹40', 'Fail');
  await auditScreen(app, 'payment-failed');
  await app.finishCheckout('Retry', 'Succeed');
  await app.expectText('Booking confirmed');
  await auditScreen(app, 'booking-confirmed');
  await app.pressButton('Done');
  await auditScreen(app, 'upcoming');
});

test('service-area states pass the audit', async ({ app }) => {
  await app.openAs(rider, { position: PLACES.bengaluru });
  await auditScreen(app, 'home-outside');
  await app.pressButton(/^To: /);
  await app.panPicker(PLACES.yanam);
  await app.fillField('Name of this place', 'Yanam');
  await auditScreen(app, 'pin-picker-outside');
  await app.pressButton('Confirm pin');
  await auditScreen(app, 'place-outside');
});

test('pilot screens pass the audit', async ({ app }) => {
  await backend.createPaidBooking(rider, await publishLongRide());
  await app.openAs(pilot);
  await app.chooseOption('Owner-pilot');
  await auditScreen(app, 'home-pilot');
  await app.fillOffer({ ...LONG_TRIP, departAt: getTimeInMinutes(120), fare: '5' });
  await app.pressButton('Publish ride');
  await auditScreen(app, 'offer-ride-error');
  await app.pressButton('My offered rides');
  await app.expectText(rider.name);
  await auditScreen(app, 'offered-rides');
});
