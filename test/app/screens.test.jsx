import { randomInt, randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { hasServicesEnabledAsync, startLocationUpdatesAsync } from 'expo-location';
import { sendSMSAsync } from 'expo-sms';
import { AppState, Linking, Platform } from 'react-native';
import { PLACES } from '../../dev/seed/places';
import { backend, expectText, fillField, pressControl, setUpApp } from './appSuite';

const { renderApp, services } = setUpApp();

const getLastHost = (type) => screen.UNSAFE_getAllByType(type).at(-1);
const openTab = async (title) => fireEvent.press((await screen.findAllByText(title)).at(-1));
const publishRide = (pilot) => backend.publishRide(pilot, { departAt: Date.now() + 10 * 60_000 });

async function movePicker({ lat, lng }) {
  await pressControl(/^To: /);
  fireEvent(getLastHost('MapView'), 'mapReady');
  fireEvent(getLastHost('MapView'), 'regionChange', { latitude: lat, longitude: lng });
}

async function renderRiderOnTrip() {
  const rider = await backend.createRider();
  const ride = await publishRide(await backend.createPilot());
  await backend.createPaidBooking(rider, ride);
  await backend.startTrip(ride);
  await renderApp(rider);
  await expectText('Your owner-pilot has started');
  return rider;
}

test('Welcome, Sign-in, Code and Profile setup lead to Home', async () => {
  const phone = `+917${randomInt(1e8, 1e9)}`;
  await renderApp(null);
  await pressControl('Continue with mobile number');
  await fillField('Mobile number', phone);
  await pressControl('Send code');
  await expectText('Enter the code');
  await fillField('6-digit code', await backend.readLatestCode(phone));
  await pressControl('Verify');
  await fillField('Full name', 'Sai Teja');
  await pressControl('Male', 'radio');
  await pressControl(/^Date of birth/);
  fireEvent(getLastHost('DateTimePicker'), 'valueChange', {}, new Date('1994-04-23'));
  if (Platform.OS === 'ios') await pressControl('Done');
  await pressControl('Save profile');
  await expectText('No upcoming rides');
});

test('Search results, Ride detail and Payment lead to the checkout', async () => {
  const pilot = await backend.createPilot({ name: `Pilot ${randomUUID()}` });
  await backend.publishRide(pilot, { departAt: Date.now() + 3 * 60_000 });
  await renderApp(await backend.createRider());
  await movePicker(PLACES.begumpet);
  await fillField('Name of this place', 'Begumpet');
  for (const name of ['Confirm pin', 'Find ride', new RegExp(pilot.name), 'Book', 'Pay ₹40'])
    await pressControl(name);
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(expect.stringContaining('?paymentId=')));
});

test("the checkout's return link settles the payment on a cold start", async () => {
  const rider = await backend.createRider();
  const booking = await backend.holdSeats(rider, await publishRide(await backend.createPilot()));
  await backend.payments.finishCheckout(await backend.startCheckout(booking), {
    status: 'succeeded',
  });
  Linking.getInitialURL.mockResolvedValueOnce(`veldam://payment/${booking.id}`);
  await renderApp(rider);
  await expectText('Booking confirmed');
  await pressControl('Done');
  await pressControl(/Test Pilot/);
  await expectText('Payment reference');
});

test('the Google map masks the surroundings and Yanam', async () => {
  await renderApp(await backend.createRider());
  await movePicker(PLACES.yanam);
  await expectText('Outside the service area');
  const map = getLastHost('MapView');
  expect(map.props.provider).toBe('google');
  expect(map.findAllByType('Polygon').map(({ props }) => props.holes.length)).toEqual([1, 0]);
});

