import { useGetBookingQuery, useGetUpcomingBookingsQuery } from '../store/api/bookings';

/** A live booking. Until it loads, and offline, the stored copy from Upcoming takes its place. */
export function useBookingQuery(bookingId) {
  const query = useGetBookingQuery(bookingId);
  const storedBooking = useGetUpcomingBookingsQuery().data?.find(({ id }) => id === bookingId);
  return storedBooking && !query.currentData
    ? { ...query, currentData: storedBooking, isError: false }
    : query;
}
