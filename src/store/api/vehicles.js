import { baseApi } from './baseApi';
import { defineLiveQuery } from './liveQuery';

export const { useGetVehiclesQuery, useSaveVehicleMutation, useDeleteVehicleMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      saveVehicle: build.mutation({
        query: (vehicle) => (services, userId) => services.vehicles.saveVehicle(userId, vehicle),
      }),
      deleteVehicle: build.mutation({
        query: (vehicleId) => (services) => services.vehicles.deleteVehicle(vehicleId),
      }),
      getVehicles: build.query(
        defineLiveQuery(({ vehicles }, { userId }, observer) =>
          vehicles.watchVehicles(userId, observer),
        ),
      ),
    }),
  });
