import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Refusal } from '../../functions/domain/refusals.js';

export const contacts = {
  /** Resolves to `{ name, phones }`, or null if the user cancels. */
  async pickContact() {
    if (!(await requestPermissionsAsync()).granted) throw new Refusal('contacts_denied');
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    return { name, phones: phones.map(({ number }) => number).filter(Boolean) };
  },
};
