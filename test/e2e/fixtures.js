import { test as baseTest, expect } from '@playwright/test';
import { seedLogins } from '../../dev/seed/seedDatabase.js';
import { createDevContext } from '../../dev/serverContext.js';
import { TestBackend } from '../support/backend.js';
import { AppDriver } from './appDriver.js';

export const backend = new TestBackend(createDevContext());

export const test = baseTest.extend({
  /** `createApp()` returns a driver for a new browser context: one phone. */
  async createApp({ browser }, provide) {
    await backend.clearData();
    await seedLogins(backend.context);
    const browserContexts = [];
    const pageErrors = [];
    await provide(async () => {
      const browserContext = await browser.newContext();
      browserContexts.push(browserContext);
      const page = await browserContext.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      return new AppDriver(page);
    });
    await Promise.all(browserContexts.map((browserContext) => browserContext.close()));
    expect(pageErrors).toEqual([]);
  },
  app: async ({ createApp }, provide) => provide(await createApp()),
});

export const getTimeInMinutes = (minutes) => Date.now() + minutes * 60_000;
