import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/seed/logins.js';
import { PLACES } from '../../dev/seed/places.js';
import { test } from './fixtures.js';

const OUT_OF_AREA = 'Service available only in Andhra Pradesh and Telangana';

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
