import type { TeamMember, UserListResponse } from '@waypost/domain/user';
import { serverApi } from './server-api';

export const usersApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.query<TeamMember[], void>({
      query: () => ({ url: '/users' }),
      transformResponse: (response: UserListResponse) => response.users,
      providesTags: ['Users'],
    }),
  }),
});

export const { useListUsersQuery } = usersApi;
