import { DAY_MS } from '../../functions/domain/limits.js';
import { DEFAULT_NOTIFICATIONS } from '../../functions/domain/notifications.js';
import { formatIsoDate } from '../../functions/domain/time.js';
import { ACTIVE_USER, isAllowed, setUpRules } from './rulesSuite.js';

const { getClient, seedDocuments } = setUpRules();
const canUpdateProfile = (changes) =>
  isAllowed(getClient('owner').doc('users/owner').update(changes));

const EIGHTEEN_YEARS_AGO = Date.now() - 18 * 365.25 * DAY_MS;
const POINT = { lat: 17.4, lng: 78.4 };
const IDENTITY_CHANGES = [
  { name: 'శ్రీ'.repeat(15) },
  { gender: 'other' },
  { dob: formatIsoDate(EIGHTEEN_YEARS_AGO - 2 * DAY_MS) },
  { photoUrl: 'data:image/jpeg;base64,AAAA' },
];

test.each([
  ...IDENTITY_CHANGES,
  { notifications: { ...DEFAULT_NOTIFICATIONS, network: false } },
  { lastSearch: { from: POINT, to: POINT, genderPref: 'any' } },
])('the owner can write %j', async (changes) => expect(await canUpdateProfile(changes)).toBe(true));

test.each([
  ['name', ' '],
  ['name', 'a'.repeat(61)],
  ['name', 7],
  ['gender', 'unknown'],
  ['dob', formatIsoDate(EIGHTEEN_YEARS_AGO + 2 * DAY_MS)],
  ['dob', '1990-13-01'],
  ['photoUrl', 'https://example.com/photo.jpg'],
  ['photoUrl', `data:image/jpeg;base64,${'A'.repeat(11_000)}`],
  ['notifications', { ...DEFAULT_NOTIFICATIONS, network: 'no' }],
  ['notifications', {}],
  ['lastSearch', { from: POINT, to: { lat: 91, lng: 0 }, genderPref: 'any' }],
])('an invalid %s is refused (case %#)', async (field, value) =>
  expect(await canUpdateProfile({ [field]: value })).toBe(false),
);

test.each(
  Object.entries({
    id: 'member',
    phone: '+919000000000',
    roles: ['rider', 'verifier'],
    verification: 'approved',
    rejectReason: 'None',
    licenceVerification: 'approved',
    licenceRejectReason: 'None',
    ratingAvg: 5,
    ratingCount: 100,
    status: 'deletion_requested',
    flaggedAt: null,
    activeTrip: null,
    hasPendingCancellations: false,
    purgeAt: null,
    isSuspensionPending: false,
    licenceReview: null,
    hasStaleRides: true,
    moderatedBy: 'owner',
    moderatedAt: null,
    createdAt: new Date(0),
  }),
)('the owner cannot write the server-only field %s', async (field, value) =>
  expect(await canUpdateProfile({ [field]: value })).toBe(false),
);

describe.each(['pending', 'approved'])('while verification is %s', (verification) => {
  beforeEach(() => seedDocuments({ 'users/owner': { ...ACTIVE_USER, verification } }));

  test.each(IDENTITY_CHANGES)('%j is refused', async (changes) =>
    expect(await canUpdateProfile(changes)).toBe(false),
  );
  test('notification choices stay editable', async () =>
    expect(await canUpdateProfile({ notifications: DEFAULT_NOTIFICATIONS })).toBe(true));
});

test('a suspended verifier cannot read other users', async () => {
  await seedDocuments({ 'users/verifier': { roles: ['verifier'], status: 'suspended' } });
  expect(await isAllowed(getClient('verifier').doc('users/owner').get())).toBe(false);
});

test.each([
  ['owner_2', {}, true],
  ['owner_3', {}, false],
  ['member_0', {}, false],
  ['owner_0', { userId: 'member' }, false],
  ['owner_0', { phone: '112' }, false],
  ['owner_0', { name: '' }, false],
  ['owner_0', { note: 'extra' }, false],
])('emergency contact %s with %j is allowed=%s', async (contactId, overrides, expected) => {
  const contact = { userId: 'owner', name: 'Amma', phone: '+919848012345', ...overrides };
  expect(
    await isAllowed(getClient('owner').doc(`emergencyContacts/${contactId}`).set(contact)),
  ).toBe(expected);
});
