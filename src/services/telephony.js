import * as Linking from 'expo-linking';
import * as SMS from 'expo-sms';

export const telephony = {
  openDialer: (number) => Linking.openURL(`tel:${number}`),
  composeSms: (phones, text) => SMS.sendSMSAsync(phones, text),
};
