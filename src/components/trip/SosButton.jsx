import { useState } from 'react';
import { TRIP } from '../../../functions/domain/limits.js';
import { useSos } from '../../hooks/useSos';
import { Button, ConfirmDialog, ErrorNotice, Text } from '../ui';

export function SosButton({ trip, position }) {
  const { raiseSos, openDialer, composeSms, contacts, error } = useSos(trip, position);
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    raiseSos();
    setIsOpen(true);
  }

  return (
    <>
      <Button label="SOS" icon="alarm-light" variant="danger" onPress={handlePress} />
      {isOpen && (
        <ConfirmDialog title="Emergency" dismissLabel="Close" onDismiss={() => setIsOpen(false)}>
          <ErrorNotice error={error} />
          <Button
            label={`Call ${TRIP.emergencyNumber}`}
            icon="phone"
            variant="danger"
            onPress={openDialer}
          />
          {contacts.length > 0 && (
            <Button label="Write SMS to my contacts" icon="message-alert" onPress={composeSms} />
          )}
          <Text variant="small" tone="secondary">
            {contacts.length > 0
              ? `Press Send in your SMS app to reach ${contacts.map(({ name }) => name).join(', ')}.`
              : 'You have no emergency contacts. You can add them in Settings.'}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
