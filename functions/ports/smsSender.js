/**
 * SmsSender
 *
 * send(phone, text) → void
 *   `phone` is E.164. Resolves when the gateway accepts the message and rejects otherwise.
 */
export const SMS_SENDER_PORT = { setting: 'SMS_SENDER_MODULE', methods: ['send'] };
