import { getEarnedAmount } from '../domain/refunds.js';
import { isBookingPaidAndActive } from '../domain/statuses.js';
import { iterateRecords, readRecord } from './records.js';

/** Sums each pilot's earnings, in paise, over the rides that depart in [startAt, endAt). */
export async function listEarnings({ db }, { startAt, endAt }) {
  const query = db
    .collection('bookings')
    .where('departAt', '>=', new Date(startAt))
    .where('departAt', '<', new Date(endAt));
  const rowByPilotId = new Map();

  for await (const booking of iterateRecords(query)) {
    const { pilotId } = booking;
    const amount = getEarnedAmount(booking);
    if (amount === 0 && !isBookingPaidAndActive(booking)) continue;
    if (!rowByPilotId.has(pilotId)) {
      const { name, phone, purgeAt } = (await readRecord(db.doc(`users/${pilotId}`))) ?? {};
      rowByPilotId.set(pilotId, {
        pilotId,
        name,
        phone,
        purgeAt,
        amount: 0,
        bookingCount: 0,
        unfinishedCount: 0,
      });
    }
    const row = rowByPilotId.get(pilotId);
    row.amount += amount;
    row[amount > 0 ? 'bookingCount' : 'unfinishedCount'] += 1;
  }
  return [...rowByPilotId.values()];
}
