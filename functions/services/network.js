import { fitsGenderBothWays, matchesRoute } from '../domain/matching.js';
import { buildFollowerMessage } from '../domain/notifications.js';
import { projectMember } from '../domain/projections.js';
import { Refusal } from '../domain/refusals.js';
import { getRideEnds } from '../domain/routes.js';
import { isVerified } from '../domain/statuses.js';
import { sendNotification } from './notifications.js';
import { iterateRecords, readRecord, readRecords } from './records.js';

const FOLLOW_PAGE_SIZE = 30;

export async function getMember({ db }, { user, input: { userId } }) {
  const [member, follow] = await Promise.all([
    readRecord(db.doc(`users/${userId}`)),
    readRecord(db.doc(`follows/${user.id}_${userId}`)),
  ]);
  if (member?.status !== 'active') throw new Refusal('not_found');
  return { member: projectMember(member), isFollowed: follow !== null };
}

export async function listFollowed({ db }, { user, input: { cursor } }) {
  const query = db
    .collection('follows')
    .where('followerId', '==', user.id)
    .orderBy('followeeId')
    .limit(FOLLOW_PAGE_SIZE);
  const follows = await readRecords(cursor ? query.startAfter(cursor) : query);
  const users = await Promise.all(
    follows.map(({ followeeId }) => readRecord(db.doc(`users/${followeeId}`))),
  );
  return {
    members: users
      .filter((member) => member?.status === 'active')
      .map((member) => ({ id: member.id, ...projectMember(member) })),
    nextCursor: follows.length === FOLLOW_PAGE_SIZE ? follows.at(-1).followeeId : null,
  };
}

function matchesFollower(ride, follower) {
  return (
    Boolean(follower?.lastSearch) &&
    isVerified(follower) &&
    fitsGenderBothWays(ride, follower.gender, follower.lastSearch.genderPref) &&
    matchesRoute(getRideEnds(ride), follower.lastSearch)
  );
}

/**
 * Alerts the pilot's matching followers at most once: the flag is cleared before anything is sent.
 */
export async function alertFollowers(context, rideId) {
  const { db } = context;
  const rideReference = db.doc(`rides/${rideId}`);
  const ride = await db.runTransaction(async (transaction) => {
    const storedRide = await readRecord(rideReference, transaction);
    transaction.update(rideReference, { isAlertPending: false });
    return storedRide;
  });
  if (!ride.isAlertPending || ride.status !== 'open') return;

  for await (const { followerId } of iterateRecords(
    db.collection('follows').where('followeeId', '==', ride.pilotId),
  )) {
    const follower = await readRecord(db.doc(`users/${followerId}`));
    if (matchesFollower(ride, follower))
      await sendNotification(context, follower, buildFollowerMessage(ride));
  }
}
