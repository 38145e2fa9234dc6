import { baseApi, createCallableQuery } from './baseApi';
import { defineLiveQuery } from './liveQuery';

const defineReportMutation = (name) => ({
  query: createCallableQuery(name),
  invalidatesTags: (_result, error) => (error ? [] : ['Reports']),
});

export const {
  useReportBookingMutation,
  useGetQueueQuery,
  useGetSosDetailsQuery,
  useListReportsQuery,
  useRefundReportMutation,
  useCloseReportMutation,
  useSuspendMemberMutation,
  useReinstateMemberMutation,
  useClearFlagMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    reportBooking: build.mutation({ query: createCallableQuery('reportBooking') }),
    getQueue: build.query(
      defineLiveQuery(({ verification }, { arg }, observer) =>
        verification.watchQueue(arg, observer),
      ),
    ),
    listReports: build.query({
      query: createCallableQuery('listReports'),
      transformResponse: ({ reports }) => reports,
      providesTags: ['Reports'],
      keepUnusedDataFor: 0,
    }),
    getSosDetails: build.query({ query: createCallableQuery('getSosDetails') }),
    refundReport: build.mutation(defineReportMutation('refundReport')),
    closeReport: build.mutation(defineReportMutation('closeReport')),
    suspendMember: build.mutation(defineReportMutation('suspendMember')),
    reinstateMember: build.mutation(defineReportMutation('reinstateMember')),
    clearFlag: build.mutation({ query: createCallableQuery('clearFlag') }),
  }),
});
