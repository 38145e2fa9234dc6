import { fireEvent, render, screen, configure, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { connectEmulators, DEV_FIREBASE_OPTIONS } from '../../dev/connectEmulators';
import { LOOPBACK_HOST } from '../../dev/emulators';
import { createApp } from '../../src/App';
import { createPhoneFirebase, createPhoneServices } from '../../src/services/phoneServices';

configure({ asyncUtilTimeout: 40_000 });

/** Shared by test files that run in parallel, so each test creates its own members. */
export const backend = globalThis.testBackend;

/** Returns the production services, connected to the emulators, and `renderApp(user)`. */
export function setUpApp() {
  const firebase = createPhoneFirebase(DEV_FIREBASE_OPTIONS);
  connectEmulators(firebase, LOOPBACK_HOST);
  const services = createPhoneServices({
    firebase,
    notifier: { register: jest.fn(async () => {}) },
  });
  // Listeners update React whenever the emulator responds, which act() cannot wrap.
  beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });
  afterAll(async () => {
    await services.auth.signOut();
    await deleteApp(firebase.db.app);
  });

  const signIn = (user) =>
    user ? services.auth.signIn(JSON.stringify({ uid: user.id })) : services.auth.signOut();

  async function renderApp(user) {
    await signIn(user);
    const App = createApp(services);
    render(<App />);
  }

  return { services, signIn, renderApp };
}

export async function pressControl(name, role = 'button') {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1), {
    interval: 200,
  });
  fireEvent.press(control);
}

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectText = async (text) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
