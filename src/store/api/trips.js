import { Refusal } from '../../../functions/domain/refusals.js';
import { baseApi, createCallableQuery } from './baseApi';
import { defineLiveQuery } from './liveQuery';

async function assertLocationPermission({ location }) {
  if (!(await location.requestPermission({ canPrompt: true })))
    throw new Refusal('location_denied');
  if (!(await location.isPrecise())) throw new Refusal('location_imprecise');
}

// The permission prompt waits for the user; a callable has its own timeout.
const PROMPT_OPTIONS = { timeoutMs: Infinity };

export const {
  useStartTripMutation,
  useResumeTrackingMutation,
  useMarkPickedUpMutation,
  useCompleteBookingMutation,
  useMarkNoShowMutation,
  useEndTripMutation,
  useRateBookingMutation,
  useGetPingQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    startTrip: build.mutation({
      query: (input) => async (services) => {
        await assertLocationPermission(services);
        return services.callFunction('startTrip', input);
      },
      extraOptions: PROMPT_OPTIONS,
    }),
    resumeTracking: build.mutation({
      query: (rideId) => async (services) => {
        await assertLocationPermission(services);
        await services.tripTracker.startTracking(rideId);
      },
      extraOptions: PROMPT_OPTIONS,
    }),
    markPickedUp: build.mutation({ query: createCallableQuery('markPickedUp') }),
    completeBooking: build.mutation({ query: createCallableQuery('completeBooking') }),
    markNoShow: build.mutation({ query: createCallableQuery('markNoShow') }),
    endTrip: build.mutation({ query: createCallableQuery('endTrip') }),
    rateBooking: build.mutation({ query: createCallableQuery('rateBooking') }),
    getPing: build.query(
      defineLiveQuery(({ trips }, { arg: rideId }, observer) => trips.watchPing(rideId, observer), {
        isPersisted: true,
      }),
    ),
  }),
});
