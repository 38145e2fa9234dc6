import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { encodeRecord } from '../../functions/domain/datetimeFields.js';
import { PAISE_PER_RUPEE } from '../../functions/domain/fares.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { publishRide } from '../../functions/services/offers.js';
import { buildNewUser } from '../../functions/services/signIn.js';
import { LOGINS } from './logins.js';
import { PLACES } from './places.js';

const SEEDED_HOURS = 8;

const COMMUTES = [
  { pilot: 'femaleCarPilot', from: 'ameerpet', to: 'hitecCity', delayMinutes: 25, rupees: 90 },
  { pilot: 'maleCarPilot', from: 'ameerpet', to: 'hitecCity', delayMinutes: 55, rupees: 80 },
  { pilot: 'femaleBikePilot', from: 'ameerpet', to: 'hitecCity', delayMinutes: 14, rupees: 78 },
  { pilot: 'maleBikePilot', from: 'kukatpally', to: 'gachibowli', delayMinutes: 20, rupees: 105 },
  {
    pilot: 'vijayawadaPilot',
    from: 'benzCircle',
    to: 'mangalagiri',
    delayMinutes: 25,
    rupees: 130,
  },
  { pilot: 'vizagPilot', from: 'mvpColony', to: 'rushikonda', delayMinutes: 25, rupees: 110 },
];

/**
 * Stores a member who is verified unless `profile` says otherwise. A `vehicle` makes them a pilot.
 */
export async function seedMember({ db }, { vehicle, vehicleId, ...profile }) {
  const user = {
    ...buildNewUser({ ...profile, now: Date.now() }),
    dob: '1995-06-15',
    verification: 'approved',
    ...(profile.ratingAvg && { ratingCount: 10 }),
    ...(vehicle && { roles: ['rider', 'pilot'], licenceVerification: 'approved' }),
    ...profile,
  };
  const batch = db.batch().set(db.doc(`users/${user.id}`), encodeRecord(user));
  if (vehicle) {
    batch.set(db.doc(`vehicles/${vehicleId}`), {
      ...vehicle,
      ownerId: user.id,
      verified: true,
      review: null,
      lockedBy: [],
    });
  }
  await batch.commit();
  return { ...user, vehicleId };
}

export async function seedLogins(context) {
  await Promise.all(
    Object.values(LOGINS).map(async ({ description, ...login }, index) => {
      const portrait = readFileSync(
        `dev/seed/portraits/${login.gender}-${(Math.floor(index / 2) % 2) + 1}.jpg`,
        'base64',
      );
      await context.auth.createUser({ uid: login.id, phoneNumber: login.phone });
      await seedMember(context, { ...login, photoUrl: `data:image/jpeg;base64,${portrait}` });
    }),
  );
}

/**
 * Publishes each commute hourly. The two cars alternate, so one always leaves within 30 minutes.
 */
export async function seedRides(context) {
  const now = await context.clock.now();
  for (const { pilot, from, to, delayMinutes, rupees } of COMMUTES) {
    const user = LOGINS[pilot];
    for (let hour = 0; hour < SEEDED_HOURS; hour += 1) {
      const input = {
        requestId: randomUUID(),
        vehicleId: user.vehicleId,
        from: { ...PLACES[from], lat: PLACES[from].lat + 0.003 },
        to: { ...PLACES[to], lng: PLACES[to].lng + 0.002 },
        departAt: now + delayMinutes * MINUTE_MS + hour * HOUR_MS,
        seats: Math.min(user.vehicle.seats, 3),
        farePerSeat: rupees * PAISE_PER_RUPEE,
        genderPref: 'any',
        repeatDays: [],
      };
      await publishRide(context, { user, input });
    }
  }
}
