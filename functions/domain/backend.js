export const FUNCTIONS_REGION = 'asia-south1';
export const APP_LINK_PREFIX = 'veldam://';

export const buildPaymentReturnUrl = (bookingId) => `${APP_LINK_PREFIX}payment/${bookingId}`;
