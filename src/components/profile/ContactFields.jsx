import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { ACCOUNT } from '../../../functions/domain/limits.js';
import { parseMobileNumber } from '../../../functions/domain/text.js';
import { useServices } from '../../hooks/useServices';
import { FormField } from '../form/FormField';
import { Button, Card, Column, ErrorNotice, Row, Text, TextField } from '../ui';

const UNREADABLE_CONTACT = { message: 'We could not read that contact. Type it instead.' };

export function ContactFields({ control }) {
  const { contacts } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  const [error, setError] = useState(null);

  async function pickContact() {
    setError(null);
    try {
      const contact = await contacts.pickContact();
      if (!contact) return;
      append({
        name: contact.name ?? '',
        phone: contact.phones.find(parseMobileNumber) ?? contact.phones[0] ?? '',
      });
    } catch (pickError) {
      setError(pickError.details ?? UNREADABLE_CONTACT);
    }
  }

  return (
    <Column gap="md">
      <Text variant="small" tone="secondary">
        If you press SOS on a trip, we write an SMS with your position to these people. Add up to{' '}
        {ACCOUNT.maxEmergencyContacts}.
      </Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormField
            as={TextField}
            control={control}
            name={`contacts.${index}.name`}
            label={`Contact ${index + 1} name`}
            autoCapitalize="words"
          />
          <FormField
            as={TextField}
            control={control}
            name={`contacts.${index}.phone`}
            label={`Contact ${index + 1} mobile`}
            keyboardType="phone-pad"
          />
          <Button
            label={`Remove contact ${index + 1}`}
            variant="link"
            isCompact
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <ErrorNotice error={error} />
      {fields.length < ACCOUNT.maxEmergencyContacts && (
        <Row wraps>
          <Button
            label="Pick a contact"
            icon="contacts"
            variant="outline"
            isCompact
            onPress={pickContact}
          />
          <Button
            label="Type one"
            icon="plus"
            variant="outline"
            isCompact
            onPress={() => append({ name: '', phone: '' })}
          />
        </Row>
      )}
    </Column>
  );
}
