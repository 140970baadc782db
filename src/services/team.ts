import type { TeamMember } from '@liftlane/core/api/garages';
import { api, itemsOf } from './api';

export const {
  useTeamQuery,
  useAddTeamMemberMutation,
  useRemoveTeamMemberMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    team: build.query<TeamMember[], string>({
      query: garageId => `/admin/garages/${garageId}/operators`,
      transformResponse: itemsOf<TeamMember>,
      providesTags: ['Team'],
    }),
    addTeamMember: build.mutation<unknown, { garageId: string; email: string }>(
      {
        query: ({ garageId, ...body }) => ({
          url: `/admin/garages/${garageId}/operators`,
          method: 'POST',
          body,
        }),
        invalidatesTags: ['Team'],
      },
    ),
    removeTeamMember: build.mutation<
      null,
      { garageId: string; userId: string }
    >({
      query: ({ garageId, userId }) => ({
        url: `/admin/garages/${garageId}/operators/${userId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Team', 'OperatedGarages'],
    }),
  }),
});
