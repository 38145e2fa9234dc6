import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { PLACES } from '../../dev/seed/places.js';
import { TRIP } from '../support/backend.js';
import { backend, getTimeInMinutes, test } from './fixtures.js';

const OUT_OF_AREA = 'Service available only in Andhra Pradesh and Telangana';

/** Makes the server refuse a `to` that the phone accepts, as when the phone's outline is older. */
function simulateOlderOutline(app, functionName) {
  return app.page.route(`**/${functionName}`, (route) => {
    const { data } = route.request().postDataJSON();
    return route.continue({ postData: { data: { ...data, to: PLACES.bengaluru } } });
  });
}

test('acceptance 3: a Bengaluru destination shows the message and sends no search', async ({
  app,
}) => {
  await app.openAs(LOGINS.rider);
  await app.searchTo(PLACES.bengaluru);
  await expect(app.getByTestId('place-to').getByRole('alert')).toHaveText(OUT_OF_AREA);
  await expect(app.getByTestId('place-to')).toContainText(/About \d+ km outside\./);
  await expect(app.getByTestId('place-from').getByRole('alert')).toHaveCount(0);
  expect(app.calledFunctions).toEqual([]);
});

test('the picker names the state as the pin moves, with no network', async ({ app }) => {
  await app.openAs(LOGINS.rider);
  await app.setOffline(true);
  await app.pressButton(/^To: /);
  for (const [place, expected] of [
    [PLACES.benzCircle, 'In Andhra Pradesh'],
    [PLACES.yanam, 'Outside the service area'],
    [PLACES.begumpet, 'In Telangana'],
  ]) {
    await app.panPicker(place);
    await expect(app.page.getByRole('status')).toContainText(expected);
  }
});

test('the map dims Yanam and Bengaluru, but not Kakinada', async ({ app }) => {
  const isCenterDimmed = (mask) => {
    const map = mask.closest('.leaflet-container').leafletMap;
    const { x, y } = map.latLngToLayerPoint(map.getCenter());
    return mask.isPointInFill(new DOMPoint(x, y));
  };
  await app.openAs(LOGINS.rider);
  await app.pressButton(/^To: /);
  for (const [place, expected] of [
    [PLACES.yanam, true],
    [PLACES.kakinada, false],
    [PLACES.bengaluru, true],
  ]) {
    await app.panPicker(place);
    expect(await app.page.getByRole('dialog').locator('.area-mask').evaluate(isCenterDimmed)).toBe(
      expected,
    );
  }
});

test('a pin in Yanam moves to the nearest served spot for confirmation', async ({ app }) => {
  await app.openAs(LOGINS.rider);
  await app.pickPlace('To', PLACES.yanam);
  await app.expectText('Yanam belongs to Puducherry.');
  await app.pressButton('Move pin to the nearest served spot');
  await expect(app.page.getByRole('status')).toContainText('In Andhra Pradesh');
  await app.pressButton('Confirm pin');
  await expect(app.getText(OUT_OF_AREA)).toHaveCount(0);
});

test('a pin more than 5 km outside gets no suggestion', async ({ app }) => {
  await app.openAs(LOGINS.rider);
  await app.pickPlace('To', PLACES.chennai);
  await app.expectText(OUT_OF_AREA);
  await expect(app.getControl('Move pin to the nearest served spot')).toHaveCount(0);
});

test('Offer ride marks the failing end, keeps the form and sends nothing', async ({ app }) => {
  await app.openAs(LOGINS.maleCarPilot);
  await app.fillOffer({
    from: PLACES.yanam,
    to: PLACES.kakinada,
    departAt: getTimeInMinutes(60),
    fare: '400',
  });
  await app.pressButton('Publish ride');
  await expect(app.getByTestId('place-from').getByRole('alert')).toHaveText(OUT_OF_AREA);
  await expect(app.getControl('Fare per seat', 'textbox')).toHaveValue('400');
  expect(app.calledFunctions).toEqual([]);
});

test("the server's refusal of a search appears on the same field", async ({ app }) => {
  await simulateOlderOutline(app, 'searchRides');
  await app.openAs(LOGINS.rider);
  await app.searchTo(TRIP.to);
  await expect(app.getByTestId('place-to').getByRole('alert')).toHaveText(OUT_OF_AREA);
});

