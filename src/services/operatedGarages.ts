import type { Page } from '@liftlane/core/api/fields';
import type { GarageInput, OperatedGarage } from '@liftlane/core/api/garages';
import type { PickedPhoto } from '../device/Device';
import { api, BY_CURSOR, type Cursor, pageRequest } from './api';

const UPLOAD_TIMEOUT_MS = 120_000;
const invalidatesTags = ['OperatedGarages', 'Garages'] as const;

export const {
  useOperatedGaragesInfiniteQuery,
  useOperatedGarageQuery,
  useAddGarageMutation,
  useEditGarageMutation,
  useAddPhotoMutation,
  useOrderPhotosMutation,
  useRemovePhotoMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    operatedGarages: build.infiniteQuery<Page<OperatedGarage>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => pageRequest('/admin/garages', pageParam),
      providesTags: ['OperatedGarages'],
    }),
    operatedGarage: build.query<OperatedGarage, string>({
      query: id => `/admin/garages/${id}`,
      providesTags: ['OperatedGarages'],
    }),
    addGarage: build.mutation<OperatedGarage, GarageInput>({
      query: body => ({ url: '/admin/garages', method: 'POST', body }),
      invalidatesTags,
    }),
    editGarage: build.mutation<
      OperatedGarage,
      { id: string } & Partial<GarageInput>
    >({
      query: ({ id, ...body }) => ({
        url: `/admin/garages/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags,
    }),
    addPhoto: build.mutation<
      OperatedGarage,
      { garageId: string; photo: PickedPhoto }
    >({
      query({ garageId, photo }) {
        const body = new FormData();
        body.append('photo', photo as Blob);
        return {
          url: `/admin/garages/${garageId}/photos`,
          method: 'POST',
          body,
          timeout: UPLOAD_TIMEOUT_MS,
        };
      },
      invalidatesTags,
    }),
    orderPhotos: build.mutation<
      OperatedGarage,
      { garageId: string; photoIds: string[] }
    >({
      query: ({ garageId, ...body }) => ({
        url: `/admin/garages/${garageId}/photos`,
        method: 'PUT',
        body,
      }),
      invalidatesTags,
    }),
    removePhoto: build.mutation<null, { garageId: string; photoId: string }>({
      query: ({ garageId, photoId }) => ({
        url: `/admin/garages/${garageId}/photos/${photoId}`,
        method: 'DELETE',
      }),
      invalidatesTags,
    }),
  }),
});
