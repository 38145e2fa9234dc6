import { PLACES } from '../../dev/seed/places.js';
import { TRIP } from '../support/backend.js';
import { setUpBackend } from '../support/functionsSuite.js';

const backend = setUpBackend();
const LAST_SEARCH = { ...TRIP, genderPref: 'any' };

test.each([
  ['a matching route', {}, {}, 1],
  ['a series', {}, { repeatDays: [1, 2, 3] }, 1],
  ['another destination', { lastSearch: { ...LAST_SEARCH, to: PLACES.gachibowli } }, {}, 0],
  ['a follower who never searched', { lastSearch: null }, {}, 0],
  [
    "the follower's gender preference",
    { lastSearch: { ...LAST_SEARCH, genderPref: 'female' } },
    {},
    0,
  ],
  ["the ride's gender preference", {}, { genderPref: 'male' }, 0],
  ['an unverified follower', { verification: 'none' }, {}, 0],
  ['alerts switched off', { notifications: { network: false } }, {}, 0],
])(
  'follower alerts respect %s',
  async (_title, followerOverrides, offerOverrides, expectedCount) => {
    const pilot = await backend.createPilot();
    const follower = await backend.createRider({ lastSearch: LAST_SEARCH, ...followerOverrides });
    await backend.createFollow(follower, pilot);
    await backend.publishRide(pilot, offerOverrides);
    await backend.runJobs();
    await backend.runJobs();
    expect(await backend.listMessages(follower.id)).toHaveLength(expectedCount);
  },
);

test('getMember returns only the public projection', async () => {
  const { id: userId } = await backend.createPilot();
  const { member } = await backend.callAs(await backend.createRider(), 'getMember', { userId });
  expect(Object.keys(member)).toEqual(['name', 'photoUrl', 'gender', 'rating', 'verified']);
});

test('listFollowed pages through every followed member', async () => {
  const follower = await backend.createRider();
  await Promise.all(
    Array.from({ length: 32 }, async () =>
      backend.createFollow(follower, await backend.createRider()),
    ),
  );
  const firstPage = await backend.callAs(follower, 'listFollowed', {});
  const secondPage = await backend.callAs(follower, 'listFollowed', {
    cursor: firstPage.nextCursor,
  });
  expect([firstPage.members.length, secondPage.members.length, secondPage.nextCursor]).toEqual([
    30,
    2,
    null,
  ]);
});
