import { baseApi } from './baseApi';
import { defineLiveQuery } from './liveQuery';

export const { useGetVehiclesQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getVehicles: build.query(
      defineLiveQuery(({ vehicles }, { userId }, observer) =>
        vehicles.watchVehicles(userId, observer),
      ),
    ),
  }),
});
