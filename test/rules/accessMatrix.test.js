import { serverTimestamp } from 'firebase/firestore';
import {
  ACTIVE_USER,
  DOCUMENT_ID,
  isAllowed,
  setUpRules,
  UNVERIFIED_VEHICLE,
} from './rulesSuite.js';

const { getClient, seedDocuments } = setUpRules();

const READ = ['get', 'list'];
const ALL = [...READ, 'update', 'delete', 'create'];
const CREATE_ONLY = { owner: [...READ, 'create'], suspended: READ, verifier: READ };
const SERVER_ONLY_COLLECTIONS = [
  'signInCodes',
  'signInCallers',
  'payments',
  'refunds',
  'series',
  'reports',
  'rides/trip/riders',
];

// `owner` and `suspended` act on their own document; the other actors on the owner's.
const COLLECTIONS = [
  {
    name: 'users',
    ownerField: 'id',
    getId: (userId) => userId,
    data: ACTIVE_USER,
    update: { name: 'Ravi' },
    allowed: { owner: [...READ, 'update'], suspended: READ, verifier: READ },
  },
  {
    name: 'emergencyContacts',
    ownerField: 'userId',
    getId: (userId) => `${userId}_0`,
    data: { name: 'Amma', phone: '+919848012345' },
    update: { name: 'Nanna' },
    allowed: { owner: ALL, suspended: READ },
  },
  {
    name: 'vehicles',
    ownerField: 'ownerId',
    data: UNVERIFIED_VEHICLE,
    update: { colour: 'Red' },
    allowed: { owner: ALL, suspended: READ, verifier: READ },
  },
  {
    name: 'verificationImages',
    ownerField: 'userId',
    data: { base64: 'AAAA' },
    update: { base64: 'BBBB' },
    allowed: CREATE_ONLY,
  },
  {
    name: 'verificationDocs',
    ownerField: 'userId',
    data: { kind: 'selfie', fileKey: DOCUMENT_ID },
    update: { kind: 'rc' },
    allowed: CREATE_ONLY,
  },
  { name: 'reviews', ownerField: 'userId', allowed: { verifier: READ } },
  { name: 'rides', ownerField: 'pilotId', allowed: { owner: READ, suspended: READ } },
  {
    name: 'bookings',
    ownerField: 'riderId',
    data: { pilotId: 'pilot' },
    allowed: { owner: READ, suspended: READ },
  },
  {
    name: 'bookings',
    ownerField: 'pilotId',
    data: { riderId: 'rider' },
    allowed: { owner: READ, suspended: READ },
  },
  {
    name: 'ratings',
    ownerField: 'fromId',
    data: { toId: 'member' },
    allowed: { owner: READ, suspended: READ },
  },
  {
    name: 'follows',
    ownerField: 'followerId',
    getId: (userId) => `${userId}_${DOCUMENT_ID}`,
    data: { followeeId: DOCUMENT_ID, createdAt: serverTimestamp() },
    update: { followeeId: 'member' },
    allowed: { owner: [...READ, 'delete', 'create'], suspended: READ },
  },
  {
    name: 'sosEvents',
    ownerField: 'userId',
    data: { rideId: 'trip', bookingId: null, lat: 17, lng: 78, at: new Date(0) },
    update: { lat: 18 },
    allowed: { ...CREATE_ONLY, suspended: CREATE_ONLY.owner },
  },
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({ name, ownerField: 'userId', allowed: {} })),
];

describe.each(COLLECTIONS)(
  '$name, owned through $ownerField',
  ({ name, ownerField, getId, data, update = {}, allowed }) => {
    test.each(['owner', 'member', 'verifier', 'suspended', 'signedOut'])(
      '%s has exactly the listed access',
      async (actor) => {
        const ownerId = actor === 'suspended' ? actor : 'owner';
        const document = { ...data, [ownerField]: ownerId };
        const collection = getClient(actor).collection(name);
        const reference = collection.doc(getId?.(ownerId) ?? DOCUMENT_ID);
        const operations = {
          get: () => reference.get(),
          list: () =>
            collection.where(name === 'users' ? '__name__' : ownerField, '==', ownerId).get(),
          update: () => reference.update(update),
          delete: () => reference.delete(),
          create: () =>
            seedDocuments({ [reference.path]: null }).then(() => reference.set(document)),
        };
        await seedDocuments({
          'rides/trip': { pilotId: ownerId, status: 'in_progress' },
          [`verificationImages/${DOCUMENT_ID}`]: { userId: ownerId },
        });
        await seedDocuments({
          [reference.path]:
            name === 'users' && actor === 'suspended' ? { ...document, status: actor } : document,
        });

        const actual = [];
        for (const operation of ALL)
          if (await isAllowed(operations[operation]())) actual.push(operation);
        expect(actual).toEqual(allowed[actor] ?? []);
      },
    );

    test('a member cannot list the whole collection', async () => {
      expect(await isAllowed(getClient('member').collection(name).get())).toBe(false);
    });
  },
);
