import { contactsSchema } from '../../../functions/domain/schemas/account.js';
import { formatMobileNumber } from '../../../functions/domain/text.js';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { ContactFields } from '../../components/profile/ContactFields';
import { QueryState } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useGetContactsQuery, useSaveContactsMutation } from '../../store/api/account';

const TITLE = 'Emergency contacts';

function ContactsForm({ contacts }) {
  const form = useSchemaForm(contactsSchema, {
    contacts: contacts.map(({ name, phone }) => ({ name, phone: formatMobileNumber(phone) })),
  });
  const [saveContacts, request] = useSaveContactsMutation();
  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save contacts"
      form={form}
      request={request}
      onSubmit={(values) => saveContacts(values.contacts)}
    >
      <ContactFields control={form.control} />
    </FormScreen>
  );
}

export function EmergencyContactsScreen() {
  const query = useGetContactsQuery();
  if (query.data) return <ContactsForm contacts={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryState query={query} />
    </Screen>
  );
}
