import type { Vehicle, VehicleInput } from '@liftlane/core/api/vehicles';
import { api, itemsOf } from './api';

export const {
  useVehiclesQuery,
  useSaveVehicleMutation,
  useRemoveVehicleMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    /** The last used comes first. */
    vehicles: build.query<Vehicle[], void>({
      query: () => '/vehicles',
      transformResponse: itemsOf<Vehicle>,
      providesTags: ['Vehicles'],
    }),
    saveVehicle: build.mutation<Vehicle, VehicleInput & { id?: string }>({
      query: ({ id, ...body }) =>
        id
          ? { url: `/vehicles/${id}`, method: 'PATCH', body }
          : { url: '/vehicles', method: 'POST', body },
      invalidatesTags: ['Vehicles'],
    }),
    removeVehicle: build.mutation<null, string>({
      query: id => ({ url: `/vehicles/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Vehicles', 'ActiveSession'],
    }),
  }),
});
