import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270108 });

// Tests inject faults on purpose; those that care assert on the mocked logger.
jest.mock('firebase-functions/logger');
