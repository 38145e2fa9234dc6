import { baseApi, createCallableQuery } from './baseApi';
import { defineLiveQuery } from './liveQuery';

export const {
  useBookRideMutation,
  useQuoteCancellationQuery,
  useCancelBookingMutation,
  useGetBookingPageQuery,
  useOpenCheckoutMutation,
  useSyncPaymentMutation,
  useGetBookingQuery,
  useGetUpcomingBookingsQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    bookRide: build.mutation({
      query: createCallableQuery('bookRide'),
      // A refusal usually means that the listed rides are out of date.
      invalidatesTags: (_result, error) => (error ? ['SearchResults'] : []),
    }),
    openCheckout: build.mutation({
      query: (input) => async (services) => {
        const { checkoutUrl } = await services.callFunction('startCheckout', input);
        if (checkoutUrl) await services.openUrl(checkoutUrl);
      },
    }),
    syncPayment: build.mutation({ query: createCallableQuery('syncPayment') }),
    quoteCancellation: build.query({
      query: createCallableQuery('quoteCancellation'),
      keepUnusedDataFor: 0,
    }),
    cancelBooking: build.mutation({ query: createCallableQuery('cancelBooking') }),
    getBookingPage: build.query(
      defineLiveQuery(({ rides }, { userId, arg: page }, observer) =>
        rides.watchBookingPage(userId, page, observer),
      ),
    ),
    getBooking: build.query(
      defineLiveQuery(({ rides }, { arg: bookingId }, observer) =>
        rides.watchBooking(bookingId, observer),
      ),
    ),
    getUpcomingBookings: build.query(
      defineLiveQuery(
        ({ rides }, { userId }, observer) => rides.watchUpcomingBookings(userId, observer),
        { isPersisted: true },
      ),
    ),
  }),
});
