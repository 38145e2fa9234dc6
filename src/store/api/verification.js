import { IMAGE_TIMEOUT_MS } from '../../config/timeouts';
import { baseApi, createCallableQuery } from './baseApi';

export const {
  useUploadDocumentMutation,
  useSubmitVerificationMutation,
  useGetDocumentImageQuery,
  useDecideReviewMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadDocument: build.mutation({
      query: (document) => (services, userId) =>
        services.verification.uploadDocument(userId, document),
      extraOptions: { timeoutMs: IMAGE_TIMEOUT_MS },
    }),
    submitVerification: build.mutation({ query: createCallableQuery('submitVerification') }),
    getDocumentImage: build.query({
      query: (fileKey) => (services) => services.verification.readImage(fileKey),
      extraOptions: { timeoutMs: IMAGE_TIMEOUT_MS },
      keepUnusedDataFor: 0,
    }),
    decideReview: build.mutation({ query: createCallableQuery('decideReview') }),
  }),
});
