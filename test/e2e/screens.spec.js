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
  await app.openTab('History');
  await auditScreen(app, 'history');
  await app.pressButton(/Confirmed/);
  await auditScreen(app, 'receipt');
  await app.pressButton('Cancel booking');
  await app.expectText('You get back');
  await auditScreen(app, 'cancel-dialog');
  await app.pressButton('Yes, cancel');
  await app.expectText('returned');
  await auditScreen(app, 'receipt-refunded');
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

test('empty, loading, error and offline states pass the audit', async ({ app }) => {
  await app.openAs(rider);
  await app.searchTo(TRIP.to);
  await app.expectText('No rides match');
  await auditScreen(app, 'search-empty');
  await app.page.route('**/searchRides', () => {});
  await app.pressButton('Widen by ±60 minutes');
  await auditScreen(app, 'search-loading');
  await app.pressButton('Back');
  await app.setOffline(true);
  await auditScreen(app, 'home-offline');
  await app.openTab('Network');
  await auditScreen(app, 'network-offline');
});

test('trip and network screens pass the audit', async ({ app, createApp }) => {
  const ride = await publishLongRide();
  const booking = await backend.createPaidBooking(rider, ride);
  await backend.startTrip(ride);
  const pilotApp = await createApp();
  await pilotApp.openAs(pilot);
  await pilotApp.expectText(/About \d+ min/);
  await auditScreen(pilotApp, 'trip-pilot');
  await pilotApp.page.goto(booking.tripLink.url);
  await auditScreen(pilotApp, 'trip-page');
  await app.openAs(rider);
  await auditScreen(app, 'trip-rider');
  await app.pressButton('SOS');
  await app.pressButton('Return to Veldam');
  await auditScreen(app, 'sos');
  for (const buttonName of ['Close', 'Picked up', 'Complete', 'Yes, complete'])
    await app.pressButton(buttonName);
  await app.chooseOption('4 stars');
  await auditScreen(app, 'rate-trip');
  await app.pressButton(/^Venkata/);
  await app.pressButton('Follow');
  await app.expectText('Unfollow');
  await auditScreen(app, 'member');
  await app.pressButton('Back');
  await app.pressButton('Submit rating');
  await app.openTab('Network');
  await app.expectText(LONG_NAME);
  await auditScreen(app, 'network');
});

test('profile screens pass the audit', async ({ app }) => {
  await backend.db
    .doc(`users/${pilot.id}`)
    .update({ name: LONG_NAME, verification: 'rejected', rejectReason: 'The ID is blurred.' });
  await app.openAs(pilot);
  await app.openTab('Profile');
  await auditScreen(app, 'profile');
  const linkPaths = [
    ['Verification'],
    ['Edit profile'],
    ['Vehicles', 'Add a vehicle'],
    ['Settings', 'Emergency contacts'],
  ];
  for (const linkNames of linkPaths) {
    for (const linkName of linkNames) {
      await app.pressButton(new RegExp(`^${linkName}`));
      await auditScreen(app, linkName.toLowerCase().replaceAll(' ', '-'));
    }
    for (let depth = linkNames.length; depth > 0; depth -= 1) await app.pressButton('Back');
  }
  await backend.callAs(LOGINS.verifier, 'suspendMember', { userId: pilot.id });
  await app.expectText('Account suspended');
  await auditScreen(app, 'account-suspended');
});

test('verifier screens pass the audit', async ({ app }) => {
  const { id: bookingId, rideId } = await backend.createPaidBooking(rider, await publishLongRide());
  await backend.callAs(rider, 'reportBooking', {
    bookingId,
    reason: 'Asked me for cash on top of the fare.',
  });
  await backend.callAs(LOGINS.verifier, 'suspendMember', { userId: LOGINS.maleRider.id });
  await backend.submitDocuments(LOGINS.unverifiedRider, 'identity');
  await backend.db.doc(`users/${pilot.id}`).update({ flaggedAt: new Date() });
  await backend.db
    .doc(`sosEvents/${bookingId}`)
    .set({ userId: rider.id, rideId, ...TRIP.from, at: new Date() });

  await app.openProfileLink(LOGINS.verifier, 'Verifier desk');
  const expectedTextByList = {
    Reports: 'Close report',
    SOS: 'Raised by',
    Flagged: 'Clear flag',
    Suspended: 'Reinstate',
    Applications: 'Sai Teja',
  };
  for (const [listName, expectedText] of Object.entries(expectedTextByList)) {
    await app.chooseOption(listName);
    await app.expectText(expectedText);
    await auditScreen(app, `desk-${listName.toLowerCase()}`);
  }
  await app.getByTestId('application').click();
  await auditScreen(app, 'application');
});
