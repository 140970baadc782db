import type { Gate, GateInput } from '@liftlane/core/api/gates';
import { api, itemsOf } from './api';

const invalidatesTags = ['Gates', 'OperatedGarages'] as const;

export const {
  useGatesQuery,
  useAddGateMutation,
  useEditGateMutation,
  useRotateGateCodeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    gates: build.query<Gate[], string>({
      query: garageId => `/admin/garages/${garageId}/gates`,
      transformResponse: itemsOf<Gate>,
      providesTags: ['Gates'],
    }),
    addGate: build.mutation<Gate, GateInput & { garageId: string }>({
      query: ({ garageId, ...body }) => ({
        url: `/admin/garages/${garageId}/gates`,
        method: 'POST',
        body,
      }),
      invalidatesTags,
    }),
    editGate: build.mutation<Gate, GateInput & { id: string }>({
      query: ({ id, ...body }) => ({
        url: `/admin/gates/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags,
    }),
    rotateGateCode: build.mutation<Gate, string>({
      query: id => ({
        url: `/admin/gates/${id}/rotate-code`,
        method: 'POST',
        body: {},
      }),
      invalidatesTags,
    }),
  }),
});
