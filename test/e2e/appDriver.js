import { expect } from '@playwright/test';
import { POSITION_STORAGE_KEY } from '../../dev/browser/simulatedLocation.js';
import { APP_URL } from '../../dev/emulators.js';
import { IST_ZONE } from '../../functions/domain/time.js';

/** Drives the app through its visible controls. */
export class AppDriver {
  constructor(page) {
    this.page = page;
    this.calledFunctions = [];
    page.on('request', (request) => {
      const [, name] = request.url().match(/asia-south1\/(\w+)$/) ?? [];
      if (name && request.method() === 'POST') this.calledFunctions.push(name);
    });
  }

  getControl = (name, role = 'button') => this.page.getByRole(role, { name, exact: true });
  getText = (text) => this.page.getByText(text).filter({ visible: true });
  getByTestId = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  pressButton = (name) => this.getControl(name).last().click();
  chooseOption = (name) => this.getControl(name, 'radio').click();
  openTab = (name) => this.page.getByRole('tab', { name }).click();
  fillField = (label, value) => this.getControl(label, 'textbox').fill(value);
  expectText = (text) => expect(this.getText(text).first()).toBeVisible();

  async openAs(login, { position } = {}) {
    if (position) {
      const entry = [POSITION_STORAGE_KEY, JSON.stringify(position)];
      await this.page.addInitScript(([key, value]) => localStorage.setItem(key, value), entry);
    }
    await this.page.goto('/');
    if (login) {
      await this.pressButton('Dev panel');
      await this.pressButton(`${login.name} (${login.description})`);
      await expect(this.page.getByText('Owner-pilot', { exact: true })).toBeAttached();
    }
    await this.page.addStyleTag({ content: '[data-testid="dev-panel"] { display: none }' });
  }

  async openOfferedRides(login, options) {
    await this.openAs(login, options);
    await this.chooseOption('Owner-pilot');
    await this.pressButton('My offered rides');
  }

  async openProfileLink(login, linkName) {
    await this.openAs(login);
    await this.openTab('Profile');
    await this.pressButton(linkName);
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
    // NetInfo listens for this event, which Chromium's offline emulation does not always fire.
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  /**
   * Reloads while offline. The bundle is fetched outside the browser, as a phone has it installed.
   */
  async restartOffline() {
    // Chromium treats a fulfilled document as public, which needs this permission to reach the
    // emulators.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.route(`${APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.reload();
  }

  async panPicker({ lat, lng }) {
    const map = this.page.getByRole('dialog').locator('.leaflet-container');
    await expect(map.locator('.area-mask')).toBeAttached();
    await map.evaluate(
      (element, center) => void element.leafletMap.setView(center, 13, { reset: true }),
      [lat, lng],
    );
  }

  async pickPlace(fieldLabel, place) {
    await this.pressButton(new RegExp(`^${fieldLabel}: `));
    await this.panPicker(place);
    await this.fillField('Name of this place', place.label);
    await this.pressButton('Confirm pin');
  }

  async pickDeparture(epochMs) {
    const istText = new Date(epochMs).toLocaleString('sv-SE', { timeZone: IST_ZONE });
    await this.pressButton(/^Departure: /);
    await this.page
      .getByLabel('Date and time', { exact: true })
      .fill(istText.slice(0, 16).replace(' ', 'T'));
    await this.pressButton('Done');
  }

  async pickPhoto(buttonName, file = 'dev/seed/portraits/male-1.jpg') {
    await this.pressButton(buttonName);
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Choose from gallery');
    await (await fileChooser).setFiles(file);
    await expect(this.getControl('Choose from gallery')).toBeHidden();
  }

  async requestCode(phoneText) {
    await this.pressButton('Continue with mobile number');
    await this.fillField('Mobile number', phoneText);
    await this.pressButton('Send code');
    await this.expectText('Enter the code');
  }

  async submitCode(code) {
    await this.fillField('6-digit code', code);
    await this.pressButton('Verify');
  }

  async fillProfile({ name, dob = '1994-04-23' }) {
    await this.fillField('Full name', name);
    await this.chooseOption('Male');
    await this.pressButton(/^Date of birth: /);
    await this.page.getByLabel('Date', { exact: true }).fill(dob);
    await this.pressButton('Done');
  }

  async fillOffer({ from, to, departAt, seats = 1, fare }) {
    await this.chooseOption('Owner-pilot');
    await this.openTab('Offer ride');
    await this.pickPlace('From', from);
    await this.pickPlace('To', to);
    await this.pickDeparture(departAt);
    await this.increaseSeatsTo(seats);
    await this.fillField('Fare per seat', fare);
  }

  async increaseSeatsTo(seats) {
    for (let count = 1; count < seats; count += 1) await this.pressButton('More seats');
  }

  async searchTo(destination) {
    await this.pickPlace('To', destination);
    await this.pressButton('Find ride');
  }

  async bookFirstResult() {
    await this.getByTestId('ride-result').first().click();
    await this.pressButton('Book');
  }

  async finishCheckout(payButtonName, outcomeButtonName) {
    const checkoutPromise = this.page.context().waitForEvent('page');
    await this.pressButton(payButtonName);
    const checkout = await checkoutPromise;
    await checkout.getByRole('button', { name: outcomeButtonName }).click();
    await expect(checkout.getByText(/Status: (succeeded|failed|pending)/)).toBeVisible();
    await checkout.close();
  }
}
