import * as fc from 'fast-check';
import { CALLABLES } from '../../functions/handlers/callables.js';
import { expectRefusal, setUpBackend } from '../support/functionsSuite.js';

const backend = setUpBackend();
const listNames = (predicate) =>
  Object.keys(CALLABLES).filter((name) => predicate(CALLABLES[name]));
const MALFORMED_VALUES = fc.constantFrom(true, -1.5, '', '../users', 'x'.repeat(100_000), [[]], {
  lat: 'north',
});

test.each(listNames(() => true))(
  '%s refuses malformed input readably and writes nothing',
  async (name) => {
    const user = await backend.createRider({ roles: ['rider', 'pilot', 'verifier'] });
    const { schema } = CALLABLES[name];
    const fieldNames = Object.keys(schema.shape ?? schema.innerType().shape);
    const records = fc.record(
      Object.fromEntries(fieldNames.map((field) => [field, MALFORMED_VALUES])),
    );
    const before = await backend.dumpDatabase();

    for (const input of [
      null,
      'text',
      7,
      [],
      ...(fieldNames.length > 0 ? fc.sample(records, 10) : []),
    ]) {
      await expectRefusal(backend.callAs(user, name, input), 'invalid_input', {
        message: expect.stringMatching(/^\S+ .{5,100}\.$/),
      });
    }
    expect(await backend.dumpDatabase()).toEqual(before);
  },
);

describe.each(listNames(({ access }) => access !== 'public'))('%s', (name) => {
  test('refuses a signed-out caller', () =>
    expectRefusal(backend.callAs(null, name, {}), 'signed_out'));

  test.each(['suspended', 'deletion_requested'])(
    'refuses an account with status %s',
    async (status) => {
      await expectRefusal(
        backend.callAs(await backend.createRider({ status }), name, {}),
        'account_inactive',
      );
    },
  );
});

test.each([
  'decideReview',
  'listReports',
  'refundReport',
  'closeReport',
  'suspendMember',
  'reinstateMember',
  'clearFlag',
  'getSosDetails',
])('%s refuses a member who is not a verifier', async (name) => {
  await expectRefusal(backend.callAs(await backend.createPilot(), name, {}), 'not_allowed');
});
