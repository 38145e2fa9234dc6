import { baseApi, createCallableQuery } from './baseApi';

export const { useGetMemberQuery, useListFollowedInfiniteQuery, useSetFollowMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getMember: build.query({
        query: createCallableQuery('getMember'),
        providesTags: ['Follows'],
      }),
      listFollowed: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: {},
          getNextPageParam: ({ nextCursor }) => nextCursor && { cursor: nextCursor },
        },
        query: ({ pageParam }) => createCallableQuery('listFollowed')(pageParam),
        providesTags: ['Follows'],
      }),
      setFollow: build.mutation({
        query: (follow) => (services, userId) => services.accounts.setFollow(userId, follow),
        invalidatesTags: (_result, error) => (error ? [] : ['Follows']),
      }),
    }),
  });
