import { baseApi, createCallableQuery } from './baseApi';
import { defineLiveQuery } from './liveQuery';

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignInMutation,
  useGetProfileQuery,
  useSetUpProfileMutation,
  useUpdateProfileMutation,
  useGetContactsQuery,
  useSaveContactsMutation,
  useDeleteAccountMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({ query: createCallableQuery('requestCode') }),
    verifyCode: build.mutation({ query: createCallableQuery('verifyCode') }),
    signIn: build.mutation({ query: (token) => (services) => services.auth.signIn(token) }),
    deleteAccount: build.mutation({
      query: () => async (services) => {
        await services.callFunction('requestDeletion');
        await services.auth.signOut();
      },
    }),
    getProfile: build.query(
      defineLiveQuery(
        ({ accounts }, { userId }, observer) => accounts.watchProfile(userId, observer),
        { isPersisted: true },
      ),
    ),
    setUpProfile: build.mutation({
      query: (values) => (services, userId) => services.accounts.setUpProfile(userId, values),
    }),
    updateProfile: build.mutation({
      query: (changes) => (services, userId) => services.accounts.updateProfile(userId, changes),
    }),
    getContacts: build.query(
      defineLiveQuery(
        ({ accounts }, { userId }, observer) => accounts.watchContacts(userId, observer),
        { isPersisted: true },
      ),
    ),
    saveContacts: build.mutation({
      query: (contacts) => (services, userId) => services.accounts.saveContacts(userId, contacts),
    }),
  }),
});
