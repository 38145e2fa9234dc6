import { baseApi, createCallableQuery } from './baseApi';
import { defineLiveQuery } from './liveQuery';

export const {
  useSearchRidesQuery,
  useLazySearchRidesQuery,
  usePublishRideMutation,
  useCancelRideMutation,
  useStopSeriesMutation,
  useGetPastRidePageQuery,
  useGetOfferedRidesQuery,
  useGetRideBookingsQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchRides: build.query({
      query: createCallableQuery('searchRides'),
      providesTags: ['SearchResults'],
    }),
    publishRide: build.mutation({ query: createCallableQuery('publishRide') }),
    cancelRide: build.mutation({ query: createCallableQuery('cancelRide') }),
    stopSeries: build.mutation({ query: createCallableQuery('stopSeries') }),
    getPastRidePage: build.query(
      defineLiveQuery(({ rides }, { userId, arg: page }, observer) =>
        rides.watchPastRidePage(userId, page, observer),
      ),
    ),
    getOfferedRides: build.query(
      defineLiveQuery(({ rides }, { userId }, observer) =>
        rides.watchOfferedRides(userId, observer),
      ),
    ),
    getRideBookings: build.query(
      defineLiveQuery(({ rides }, { userId, arg: rideId }, observer) =>
        rides.watchRideBookings(userId, rideId, observer),
      ),
    ),
  }),
});
