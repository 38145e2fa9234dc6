/**
 * Payments. Amounts are paise. `paymentId` and `refundId` are UUIDs that Veldam chooses. A method
 * rejects only if the outcome is unknown; Veldam then repeats the call with the same id.
 *
 * createCheckout({ paymentId, amount, method, returnUrl, expiresAt }) → { url }
 *   Idempotent per `paymentId`. `method` is 'card' or 'upi'. `expiresAt` is epoch milliseconds.
 *
 * getPayment(paymentId) → { status, amount?, reference?, failureReason? }
 *   `status` is 'unpaid' (also for an unknown id), 'pending', 'failed' or 'succeeded'. Only
 *   'succeeded' is final, and it carries the captured `amount` and the processor's `reference`.
 *
 * parseWebhook({ headers, rawBody }) → { paymentId } | null
 *   Returns null unless the signature is valid.
 *
 * refund({ refundId, paymentId, amount }) → { status }
 *   Idempotent per `refundId`. `status` is 'pending', or the final 'succeeded' or 'failed'.
 *
 * getRefund(refundId) → { status }
 */
export const PAYMENTS_PORT = {
  setting: 'PAYMENTS_MODULE',
  methods: ['createCheckout', 'getPayment', 'parseWebhook', 'refund', 'getRefund'],
};
