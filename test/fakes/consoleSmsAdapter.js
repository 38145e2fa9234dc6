// An adapter module as production settings would name one.
export default {
  async send(phone, text) {
    console.log(`SMS to ${phone}: ${text}`);
  },
};
