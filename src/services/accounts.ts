import type {
  Credentials,
  PasswordChange,
  PasswordReset,
  ProfileChange,
  Registration,
  SignedIn,
  User,
} from '@liftlane/core/api/accounts';
import { signedIn, signedOut } from '../redux/signInSlice';
import type { AppThunk } from '../redux/store';
import { api } from './api';

const accounts = api.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<SignedIn, Registration>({
      query: body => ({ url: '/auth/register', method: 'POST', body }),
    }),
    signIn: build.mutation<SignedIn, Credentials>({
      query: body => ({ url: '/auth/login', method: 'POST', body }),
    }),
    revokeSignIn: build.mutation<null, { refreshToken: string }>({
      query: body => ({ url: '/auth/logout', method: 'POST', body }),
    }),
    requestResetCode: build.mutation<null, { email: string }>({
      query: body => ({ url: '/auth/forgot-password', method: 'POST', body }),
    }),
    resetPassword: build.mutation<SignedIn, PasswordReset>({
      query: body => ({ url: '/auth/reset-password', method: 'POST', body }),
    }),
    me: build.query<User, void>({ query: () => '/me', providesTags: ['Me'] }),
    editMe: build.mutation<User, ProfileChange>({
      query: body => ({ url: '/me', method: 'PATCH', body }),
      invalidatesTags: ['Me'],
    }),
    replacePassword: build.mutation<null, PasswordChange>({
      query: body => ({ url: '/me/password', method: 'POST', body }),
    }),
    requestEmailCode: build.mutation<null, void>({
      query: () => ({ url: '/me/email/code', method: 'POST', body: {} }),
    }),
    confirmEmail: build.mutation<User, { code: string }>({
      query: body => ({ url: '/me/email/confirm', method: 'POST', body }),
      invalidatesTags: ['Me'],
    }),
    deleteMe: build.mutation<null, { password: string }>({
      query: body => ({ url: '/me', method: 'DELETE', body }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
  useMeQuery,
  useEditMeMutation,
  useReplacePasswordMutation,
  useRequestEmailCodeMutation,
  useConfirmEmailMutation,
  useDeleteMeMutation,
} = accounts;

export function enterApp({
  user,
  ...issued
}: SignedIn): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens }) => {
    await tokens.save(issued);
    dispatch(
      accounts.util.upsertQueryEntries([
        { endpointName: 'me', arg: undefined, value: user },
      ]),
    );
    dispatch(signedIn());
  };
}

/** It does not wait for the server, so it works offline too. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens }) => {
    const last = await tokens.read();
    dispatch(signedOut());
    if (last) {
      dispatch(
        accounts.endpoints.revokeSignIn.initiate(
          { refreshToken: last.refreshToken },
          { track: false },
        ),
      );
    }
  };
}