test("the server's refusal of an offer appears on the same field", async ({ app }) => {
  await simulateOlderOutline(app, 'publishRide');
  await app.openAs(LOGINS.maleCarPilot);
  await app.fillOffer({ ...TRIP, departAt: getTimeInMinutes(60), fare: '40' });
  await app.pressButton('Publish ride');
  await expect(app.getByTestId('place-to').getByRole('alert')).toHaveText(OUT_OF_AREA);
});

test('a refused booking says that nothing was charged and leads back to search', async ({
  app,
}) => {
  await backend.publishRide(LOGINS.maleCarPilot, { departAt: getTimeInMinutes(20) });
  await simulateOlderOutline(app, 'bookRide');
  await app.openAs(LOGINS.rider);
  await app.searchTo(TRIP.to);
  await app.bookFirstResult();
  await expect(app.page.getByRole('alert')).toContainText(`${OUT_OF_AREA}Nothing was charged.`);
  await app.pressButton('Back to search');
  await expect(app.getByTestId('place-to').getByRole('alert')).toHaveText(OUT_OF_AREA);
});

test('members standing in Bengaluru offer, find and book a Hyderabad trip', async ({
  app,
  createApp,
}) => {
  await app.openAs(LOGINS.maleCarPilot, { position: PLACES.bengaluru });
  await app.fillOffer({ ...TRIP, departAt: getTimeInMinutes(25), fare: '40' });
  await app.pressButton('Publish ride');
  await expect(app.getByTestId('offered-ride')).toBeVisible();

  const riderApp = await createApp();
  await riderApp.openAs(LOGINS.rider, { position: PLACES.bengaluru });
  await riderApp.pickPlace('From', TRIP.from);
  await riderApp.searchTo(TRIP.to);
  await riderApp.bookFirstResult();
  await riderApp.expectText('Seats held for');
});

const UNUSABLE_POSITIONS = [
  ['outside the area', PLACES.bengaluru, 'Veldam runs in Andhra Pradesh and Telangana.'],
  ['denied', { isDenied: true }, 'Location is off.'],
  ['timed out', { isUnresponsive: true }, 'We could not read your position.'],
  ['0,0', { lat: 0, lng: 0 }, 'We could not read your position.'],
  ['inexact at the border', { lat: 16.77, lng: 82.22, accuracyM: 3000 }, 'Place the pin by hand.'],
];

for (const [title, position, expectedMessage] of UNUSABLE_POSITIONS) {
  test(`a position that is ${title} is explained and leaves From empty`, async ({ app }) => {
    await app.openAs(LOGINS.rider, { position });
    await app.expectText(expectedMessage);
    await expect(app.getControl('From: Choose on the map')).toBeVisible();
  });
}

test('a city shortcut moves the map there', async ({ app }) => {
  await app.openAs(LOGINS.rider, { position: PLACES.bengaluru });
  await app.pressButton('Vijayawada');
  await app.pressButton(/^From: /);
  await expect(app.page.getByRole('status')).toContainText('In Andhra Pradesh');
});

test('an unreachable server has its own message, and Retry recovers', async ({ app }) => {
  await app.page.route('**/searchRides', (route) => route.abort(), { times: 1 });
  await app.openAs(LOGINS.rider);
  await app.searchTo(TRIP.to);
  await app.expectText('We could not reach Veldam.');
  await app.pressButton('Retry');
  await app.expectText('Search results');
});

test('an offer may pass through Yanam by a pin on the way', async ({ app }) => {
  await app.openAs(LOGINS.maleCarPilot);
  await app.fillOffer({
    from: PLACES.kakinada,
    to: PLACES.amalapuram,
    departAt: getTimeInMinutes(60),
    fare: '600',
  });
  await app.pressButton('Add a pin on the way');
  await app.panPicker(PLACES.yanam);
  await app.pressButton('Confirm pin');
  await app.expectText('Route · 57 km');
  await app.pressButton('Publish ride');
  await expect(app.getByTestId('offered-ride')).toContainText('Amalapuram');
});
