import { useRef } from 'react';
import { useServices } from './useServices';

/**
 * Keeps one `requestId` per distinct input, so a retry after a timeout cannot create a duplicate.
 */
export function useRequestId() {
  const { createId } = useServices();
  const lastRequest = useRef(null);
  return {
    addRequestId(input) {
      const key = JSON.stringify(input);
      if (lastRequest.current?.key !== key) lastRequest.current = { key, requestId: createId() };
      return { ...input, requestId: lastRequest.current.requestId };
    },
    resetRequestId() {
      lastRequest.current = null;
    },
  };
}
