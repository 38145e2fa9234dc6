import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270108 });

// Tests inject faults on purpose; those that care assert on the mocked logger.
jest.mock('firebase-functions/logger');

// Disables the per-instance ride queue, so that concurrent calls race as separate instances would.
jest.mock(
  'async-lock',
  () =>
    class {
      acquire = (_key, task) => task();
    },
);
