import type {
  InviteUserRequest,
  TeamMember,
  UpdateUserRequest,
  UserListResponse,
  UserResponse,
} from '@waypost/domain/user';
import { serverApi } from './server-api';

export const usersApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.query<TeamMember[], void>({
      query: () => ({ url: '/users' }),
      transformResponse: (response: UserListResponse) => response.users,
      providesTags: ['Users'],
    }),
    inviteUser: build.mutation<UserResponse, Omit<InviteUserRequest, 'active'>>({
      query: (data) => ({ method: 'POST', url: '/users', data }),
      invalidatesTags: ['Users'],
    }),
    resendInvitation: build.mutation<void, string>({
      query: (userId) => ({ method: 'POST', url: `/users/${userId}/invitation` }),
      // A refusal means that the user has signed in meanwhile, which the list should then show.
      invalidatesTags: ['Users'],
    }),
    updateUser: build.mutation<UserResponse, UpdateUserRequest & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/users/${id}`, data }),
      invalidatesTags: ['Users'],
    }),
  }),
});

export const {
  useListUsersQuery,
  useInviteUserMutation,
  useResendInvitationMutation,
  useUpdateUserMutation,
} = usersApi;
