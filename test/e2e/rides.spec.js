import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { PLACES } from '../../dev/seed/places.js';
import { seedRides } from '../../dev/seed/seedDatabase.js';
import { TRIP } from '../support/backend.js';
import { backend, getTimeInMinutes, test } from './fixtures.js';

const { rider, femaleCarPilot, maleCarPilot, vizagPilot } = LOGINS;

test('acceptance 2: a published ride appears in a matching search with 3 seats left', async ({
  app,
  createApp,
}) => {
  const departAt = getTimeInMinutes(180);
  await app.openAs(maleCarPilot);
  await app.fillOffer({ ...TRIP, departAt, seats: 3, fare: '40' });
  await app.expectText('₹30 to ₹75 for this route.');
  await app.pressButton('Publish ride');
  await expect(app.getByTestId('offered-ride')).toContainText('3 of 3 seats left');

  const riderApp = await createApp();
  await riderApp.openAs(rider);
  await riderApp.pressButton(/^Change options/);
  await riderApp.pickDeparture(departAt);
  await riderApp.searchTo(TRIP.to);
  await expect(riderApp.getByTestId('ride-result')).toContainText(
    /Ravi Kumar.*4\.6.*Verified.*₹40.*3 seats left.*Blue Tata Nexon.*Pickup 0 m away/,
  );
});

test('acceptance 4: a "female" preference hides rides by male pilots', async ({ app }) => {
  await backend.publishRide(femaleCarPilot, { departAt: getTimeInMinutes(20) });
  await backend.publishRide(maleCarPilot, { departAt: getTimeInMinutes(20) });
  await app.openAs(rider);
  await app.pressButton(/^Change options/);
  await app.chooseOption('Female');
  await app.searchTo(TRIP.to);
  await expect(app.getByTestId('ride-result')).toHaveText([/Anitha Rao/]);
});

test('results sort by time, fare and distance', async ({ app }) => {
  const from = { ...TRIP.from, lat: TRIP.from.lat + 0.004 };
  await backend.publishRide(femaleCarPilot, {
    departAt: getTimeInMinutes(10),
    from,
    farePerSeat: 6000,
  });
  await backend.publishRide(maleCarPilot, {
    departAt: getTimeInMinutes(15),
    from,
    farePerSeat: 4000,
  });
  await backend.publishRide(vizagPilot, { departAt: getTimeInMinutes(20), farePerSeat: 5000 });
  await app.openAs(rider);
  await app.searchTo(TRIP.to);

  for (const [sortLabel, expectedPilot] of [
    ['Time', femaleCarPilot],
    ['Fare', maleCarPilot],
    ['Distance', vizagPilot],
  ]) {
    await app.chooseOption(sortLabel);
    await expect(app.getByTestId('ride-result').first()).toContainText(expectedPilot.name);
  }
});

test('an empty result widens the window by 60 minutes', async ({ app }) => {
  await backend.publishRide(femaleCarPilot, { departAt: getTimeInMinutes(80) });
  await app.openAs(rider);
  await app.searchTo(TRIP.to);
  await app.expectText('No rides match; try a wider time window');
  await app.pressButton('Widen by ±60 minutes');
  await expect(app.getByTestId('ride-result')).toHaveCount(1);
});

test('a fare outside the range is refused on its field without a request', async ({ app }) => {
  await app.openAs(maleCarPilot);
  await app.fillOffer({ ...TRIP, departAt: getTimeInMinutes(60), fare: 'Rs. 200/-' });
  await app.pressButton('Publish ride');
  await app.expectText('Choose a fare from ₹30 to ₹75 for this route.');
  expect(app.calledFunctions).toEqual([]);
});

test("the README's first search finds a seeded ride", async ({ app }) => {
  await seedRides(backend.context);
  await app.openAs(rider);
  await app.searchTo(PLACES.hitecCity);
  await expect(app.getByTestId('ride-result').first()).toContainText(femaleCarPilot.name);
});

test('a restored search reaches the checkout in 4 taps', async ({ app }) => {
  await backend.publishRide(femaleCarPilot, { departAt: getTimeInMinutes(20) });
  await app.openAs(rider);
  await app.searchTo(TRIP.to);
  await app.expectText('Search results');
  await app.page.reload();

  await app.pressButton('Find ride');
  await app.getByTestId('ride-result').click();
  await app.pressButton('Book');
  await app.finishCheckout('Pay ₹40', 'Succeed');
  await app.expectText('Booking confirmed');
});

test('a rider follows a pilot from a ride and unfollows from Network', async ({ app }) => {
  await backend.publishRide(femaleCarPilot, { departAt: getTimeInMinutes(20) });
  await app.openAs(rider);
  await app.searchTo(TRIP.to);
  await app.getByTestId('ride-result').click();
  await app.pressButton(/^Anitha Rao/);
  await app.pressButton('Follow');
  await expect(app.getControl('Unfollow')).toBeVisible();
  await backend.runJobs();
  expect(await backend.listMessages(rider.id)).toEqual([
    expect.stringContaining('posted a ride on your route'),
  ]);

  await app.page.reload();
  await app.openTab('Network');
  await app.pressButton(/^Anitha Rao/);
  await app.pressButton('Unfollow');
  await app.pressButton('Back');
  await app.expectText('You follow nobody yet');
});

test('a pilot cannot start a trip without location permission', async ({ app }) => {
  await backend.publishRide(femaleCarPilot, { departAt: getTimeInMinutes(10) });
  await app.openOfferedRides(femaleCarPilot, { position: { isDenied: true } });
  await app.pressButton('Start trip');
  await app.expectText('Allow location access');
  expect(app.calledFunctions).toEqual([]);
});

test('a render error shows a way back', async ({ app }) => {
  await app.page.route('**/searchRides', (route) => {
    const result = { rides: [{ id: 'malformed' }], respondedAt: new Date().toISOString() };
    return route.fulfill({ json: { result } });
  });
  await app.openAs(rider);
  await app.searchTo(TRIP.to);
  await app.pressButton('Back to Home');
  await expect(app.getControl('To: Begumpet')).toBeVisible();
});