test('a departure takes two dialogs on Android and one picker on iOS, in IST', async () => {
  await renderApp(await backend.createRider());
  await pressControl(/^Change options/);
  await pressControl('Departure: Now');
  for (const mode of Platform.select({ android: ['date', 'time'], ios: ['datetime'] })) {
    expect(getLastHost('DateTimePicker').props).toMatchObject({
      mode,
      timeZoneName: 'Asia/Kolkata',
    });
    fireEvent(getLastHost('DateTimePicker'), 'valueChange', {}, new Date(Date.now() + 3_600_000));
  }
  if (Platform.OS === 'ios') await pressControl('Done');
  await expectText('Leave now instead');
});

describe('Start trip, reached through Offer ride and My offered rides', () => {
  beforeEach(async () => {
    const pilot = await backend.createPilot();
    await publishRide(pilot);
    await renderApp(pilot);
    await pressControl('Owner-pilot', 'radio');
    await pressControl('Offer a ride');
    await expectText('Publish ride');
    await pressControl('My offered rides');
  });

  test('starts location updates in a foreground service', async () => {
    await pressControl('Start trip');
    await expectText('Trip in progress');
    const options = expect.objectContaining({
      timeInterval: 5000,
      foregroundService: expect.any(Object),
    });
    await waitFor(() =>
      expect(startLocationUpdatesAsync).toHaveBeenCalledWith('trip-location', options),
    );
  });

  test('is refused while Location is switched off', async () => {
    hasServicesEnabledAsync.mockResolvedValueOnce(false);
    await pressControl('Start trip');
    await expectText(/^Switch on Location/);
  });
});

test('Live trip keeps the screen awake', async () => {
  activateKeepAwakeAsync.mockClear();
  await renderRiderOnTrip();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test('SOS opens the dialer, and the composer on return', async () => {
  const rider = await renderRiderOnTrip();
  await act(() =>
    services.accounts.saveContacts(rider.id, [{ name: 'Amma', phone: '+919848012345' }]),
  );
  AppState.addEventListener.mockClear();
  await pressControl('SOS');
  await expectText(/to reach Amma/);
  expect(openURL).toHaveBeenLastCalledWith('tel:112');
  expect(sendSMSAsync).not.toHaveBeenCalled();

  for (const [, listener] of AppState.addEventListener.mock.calls) act(() => listener('active'));
  expect(sendSMSAsync).toHaveBeenCalledWith(
    ['+919848012345'],
    expect.stringContaining('TS 09 EA 1234'),
  );
});

test('Network, History, Receipt, Rate trip and Member render', async () => {
  const rider = await backend.createRider();
  await backend.completeTrip(await backend.createPilot(), rider);
  await renderApp(rider);
  await openTab('Network');
  await expectText('You follow nobody yet');
  await openTab('History');
  await pressControl(/Test Pilot/);
  await pressControl('Rate trip');
  await expectText('Submit rating');
  await pressControl(/Test Pilot/);
  await expectText('Follow');
});

test.each([
  [['Edit profile'], 'Save profile'],
  [[/Verification/], 'Add a profile photo'],
  [['Vehicles', 'Add a vehicle'], 'Save vehicle'],
  [['Settings', 'Emergency contacts'], 'Save contacts'],
])('Profile leads through %s', async (linkNames, expectedText) => {
  await renderApp(await backend.createRider({ verification: 'none' }));
  await openTab('Profile');
  for (const linkName of linkNames) await pressControl(linkName);
  await expectText(expectedText);
});

test('Verifier desk and Application render', async () => {
  await backend.submitDocuments(await backend.createRider(), 'licence');
  await renderApp(await backend.createVerifier());
  await openTab('Profile');
  await pressControl('Verifier desk');
  await pressControl(/Test Rider/);
  expect((await screen.findByLabelText('Licence')).props.source.uri).toMatch(
    /^data:image\/jpeg;base64,\/9j\//,
  );
});

test('a suspended account sees its status', async () => {
  await renderApp(await backend.createRider({ status: 'suspended' }));
  await expectText('Account suspended');
});

test('the notifier registers the signed-in user', async () => {
  const rider = await backend.createRider();
  await renderApp(rider);
  await waitFor(() => expect(services.notifier.register).toHaveBeenLastCalledWith(rider.id));
});
